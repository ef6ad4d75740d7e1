import { hasValue } from '@triplicate/form-engine';

import { describeAuditEntries } from '../auditTrail';
import { resolveSections, type Answer, type CellAnswer } from '../resolveForm';
import type { OutputForm, OutputOrganisation, RenderRequest } from '../types';
import { exportFormDetails, exportOrganisation, exportValue } from './exportValue';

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
    ...exportFormDetails(form, timeZone),
    values: Object.fromEntries(fields.map(field => [field.id, field.value])),
    text: Object.fromEntries(fields.map(field => [field.id, field.rows ?? field.text])),
    sections,
    invoice: form.invoice,
    auditTrail: describeAuditEntries(form, organisation),
  };
}

/** Returns the plain data that a custom template reads; docs/outputs.md describes it. */
export function createLiquidScope({ format, organisation, forms, merge }: RenderRequest): object {
  const formScopes = forms.map(form => createFormScope(form, organisation));
  return {
    organisation: exportOrganisation(organisation),
    extra: Object.fromEntries(format.extraData.map(item => [item.name, item.value])),
    form: formScopes.at(-1),
    forms: formScopes,
    revision: merge?.revision ?? null,
  };
}
