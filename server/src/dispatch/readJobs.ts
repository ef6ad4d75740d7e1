import { createHash } from 'node:crypto';
import {
  type CompiledTemplate,
  compileTemplate,
  createInitialValues,
  evaluateForm,
  type FormClock,
  type FormState,
  type FormValues,
  getFieldState,
  getFormTitle,
  getFormValues,
  getWorkOrder,
  LIMITS,
  type TemplateDefinition,
  toCanonicalJson,
  type ValueIssue,
} from '@triplicate/form-engine';
import type { StoredLookupContent } from '../lookups/queries';
import { getCellText } from '../spreadsheets/cells';
import { getColumnExamples } from '../spreadsheets/parseColumn';
import {
  type DataRow,
  readSpreadsheet,
  type SpreadsheetSource,
} from '../spreadsheets/readSpreadsheet';
import type { RowProblem } from '../spreadsheets/schemas';
import type { BulkDispatch, BulkDispatchPreview } from './bulkSchemas';
import { type ColumnReader, createColumnReader, type Person } from './columnReaders';
import { getColumnTargets, matchColumns } from './matchColumns';

export interface ReadJobsInput extends Pick<
  BulkDispatch,
  'templateId' | 'columns' | 'defaultAssigneeId' | 'defaultDueDate'
> {
  source: SpreadsheetSource;
  definition: TemplateDefinition;
  people: Person[];
  lookupListsById: Map<string, StoredLookupContent>;
  clock: FormClock;
}

export interface Job {
  rowNumber: number;
  assigneeId: string;
  dueDate: string | null;
  note: string | null;
  values: FormValues;
  title: string | null;
  workOrder: string | null;
  /** Equal for rows that describe the same job, however their files are written. */
  fingerprint: string;
}

export interface JobSheet extends Pick<
  BulkDispatchPreview,
  'layout' | 'targets' | 'columns' | 'problems'
> {
  /** The rows without a problem or an undecided cell. */
  jobs: Job[];
}

type RowResult = { job: Job } | { problems: RowProblem[] };

const MAX_QUOTED_LENGTH = 100;

const PROBLEM_CODES: Partial<Record<ValueIssue, RowProblem['code']>> = {
  tooPrecise: 'tooPrecise',
  belowMin: 'belowMinimum',
  aboveMax: 'aboveMaximum',
  invalidEmail: 'notEmail',
  unknownOption: 'notAnOption',
  tooLong: 'tooLong',
};

/** Checks that a cell's value is valid in the form and is not hidden by the row's other values. */
function checkFieldValue(
  state: FormState,
  { target: { field } }: ColumnReader,
): Pick<RowProblem, 'code' | 'limit'> | null {
  if (!field) {
    return null;
  }
  const { issue, isVisible, value } = getFieldState(state, field.id);
  if (issue) {
    const limits: Partial<Record<ValueIssue, unknown>> = {
      tooPrecise: field.decimals,
      belowMin: field.min,
      aboveMax: field.max,
      tooLong: LIMITS.textLength,
    };
    return { code: PROBLEM_CODES[issue] ?? 'notNumber', limit: limits[issue]?.toString() };
  }
  return isVisible && value === null ? { code: 'optionHidden' } : null;
}

function readRow(
  input: ReadJobsInput,
  template: CompiledTemplate,
  readers: ColumnReader[],
  row: DataRow,
  rowIndex: number,
): RowResult {
  const problems: RowProblem[] = [];
  function addProblem(reader: ColumnReader, problem: Pick<RowProblem, 'code' | 'limit'>): void {
    const text = getCellText(row.cells[reader.columnIndex]).slice(0, MAX_QUOTED_LENGTH);
    problems.push({ rowNumber: row.rowNumber, header: reader.header, text, ...problem });
  }

  const filledReaders = readers.filter(reader => row.cells[reader.columnIndex] !== '');
  const jobProperties = new Map<string, string>();
  const copiedValues: FormValues = {};
  const cellValues: FormValues = {};
  let isUndecided = false;
  for (const reader of filledReaders) {
    const result = reader.readCell(rowIndex);
    if (result === undefined) {
      isUndecided = true;
    } else if ('code' in result) {
      addProblem(reader, result);
    } else if (reader.target.field) {
      cellValues[reader.target.field.id] = result.value;
      Object.assign(copiedValues, result.copiedValues);
    } else {
      jobProperties.set(reader.target.key, result.value as string);
    }
  }

  const assigneeId = jobProperties.get('assignee') ?? input.defaultAssigneeId;
  if (!assigneeId && !filledReaders.some(reader => reader.target.key === 'assignee')) {
    problems.push({ rowNumber: row.rowNumber, header: '', text: '', code: 'missingAssignee' });
  }
  const dueDate = jobProperties.get('dueDate') ?? input.defaultDueDate;
  // The work happens on the due date, so that is the day that a date default of `today` means.
  const initialValues = createInitialValues(template, {
    ...input.clock,
    today: dueDate ?? input.clock.today,
  });
  const state = evaluateForm(template, { ...initialValues, ...copiedValues, ...cellValues });
  for (const reader of filledReaders) {
    const problem =
      reader.target.field && reader.target.field.id in cellValues && checkFieldValue(state, reader);
    if (problem) {
      addProblem(reader, problem);
    }
  }
  if (problems.length > 0 || isUndecided || !assigneeId) {
    return { problems };
  }

  return {
    job: {
      rowNumber: row.rowNumber,
      assigneeId,
      dueDate,
      note: jobProperties.get('note') ?? null,
      values: getFormValues(state),
      title: getFormTitle(state),
      workOrder: getWorkOrder(state),
      fingerprint: createHash('sha256')
        .update(toCanonicalJson([input.templateId, assigneeId, dueDate, cellValues]))
        .digest('base64'),
    },
  };
}

/** Converts each row of a spreadsheet into a job or into problems. Runs in a worker process. */
export async function readJobs(input: ReadJobsInput): Promise<JobSheet> {
  const table = await readSpreadsheet(input.source);
  const template = compileTemplate(input.definition);
  const targets = getColumnTargets(input.definition);
  const readers = matchColumns(table.headers, targets, input.columns).map(
    (target, columnIndex) =>
      target &&
      createColumnReader({
        table,
        columnIndex,
        target,
        template,
        format: input.columns.find(setting => setting.columnIndex === columnIndex)?.format,
        people: input.people,
        lookupListsById: input.lookupListsById,
      }),
  );
  const activeReaders = readers.filter(reader => reader !== null);
  const results = table.rows.map((row, rowIndex) =>
    readRow(input, template, activeReaders, row, rowIndex),
  );

  return {
    layout: table.layout,
    targets: targets.map(({ key, label, sectionTitle }) => ({ key, label, sectionTitle })),
    columns: readers.map((reader, columnIndex) => ({
      header: table.headers[columnIndex],
      examples: getColumnExamples(table.rows, columnIndex),
      targetKey: reader?.target.key ?? null,
      question: reader?.question,
      isUndecided: reader?.isUndecided ?? false,
    })),
    jobs: results.flatMap(result => ('job' in result ? [result.job] : [])),
    problems: results.flatMap(result => ('problems' in result ? result.problems : [])),
  };
}
