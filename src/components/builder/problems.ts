import {
  getField,
  LIMITS,
  type CompiledTemplate,
  type ExpressionIssueCode,
  type TemplateIssue,
  type TemplateIssueCode,
} from '@triplicate/form-engine';
import type { Schemas } from '../../services/api/apiTypes';
import { formatCount, joinDetails } from '../../utils/format';
import {
  findInput,
  getInputName,
  getSectionName,
  type Selection,
} from '../../utils/templateEdits/selection';
import { describeExpressionIssue } from '../conditions/describeExpressionIssue';

/** A reason why the template cannot be published, in the administrator's words. */
export interface Problem {
  subject: string;
  text: string;
  /** What to open in order to correct it; null if that is outside the builder. */
  selection: Selection | null;
}

type StructureIssueCode = Exclude<TemplateIssueCode, ExpressionIssueCode | 'circularReference'>;

const STRUCTURE_TEXTS: Record<StructureIssueCode, string> = {
  duplicateId: 'This is in the template twice. Delete it and add it again.',
  invalidId: 'This cannot be stored. Delete it and add it again.',
  noFields: 'Add at least one field.',
  tooManyFields: `A template can have at most ${formatCount(LIMITS.templateFields, 'field')}.`,
  missingLabel: 'Enter a label.',
  missingFormula: 'Enter a formula.',
  missingOptions: 'Add at least one option.',
  invalidOption: 'Every option needs a label.',
  duplicateOption: 'Two options are the same. Remove one.',
  missingColumns: 'Add at least one column.',
  invalidDecimals: 'Choose the number of decimals.',
  invalidRange: 'The lowest value is above the highest.',
  invalidDefaultValue: 'The starting value is not one that this field accepts.',
  invalidLayout: 'It does not fit on the sheet. Move or resize it.',
  invalidLookup: 'Choose the lookup list, its column and the fields it fills in.',
  invalidReference: 'A setting refers to a field that is missing or of the wrong type.',
};

const REFERENCE_SUBJECTS = new Map([
  ['titleFieldId', 'Name in lists'],
  ['workOrderFieldId', 'Work order'],
  ['signLockedFieldIds', 'Locked by signing'],
  ['prefillMap', 'Follow-up form'],
  ['prefillTemplateId', 'Follow-up form'],
]);

const USAGE_KINDS: Record<Schemas['FieldUsage']['kind'], string> = {
  route: 'The workflow route',
  outputFormat: 'The output format',
  followUp: 'The follow-up of the template',
};

export function describeUsage({ kind, name }: Schemas['TemplateUsage']): string {
  return `${USAGE_KINDS[kind]} “${name}”`;
}

function getIssueSelection({ sectionId, fieldId, columnId }: TemplateIssue): Selection {
  if (fieldId !== undefined) {
    return { kind: 'field', fieldId, columnId };
  }
  return sectionId === undefined ? { kind: 'template' } : { kind: 'section', sectionId };
}

function describeCycle({ definition }: CompiledTemplate, cycle: readonly string[]): string {
  const names = cycle.map(name => {
    const [fieldId = '', columnId] = name.split('.');
    const input = findInput(definition, { fieldId, columnId });
    const section = definition.sections.find(({ id }) => id === name);
    return input ? `“${getInputName(input)}”` : `the section “${getSectionName(section)}”`;
  });
  const [firstName, ...otherNames] = names;
  const chain = [...otherNames, otherNames.length > 0 ? firstName : 'itself'];
  return `Circular reference: ${firstName} depends on ${chain.join(', which depends on ')}.`;
}

export function describeIssue(template: CompiledTemplate, issue: TemplateIssue): Problem {
  const { definition } = template;
  const { code, fieldId = '', columnId, property = '', position, length = 0 } = issue;
  const section = definition.sections.find(({ id }) => id === issue.sectionId);
  const input = findInput(definition, { fieldId, columnId });
  const option = input?.options?.find(({ value }) => value === issue.optionValue);
  const field = getField(template, fieldId);

  function describeCause(): string {
    if (code === 'circularReference') {
      return describeCycle(template, issue.cycle ?? []);
    }
    if (property === 'page') {
      return 'This page is from a paper form that your organisation does not have. Import the PDF again.';
    }
    if (position === undefined) {
      return STRUCTURE_TEXTS[code as StructureIssueCode];
    }
    const [ruleName, source] =
      property === 'formula'
        ? ['Formula', input?.formula]
        : property === 'requiredIf'
          ? ['Required only if', field?.requiredIf]
          : [option ? `Condition of “${option.label}”` : 'Condition', (option ?? section)?.showIf];
    const expressionIssue = { code: code as ExpressionIssueCode, position, length };
    return `${ruleName}: ${describeExpressionIssue(expressionIssue, source ?? '')}`;
  }

  const subject = joinDetails(
    section && getSectionName(section),
    field && getInputName(field),
    columnId && getInputName(input),
  );
  return {
    subject: subject || (REFERENCE_SUBJECTS.get(property) ?? 'Template'),
    text: describeCause(),
    selection: getIssueSelection(issue),
  };
}

export function describeBrokenUsage(
  template: CompiledTemplate,
  usage: Schemas['FieldUsage'],
): Problem {
  const part = usage.optionValue ? 'an option' : usage.columnId ? 'a column' : null;
  const change = part ? `${part} of this field that is gone` : 'this field as it was published';
  return {
    subject: usage.fieldLabel,
    text: `${describeUsage(usage)} needs ${change}. Change that first, or undo your change.`,
    selection: getField(template, usage.fieldId) ? { kind: 'field', fieldId: usage.fieldId } : null,
  };
}
