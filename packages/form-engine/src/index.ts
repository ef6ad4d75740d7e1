export type * from './types';
export { LIMITS } from './limits';

export { compileDraftTemplate, compileTemplate } from './template/compileTemplate';
export { getFields, hasValue, isLockingSignature } from './template/fields';
export { isLockable } from './template/findLockedFieldIds';
export { getField, isNumericField, type CompiledTemplate } from './template/graph';
export {
  InvalidTemplateError,
  type TemplateIssue,
  type TemplateIssueCode,
} from './template/issues';
export { getUsedIds, remapSectionIds, renameColumn, renameField } from './template/renameField';
export { canNameForm, validateTemplate } from './template/validateTemplate';

export { applyFieldChange, evaluateForm } from './evaluation/evaluateForm';
export type { FieldState, FormState, ValueIssue } from './evaluation/FormState';
export * from './evaluation/selectors';

export {
  ExpressionError,
  type ExpressionIssue,
  type ExpressionIssueCode,
} from './expressions/ExpressionError';
export type { FieldWarning } from './expressions/operands';
export { parseExpression } from './expressions/parseExpression';
export type { ComparisonOperator, Expression, LogicalOperator } from './expressions/syntax';
export { isValidName, quoteText } from './expressions/tokenize';

export * from './conditions';
export * from './expressionEditing';
export * from './lookupFills';
export * from './mergeFormValues';
export * from './signatures';

export * from './values/attachments';
export { isDateString, isTimestampString } from './values/dates';
export * from './values/followUp';
export { createInitialValues, createTableRow, type FormClock } from './values/initialValues';
export { isDecimalString, isInvalidNumberInput, parseNumberInput } from './values/numbers';
export { areValuesEqual, getOwnValue, toCanonicalJson } from './values/records';
export * from './values/shapes';
export { setTableCell } from './values/tables';
export { sanitizeText, sanitizeValue } from './values/text';

export * from './display/describeCondition';
export * from './display/formatFieldValue';
export * from './display/layout';
export * from './display/strokes';
