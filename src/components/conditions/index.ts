export { ConditionEditor } from './ConditionEditor';
export { ConditionSummary } from './ConditionSummary';
export { FormulaEditor } from './FormulaEditor';
