import { hasValue } from '@triplicate/form-engine';

import { describeAuditEntries } from '../auditTrail';
import { toZonedTimestamp } from '../formatting';
import { resolveSections, type Answer, type CellAnswer } from '../resolveForm';
import type { OutputForm, OutputOrganisation, RenderRequest } from '../types';
import { exportValue } from './exportValue';

function mapRows(answer: Answer, getCellData: (cell: CellAnswer) => unknown): object[] | undefined {
  return answer.table?.rows.map(({ cells }) =>
    Object.fromEntries(cells.map(cell => [cell.column.id, getCellData(cell)])),
  );
}

function createFormScope(form: OutputForm, organisation: OutputOrganisation): object {
  const { timeZone } = organisation;
  const sections = resolveSections(form, organisation).map(({ section, answers }) => ({
    id: section.id,
    title: section.title,
    fields: answers
      .filter(answer => hasValue(answer.field))
      .map(answer => ({
        id: answer.field.id,
        label: answer.field.label,
        type: answer.field.type,
        value:
          mapRows(answer, cell => exportValue(cell.column.type, cell.value, timeZone)) ??
          exportValue(answer.field.type, answer.value, timeZone),
        text: answer.text,
        columns: answer.field.columns?.map(({ id, label }) => ({ id, label })) ?? null,
        rows: mapRows(answer, cell => cell.text) ?? null,
      })),
  }));
  const fields = sections.flatMap(section => section.fields);
  return {
    id: form.id,
    template: form.templateName,
    templateVersion: form.templateVersion,
    title: form.title,
    workOrder: form.workOrder,
    submittedBy: form.submittedBy,
    submittedAt: form.submittedAt && toZonedTimestamp(form.submittedAt, timeZone),
    approvedBy: form.approvedBy,
    approvedAt: form.approvedAt && toZonedTimestamp(form.approvedAt, timeZone),
    values: Object.fromEntries(fields.map(field => [field.id, field.value])),
    text: Object.fromEntries(fields.map(field => [field.id, field.rows ?? field.text])),
    sections,
    invoice: form.invoice,
    auditTrail: describeAuditEntries(form, organisation),
  };
}

/** Returns the plain data that a custom template reads; docs/outputs.md describes it. */
export function createLiquidScope({ format, organisation, forms, merge }: RenderRequest): object {
  const { name, address, phone, email, taxNumber, timeZone, currency } = organisation;
  const formScopes = forms.map(form => createFormScope(form, organisation));
  return {
    organisation: { name, address, phone, email, taxNumber, timeZone, currency },
    extra: Object.fromEntries(format.extraData.map(item => [item.name, item.value])),
    form: formScopes.at(-1),
    forms: formScopes,
    revision: merge?.revision ?? null,
  };
}
