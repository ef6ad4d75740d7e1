import { compileDraftTemplate, evaluateForm, type FormState } from '@triplicate/form-engine';
import type { SessionUser } from '../auth/sessions';
import type { Database } from '../database/connection';
import { getVisibleForm } from '../forms/access';
import { NotFoundError } from '../http/errors';
import { evaluateStoredForm } from './evaluateStoredForm';
import type { RouteTest, RouteTestResult } from './schemas';
import { selectRoute } from './selectRoute';
import { getWorkflowTemplate } from './workflowTemplate';

async function getTestState(
  db: Database,
  user: SessionUser,
  templateId: string,
  { formId, values = {} }: RouteTest,
): Promise<FormState> {
  if (!formId) {
    const { definition } = await getWorkflowTemplate(db, user.orgId, templateId);
    return evaluateForm(compileDraftTemplate(definition), values);
  }
  const form = await getVisibleForm(db, user, formId);
  if (form.templateId !== templateId) {
    throw new NotFoundError(`Form ${formId} does not exist in template ${templateId}`);
  }
  return evaluateStoredForm(db, form);
}

/** Tells which of `test.routes` a form would take, without saving them. */
export async function testRoutes(
  db: Database,
  user: SessionUser,
  templateId: string,
  test: RouteTest,
): Promise<RouteTestResult> {
  const selection = selectRoute(test.routes, await getTestState(db, user, templateId, test));
  return selection
    ? { routeIndex: test.routes.indexOf(selection.route), reason: selection.reason }
    : { routeIndex: null, reason: 'noRoute' };
}
