import {
  type CompiledTemplate,
  type Field,
  type FieldValue,
  type FormValues,
  getLookupFills,
  type LookupBinding,
  parseYesOrNo,
} from '@triplicate/form-engine';
import Big from 'big.js';
import { noteSchema } from '../forms/schemas';
import type { StoredLookupContent } from '../lookups/queries';
import { getMatchKey } from '../spreadsheets/cells';
import { parseColumn, type ParsedColumn } from '../spreadsheets/parseColumn';
import type { SpreadsheetTable } from '../spreadsheets/readSpreadsheet';
import type { ColumnFormat, RowProblem } from '../spreadsheets/schemas';
import type { UserRow } from '../users/tables';
import type { ColumnTarget } from './matchColumns';

export type Person = Pick<UserRow, 'id' | 'email' | 'displayName' | 'active'>;

type CellResult =
  { value: FieldValue; copiedValues?: FormValues } | Pick<RowProblem, 'code' | 'limit'>;
type TextConverter = (text: string) => CellResult;

export interface ColumnReader extends Omit<ParsedColumn, 'values'> {
  columnIndex: number;
  header: string;
  target: ColumnTarget;
  /** For a cell that is not empty. Returns undefined while the column's format is undecided. */
  readCell(rowIndex: number): CellResult | undefined;
}

interface ReaderOptions {
  table: SpreadsheetTable;
  columnIndex: number;
  target: ColumnTarget;
  format: ColumnFormat | undefined;
  template: CompiledTemplate;
  people: Person[];
  lookupListsById: Map<string, StoredLookupContent>;
}

/** Finds items by their exact name or, if none has it, regardless of case, accents and spacing. */
function createNameIndex<Item>(
  items: Item[],
  getNames: (item: Item) => string[],
): (name: string) => Item[] {
  // Punctuation is kept beside a digit, where it carries meaning: 1.5 mm is not 15 mm.
  const getLooseKey = (name: string): string =>
    /\d/.test(name) ? name.toLowerCase() : getMatchKey(name) || name;
  const itemsByKey = new Map<string, Set<Item>>();
  for (const item of items) {
    for (const key of getNames(item).flatMap(name => [
      `exact ${name}`,
      `loose ${getLooseKey(name)}`,
    ])) {
      itemsByKey.set(key, (itemsByKey.get(key) ?? new Set<Item>()).add(item));
    }
  }
  return name => [
    ...(itemsByKey.get(`exact ${name}`) ?? itemsByKey.get(`loose ${getLooseKey(name)}`) ?? []),
  ];
}

function createAssigneeConverter(people: Person[]): TextConverter {
  const findByName = createNameIndex(people, person => [person.displayName]);
  const peopleByEmail = new Map(people.map(person => [person.email, [person]]));
  return text => {
    const email = /[^\s<]+@[^\s>]+/.exec(text)?.[0].toLowerCase();
    const matches = email ? (peopleByEmail.get(email) ?? []) : findByName(text);
    const activeMatches = matches.filter(person => person.active);
    if (activeMatches.length === 0) {
      return { code: matches.length > 0 ? 'inactiveAssignee' : 'unknownAssignee' };
    }
    return activeMatches.length === 1
      ? { value: activeMatches[0].id }
      : { code: 'ambiguousAssignee' };
  };
}

function createOptionConverter({ options = [], multiple }: Field): TextConverter {
  const findByLabel = createNameIndex(options, option => [option.label]);
  const findByValue = createNameIndex(options, option => [option.value]);
  function findValue(text: string): string | undefined {
    const yesOrNo = parseYesOrNo(text);
    const candidates = [
      findByLabel(text),
      findByValue(text),
      yesOrNo === null ? [] : findByLabel(yesOrNo ? 'Yes' : 'No'),
    ];
    const matches = candidates.find(items => items.length > 0);
    return matches?.length === 1 ? matches[0].value : undefined;
  }
  return text => {
    const parts =
      multiple && !findValue(text)
        ? text
            .split(/[,;\n]/)
            .map(part => part.trim())
            .filter(Boolean)
        : [text];
    const values = parts.map(findValue).filter(value => value !== undefined);
    if (values.length === 0 || values.length < parts.length) {
      return { code: 'notAnOption' };
    }
    return { value: multiple ? [...new Set(values)] : values[0] };
  };
}

function createLookupConverter(
  field: Field,
  binding: LookupBinding,
  { template, lookupListsById }: ReaderOptions,
): TextConverter {
  const { columns = [], rowsJson = '[]' } = lookupListsById.get(binding.listId) ?? {};
  const valueIndex = columns.findIndex(column => column.name === binding.valueColumn);
  const findRows = createNameIndex(JSON.parse(rowsJson) as string[][], row =>
    row[valueIndex] ? [row[valueIndex]] : [],
  );
  return text => {
    const rows = findRows(text);
    if (rows.length === 0) {
      return { code: 'notInList' };
    }
    if (rows.some(row => row.some((cell, index) => cell !== rows[0][index]))) {
      return { code: 'ambiguousInList' };
    }
    const value = rows[0][valueIndex];
    const fills = getLookupFills(binding, columns, rows[0], template.fields);
    return {
      value: field.multiple ? [value] : value,
      copiedValues: Object.fromEntries(
        fills.flatMap(fill => (fill.value === null ? [] : [[fill.targetId, fill.value]])),
      ),
    };
  };
}

function createConverter(options: ReaderOptions): TextConverter {
  const { key, field } = options.target;
  if (key === 'assignee') {
    return createAssigneeConverter(options.people);
  }
  if (key === 'note') {
    return text =>
      noteSchema.safeParse(text).success
        ? { value: text }
        : { code: 'tooLong', limit: String(noteSchema.maxLength) };
  }
  switch (field?.type) {
    case 'option':
      return field.lookup
        ? createLookupConverter(field, field.lookup, options)
        : createOptionConverter(field);
    case 'checkbox':
      return text => {
        const value = parseYesOrNo(text);
        return value === null ? { code: 'notYesOrNo' } : { value };
      };
    case 'number':
      return text => ({ value: new Big(text).toFixed() });
    default:
      return text => ({ value: text });
  }
}

export function createColumnReader(options: ReaderOptions): ColumnReader {
  const { table, columnIndex, target, format } = options;
  const targetType = target.key === 'dueDate' ? 'date' : target.field?.type;
  const type = targetType === 'number' || targetType === 'date' ? targetType : 'text';
  const { values, ...formatState } = parseColumn(table.rows, columnIndex, type, format);
  const convertText = createConverter(options);
  return {
    ...formatState,
    columnIndex,
    header: table.headers[columnIndex],
    target,
    readCell(rowIndex) {
      const text = values[rowIndex];
      if (text === null) {
        return { code: type === 'date' ? 'notDate' : 'notNumber' };
      }
      return text === undefined ? undefined : convertText(text);
    },
  };
}
