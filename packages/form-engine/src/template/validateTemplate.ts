import { GRID_COLUMN_COUNT } from '../display/layout';
import { checkValue } from '../evaluation/checkValue';
import { LIMITS } from '../limits';
import type { Field, GridLayout, TableColumn, TemplateDefinition } from '../types';
import { canPrefill } from '../values/followUp';
import { getDefaultValue } from '../values/initialValues';
import { isValueShapeValid } from '../values/shapes';
import { sanitizeText } from '../values/text';
import { compileDraftTemplate } from './compileTemplate';
import { getNodeLocation, getNodeName } from './createGraph';
import { getFields, hasValue, isBlank } from './fields';
import {
  findInputNode,
  getDeclaredOptions,
  getField,
  type CompiledTemplate,
  type GraphNode,
  type InputNode,
} from './graph';
import type { TemplateIssue, TemplateIssueCode } from './issues';

type IssueReporter = (code: TemplateIssueCode, property: string, description: string) => void;

const ANY_DATE = '2000-01-01';

/** JSON validators drop the key `__proto__`, which would lose that field's value. */
function isValidId(id: string): boolean {
  return (
    !isBlank(id) && id.length <= LIMITS.idLength && id !== '__proto__' && sanitizeText(id) === id
  );
}

function isValidLayout({ x, y, w, h }: GridLayout): boolean {
  const isPositive = x >= 0 && y >= 0 && w >= 1 && h >= 1;
  return [x, y, w, h].every(Number.isInteger) && isPositive && x + w <= GRID_COLUMN_COUNT;
}

function checkOptions(input: Field | TableColumn, reportIssue: IssueReporter): void {
  const options = getDeclaredOptions(input);
  if (options.length === 0) {
    reportIssue('missingOptions', 'options', 'is empty');
  }
  if (options.some(option => isBlank(option.value) || isBlank(option.label))) {
    reportIssue('invalidOption', 'options', 'has a blank value or label');
  }
  if (new Set(options.map(option => option.value)).size < options.length) {
    reportIssue('duplicateOption', 'options', 'has duplicate values');
  }
}

function checkLookup(
  template: CompiledTemplate,
  node: InputNode,
  reportIssue: IssueReporter,
): void {
  const { listId = '', valueColumn = '', fills = [] } = node.input.lookup ?? {};
  if (listId === '' || valueColumn === '') {
    reportIssue('invalidLookup', 'lookup', 'has no listId or valueColumn');
  }
  for (const { targetId } of fills) {
    const target =
      node.kind === 'column'
        ? findInputNode(template, node.tableNode.input.id, targetId)
        : findInputNode(template, targetId);
    if (!target || target.input.type === 'calculated' || target.type === 'presence') {
      reportIssue('invalidLookup', 'lookup', `cannot fill targetId "${targetId}"`);
    }
  }
}

function checkNumberSettings(input: Field | TableColumn, reportIssue: IssueReporter): void {
  const decimals = input.decimals ?? 0;
  if (!Number.isInteger(decimals) || decimals < 0 || decimals > LIMITS.decimals) {
    reportIssue('invalidDecimals', 'decimals', `must be an integer from 0 to ${LIMITS.decimals}`);
  }
  if ((input.min ?? -Infinity) > (input.max ?? Infinity)) {
    reportIssue('invalidRange', 'min', `${input.min} exceeds max ${input.max}`);
  }
}

function checkInput(template: CompiledTemplate, node: InputNode, reportIssue: IssueReporter): void {
  const { input } = node;
  if (isBlank(input.label) && hasValue(input)) {
    reportIssue('missingLabel', 'label', 'is blank');
  }
  if (input.type === 'calculated' && isBlank(input.formula)) {
    reportIssue('missingFormula', 'formula', 'is blank');
  }
  if (input.type === 'number' || input.type === 'calculated') {
    checkNumberSettings(input, reportIssue);
  }
  if (input.type === 'option' && input.lookup) {
    checkLookup(template, node, reportIssue);
  } else if (input.type === 'option') {
    checkOptions(input, reportIssue);
  }
  const defaultValue = getDefaultValue(input, ANY_DATE);
  if (
    defaultValue !== null &&
    (!isValueShapeValid(input, defaultValue) || checkValue(input, defaultValue) !== null)
  ) {
    reportIssue('invalidDefaultValue', 'defaultValue', `is not a valid ${input.type} value`);
  }
}

function checkNode(template: CompiledTemplate, node: GraphNode, issues: TemplateIssue[]): void {
  const reportIssue: IssueReporter = (code, property, description) => {
    const message = `${property} of ${node.kind} "${getNodeName(node)}" ${description}`;
    issues.push({ code, message, ...getNodeLocation(node), property });
  };
  if (!isValidId(node.kind === 'section' ? node.section.id : node.input.id)) {
    reportIssue('invalidId', 'id', `is blank, reserved or over ${LIMITS.idLength} characters`);
  }
  if (node.kind !== 'section') {
    checkInput(template, node, reportIssue);
  }
  if (node.kind === 'field' && !isValidLayout(node.input.layout)) {
    reportIssue('invalidLayout', 'layout', `is outside the ${GRID_COLUMN_COUNT}-column grid`);
  }
  if (node.kind === 'field' && node.input.type === 'table' && node.columnNodes.length === 0) {
    reportIssue('missingColumns', 'columns', 'is empty');
  }
}

/** Whether the field's value can be a form's title or work order. */
export function canNameForm(field: Field): boolean {
  return ['text', 'number', 'date', 'option', 'calculated'].includes(field.type) && hasValue(field);
}

function checkReferences(template: CompiledTemplate, issues: TemplateIssue[]): void {
  const { definition } = template;
  const checkReference = (
    property: keyof TemplateDefinition,
    fieldId: string,
    isSuitable: (field: Field) => boolean,
  ): void => {
    const field = getField(template, fieldId);
    if (!field || !isSuitable(field)) {
      const message = `${property} names the missing or unsuitable field "${fieldId}"`;
      issues.push({ code: 'invalidReference', message, property });
    }
  };
  definition.signLockedFieldIds.forEach(id => checkReference('signLockedFieldIds', id, () => true));
  for (const property of ['titleFieldId', 'workOrderFieldId'] as const) {
    const fieldId = definition[property];
    if (fieldId) {
      checkReference(property, fieldId, canNameForm);
    }
  }
  for (const [sourceId, targetId] of Object.entries(definition.prefillMap ?? {})) {
    // The fields of another target template are not known here.
    checkReference('prefillMap', sourceId, source => {
      const target = getField(template, targetId);
      return Boolean(definition.prefillTemplateId) || (!!target && canPrefill(source, target));
    });
  }
}

/** Lists every problem that prevents publishing; empty when there is none. */
export function validateTemplate(definition: TemplateDefinition): TemplateIssue[] {
  const fieldCount = getFields(definition).length;
  if (fieldCount > LIMITS.templateFields) {
    const message = `Field count ${fieldCount} exceeds the limit of ${LIMITS.templateFields}`;
    return [{ code: 'tooManyFields', message, property: 'sections' }];
  }
  const template = compileDraftTemplate(definition);
  const issues = [...template.issues];
  if (fieldCount === 0) {
    issues.push({ code: 'noFields', message: 'sections hold no field', property: 'sections' });
  }
  template.nodes.forEach(node => checkNode(template, node, issues));
  checkReferences(template, issues);
  return issues;
}
