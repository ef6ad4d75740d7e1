import { getFields, hasValue, type Field, type TemplateDefinition } from '@triplicate/form-engine';
import type { Option } from '../../components/base';
import type { FormatDraft } from './formatDraft';

const FORM_DETAILS = {
  'Form name': 'form.template',
  'Form title': 'form.title',
  'Submitted by': 'form.submittedBy',
  'Date submitted': 'form.submittedAt | date: "%Y-%m-%d"',
  'Approved by': 'form.approvedBy',
  'Invoice number': 'form.invoice.number',
  'Organisation name': 'organisation.name',
};

function accessProperty(object: string, key: string): string {
  return /^[a-z_]\w*$/i.test(key) ? `${object}.${key}` : `${object}[${JSON.stringify(key)}]`;
}

/** Other programs read stored numbers and dates; people read formatted ones, and option labels. */
function createFieldPlaceholder(field: Field, isForPrograms: boolean): string {
  const isStoredForm = isForPrograms && !['gps', 'photo', 'signature'].includes(field.type);
  const variable = accessProperty(isStoredForm ? 'form.values' : 'form.text', field.id);
  if (field.type !== 'table') {
    return `{{ ${variable} }}`;
  }
  const cells = (field.columns ?? []).map(column => `{{ ${accessProperty('row', column.id)} }}`);
  return `{% for row in ${variable} -%}\n${cells.join(',')}\n{% endfor -%}`;
}

/** Lists what can be inserted into a custom layout. Each option's value is its Liquid code. */
export function getLayoutPlaceholders(
  definition: TemplateDefinition | undefined,
  { fileType, extraData }: Pick<FormatDraft, 'fileType' | 'extraData'>,
): Option[] {
  const isForPrograms = fileType !== 'text' && fileType !== 'html';
  return [
    ...(definition ? getFields(definition) : []).filter(hasValue).map(field => ({
      label: field.label,
      description: field.type === 'table' ? 'One line for each row' : 'Answer',
      value: createFieldPlaceholder(field, isForPrograms),
    })),
    ...extraData
      .map(item => item.name.trim())
      .filter(Boolean)
      .map(name => ({
        label: name,
        description: 'Extra data',
        value: `{{ ${accessProperty('extra', name)} }}`,
      })),
    ...Object.entries(FORM_DETAILS).map(([label, expression]) => ({
      label,
      description: 'About the form',
      value: `{{ ${expression} }}`,
    })),
  ];
}
