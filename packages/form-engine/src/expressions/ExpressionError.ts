export type ExpressionIssueCode =
  | 'unexpectedCharacter'
  | 'unterminatedText'
  | 'unexpectedToken'
  | 'unexpectedEnd'
  | 'unclosedParenthesis'
  | 'unknownFunction'
  | 'wrongArgumentCount'
  | 'unknownName'
  | 'wrongType'
  | 'columnOutsideSum'
  | 'numberTooLong'
  | 'expressionTooLong'
  | 'expressionTooDeep';

/** A range of an expression's source, in UTF-16 code units; `end` is exclusive. */
export interface SourceRange {
  start: number;
  end: number;
}

export interface ExpressionIssue {
  code: ExpressionIssueCode;
  message: string;
  /** Zero-based index into the expression. */
  position: number;
  length: number;
}

export class ExpressionError extends Error {
  readonly issue: ExpressionIssue;

  constructor(code: ExpressionIssueCode, description: string, range: SourceRange) {
    super(`${description} at position ${range.start}`);
    this.name = 'ExpressionError';
    this.issue = {
      code,
      message: this.message,
      position: range.start,
      length: range.end - range.start,
    };
  }
}

/** Runs `operation` and returns an `ExpressionError` that it throws instead of propagating it. */
export function catchExpressionError<T>(operation: () => T): T | ExpressionError {
  try {
    return operation();
  } catch (error) {
    if (error instanceof ExpressionError) {
      return error;
    }
    throw error;
  }
}
