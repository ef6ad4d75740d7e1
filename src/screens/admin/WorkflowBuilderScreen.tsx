import { useNavigation } from '@react-navigation/native';
import { compileDraftTemplate } from '@triplicate/form-engine';
import { useMemo, useState } from 'react';
import { Banner, Button, QueryView, Screen, showToast } from '../../components/base';
import { ConflictDialog } from '../../components/drafts/ConflictDialog';
import { DraftGuard } from '../../components/drafts/DraftGuard';
import { DraftLoader } from '../../components/drafts/DraftLoader';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { RouteEditor } from '../../components/workflow/RouteEditor';
import { RouteTestBanner } from '../../components/workflow/RouteTestBanner';
import { RouteTestDialog } from '../../components/workflow/RouteTestDialog';
import type { StoredDraft } from '../../hooks/drafts/useStoredDraft';
import { useLayout } from '../../hooks/useLayout';
import { useRouteChoices } from '../../hooks/workflow/useRouteChoices';
import { useWorkflowDraft } from '../../hooks/workflow/useWorkflowDraft';
import { useRouteTest, useWorkflow, type TestSubject } from '../../hooks/workflow/useWorkflows';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/apiTypes';
import { describeError, getErrorCode } from '../../utils/describeError';
import { findRouteProblem, type Route } from '../../utils/workflow/routeDraft';

const ERROR_TEXTS = {
  routeInvoiceRepeated: 'A form has only one invoice. Keep one invoice format in each route.',
  approverInvalid: 'An approver is no longer a manager. Choose another one.',
  notFound: 'A format or target in these routes has just been deleted. Choose another one.',
  recipientFieldMissing: 'A target takes its address from a field that this form no longer has.',
  routeConditionInvalid: 'A condition uses a field that this form no longer has.',
};

interface WorkflowBuilderProps {
  workflow: Schemas['Workflow'];
  restoredDraft: StoredDraft<Route[]> | null;
  reloadWorkflow: () => Promise<Schemas['Workflow'] | undefined>;
}

function WorkflowBuilder({
  workflow,
  restoredDraft,
  reloadWorkflow,
}: WorkflowBuilderProps): React.JSX.Element {
  const { templateId, templateName, definition } = workflow;
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const template = useMemo(() => compileDraftTemplate(definition), [definition]);
  const draft = useWorkflowDraft(workflow, restoredDraft);
  const { routes, saving } = draft;
  const title = `${templateName} workflow`;
  const choices = useRouteChoices(templateId, template);
  const [isChoosingSubject, setIsChoosingSubject] = useState(false);
  const [subject, setSubject] = useState<TestSubject | null>(null);
  const test = useRouteTest(templateId, routes, subject);
  const hasConflict = getErrorCode(saving.error) === 'workflowChanged';

  function saveRoutes(isOverwrite: boolean): void {
    const invalidRoute = routes.find(
      (_, index) => findRouteProblem(template, routes, index)?.tone === 'danger',
    );
    if (invalidRoute) {
      showToast('danger', 'Not saved', `Correct “${invalidRoute.name}” first.`);
    } else {
      saving.mutate({ isOverwrite }, { onSuccess: () => showToast('success', 'Workflow saved') });
    }
  }

  const buttons = (
    <>
      <Button
        label="Test with a form"
        icon="science"
        variant="secondary"
        disabled={routes.length === 0}
        onPress={() => setIsChoosingSubject(true)}
      />
      <Button
        label="Save"
        isLoading={saving.isPending}
        disabled={!draft.hasChanges}
        onPress={() => saveRoutes(false)}
      />
    </>
  );

  return (
    <Screen
      title={isPhone ? templateName : title}
      subtitle={
        draft.hasChanges
          ? 'Changes not saved yet'
          : 'A submitted form takes the first route that matches'
      }
      onBack={navigation.goBack}
      actions={!isPhone && buttons}
      footer={isPhone && buttons}
      isFooterStretched
      banner={
        <>
          <OfflineBanner message="Saving needs a connection." />
          {saving.error && !hasConflict && (
            <Banner
              tone="danger"
              title="Not saved."
              message={describeError(saving.error, ERROR_TEXTS)}
            />
          )}
          <DraftGuard
            draftKey={{ kind: 'workflow', id: templateId }}
            draft={
              draft.hasChanges ? { title, baseVersion: draft.baseRevision, values: routes } : null
            }
            isRestored={draft.isRestored}
            onDiscard={() => draft.resetDraft(workflow)}
          />
          {subject && (
            <RouteTestBanner
              subjectLabel={subject.label}
              routes={routes}
              test={test}
              onClear={() => setSubject(null)}
            />
          )}
        </>
      }
    >
      <QueryView query={choices}>
        {loadedChoices => (
          <RouteEditor
            draft={draft}
            template={template}
            choices={loadedChoices}
            match={
              subject && test.data
                ? { routeId: test.data.routeId, label: `${subject.label} takes this route` }
                : null
            }
            onOpenNewFormat={() => navigation.navigate('OutputFormatEditor', { templateId })}
            onOpenNewTarget={kind => navigation.navigate('NewDeliveryTarget', { kind, templateId })}
          />
        )}
      </QueryView>
      {isChoosingSubject && (
        <RouteTestDialog
          {...{ templateId, templateName, template }}
          previousSubject={subject}
          onClose={() => setIsChoosingSubject(false)}
          onSelect={selectedSubject => {
            setSubject(selectedSubject);
            setIsChoosingSubject(false);
          }}
        />
      )}
      {hasConflict && (
        <ConflictDialog
          subject="workflow"
          onLoadTheirs={() => reloadWorkflow().then(latest => latest && draft.resetDraft(latest))}
          onOverwrite={() => saveRoutes(true)}
          onClose={saving.reset}
        />
      )}
    </Screen>
  );
}

export function WorkflowBuilderScreen({
  navigation,
  route,
}: ScreenProps<'WorkflowBuilder'>): React.JSX.Element {
  const query = useWorkflow(route.params.templateId);
  const workflow = query.data;
  if (workflow) {
    return (
      <DraftLoader
        key={workflow.templateId}
        draftKey={{ kind: 'workflow', id: workflow.templateId }}
        screenTitle="Workflow"
        savedValues={workflow.routes}
      >
        {restoredDraft => (
          <WorkflowBuilder
            workflow={workflow}
            restoredDraft={restoredDraft}
            reloadWorkflow={async () => (await query.refetch()).data}
          />
        )}
      </DraftLoader>
    );
  }
  return (
    <Screen title="Workflow" onBack={navigation.goBack}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
