import {
  type Field,
  type FieldType,
  hasValue,
  type TemplateDefinition,
} from '@triplicate/form-engine';
import { UnprocessableError } from '../http/errors';
import { getMatchKey } from '../spreadsheets/cells';
import type { BulkColumnSetting } from './bulkSchemas';

/** What a spreadsheet column can fill: a property of the job, or a field. */
export interface ColumnTarget {
  key: string;
  label: string;
  sectionTitle: string | null;
  field: Field | null;
  /** Headers that select this target when no column has its label. */
  aliases: string[];
}

const PREFILLABLE_TYPES: FieldType[] = ['text', 'number', 'date', 'option', 'checkbox'];

const JOB_TARGETS = [
  {
    key: 'assignee',
    label: 'Assign to',
    aliases: [
      'assignee',
      'assigned to',
      'assignee email',
      'technician',
      'engineer',
      'driver',
      'inspector',
      'worker',
      'employee',
    ],
  },
  { key: 'dueDate', label: 'Due date', aliases: ['due', 'due by', 'due on', 'deadline'] },
  { key: 'note', label: 'Note to assignee', aliases: ['note'] },
];
const WORK_ORDER_ALIASES = [
  'work order',
  'work order number',
  'work order no',
  'wo',
  'job number',
  'job no',
  'order number',
];

export function getFieldTargetKey(field: Field): string {
  return `field.${field.id}`;
}

export function getColumnTargets(definition: TemplateDefinition): ColumnTarget[] {
  const fieldTargets = definition.sections.flatMap(section =>
    section.fields
      .filter(field => PREFILLABLE_TYPES.includes(field.type) && hasValue(field))
      .map(field => ({
        key: getFieldTargetKey(field),
        label: field.label,
        sectionTitle: section.title,
        field,
        aliases: [
          field.id,
          ...(field.id === definition.workOrderFieldId ? WORK_ORDER_ALIASES : []),
        ],
      })),
  );
  return [
    ...JOB_TARGETS.map(target => ({ ...target, sectionTitle: null, field: null })),
    ...fieldTargets,
  ];
}

/** Returns each column's target: its setting if it has one, otherwise a match by label or alias. */
export function matchColumns(
  headers: string[],
  targets: ColumnTarget[],
  settings: BulkColumnSetting[],
): (ColumnTarget | null)[] {
  const freeTargets = new Set(targets);
  const matches = new Map<number, ColumnTarget | null>();

  for (const { columnIndex, targetKey } of settings) {
    const target = [...freeTargets].find(({ key }) => key === targetKey);
    if (target) {
      freeTargets.delete(target);
    } else if (targetKey) {
      throw new UnprocessableError(
        'unknownColumnTarget',
        `targetKey ${targetKey} is unknown or is set for two columns`,
      );
    }
    if (targetKey !== undefined) {
      matches.set(columnIndex, target ?? null);
    }
  }

  for (const getNames of [
    (target: ColumnTarget) => [target.label],
    (target: ColumnTarget) => target.aliases,
  ]) {
    const targetsByName = new Map(
      [...freeTargets]
        .reverse()
        .flatMap(target => getNames(target).map(name => [getMatchKey(name), target] as const)),
    );
    headers.forEach((header, columnIndex) => {
      const target = targetsByName.get(getMatchKey(header));
      if (target && !matches.has(columnIndex) && freeTargets.delete(target)) {
        matches.set(columnIndex, target);
      }
    });
  }
  return headers.map((_header, columnIndex) => matches.get(columnIndex) ?? null);
}
