import type { ExpressionIssueCode } from '../expressions/ExpressionError';

export type TemplateIssueCode =
  | ExpressionIssueCode
  | 'circularReference'
  | 'duplicateId'
  | 'invalidId'
  | 'noFields'
  | 'tooManyFields'
  | 'missingLabel'
  | 'missingFormula'
  | 'missingOptions'
  | 'invalidOption'
  | 'duplicateOption'
  | 'missingColumns'
  | 'invalidDecimals'
  | 'invalidRange'
  | 'invalidDefaultValue'
  | 'invalidLayout'
  | 'invalidLookup'
  | 'invalidReference';

/** Where a problem is. A problem of the whole template has only `property`. */
export interface IssueLocation {
  sectionId?: string;
  fieldId?: string;
  columnId?: string;
  optionValue?: string;
  /** The name of the definition's property, such as `formula` or `showIf`. */
  property?: string;
}

export interface TemplateIssue extends IssueLocation {
  code: TemplateIssueCode;
  message: string;
  /** Zero-based index into the expression. */
  position?: number;
  length?: number;
  /** Field ids, section ids and `table.column` names; each depends on the next. */
  cycle?: string[];
}

export class InvalidTemplateError extends Error {
  readonly issues: readonly TemplateIssue[];

  constructor(issues: readonly TemplateIssue[]) {
    super(`Template cannot be compiled: ${issues.map(issue => issue.message).join('; ')}`);
    this.name = 'InvalidTemplateError';
    this.issues = issues;
  }
}
