import {
  type Field,
  type FormState,
  getFieldState,
  getLayoutRows,
  isSectionVisible,
  type LayoutRow,
  type PageBackground,
  type Section,
} from '@triplicate/form-engine';
import { isFilledOnPage } from '../pages/pageGeometry';
import type { InputAddress } from './formViewStore';

/** One entry of the virtualised list. A table contributes one per row. */
export type FormItem = { key: string; section: Section } & (
  | { kind: 'sectionHeader'; sectionNumber: number }
  | { kind: 'page'; page: PageBackground }
  | { kind: 'gridRow'; row: LayoutRow }
  | { kind: 'field'; fieldId: string }
  | { kind: 'tableHeader' | 'tableFooter'; fieldId: string; hasCards: boolean }
  | { kind: 'tableRow'; fieldId: string; hasCards: boolean; rowId: string; rowNumber: number }
);

export interface FormLayout {
  /** Boxes are stacked in reading order instead of laid out on the grid. */
  isStacked: boolean;
  /** A table with more columns shows its rows as cards. */
  maxColumnCount: number;
  /** A section that has an imported page shows it, with the fields on it. */
  showsPages: boolean;
}

/** Changes only when the list of items does: the visible sections and the rows of their tables. */
export function getStructureKeys(formState: FormState): string[] {
  return listVisibleSections(formState).flatMap(section => [
    section.id,
    ...section.fields
      .filter(field => field.type === 'table')
      .flatMap(field => getFieldState(formState, field.id).rows.map(row => row.id)),
  ]);
}

export function listVisibleSections(formState: FormState): Section[] {
  return formState.template.definition.sections.filter(({ id }) => isSectionVisible(formState, id));
}

function listTableItems(
  formState: FormState,
  section: Section,
  { id: fieldId, columns = [] }: Field,
  layout: FormLayout,
): FormItem[] {
  const hasCards = layout.isStacked || columns.length > layout.maxColumnCount;
  const shared = { section, fieldId, hasCards };
  return [
    { ...shared, kind: 'tableHeader', key: `header:${fieldId}` },
    ...getFieldState(formState, fieldId).rows.map(({ id: rowId }, rowIndex): FormItem => ({
      ...shared,
      kind: 'tableRow',
      key: `row:${fieldId}:${rowId}`,
      rowId,
      rowNumber: rowIndex + 1,
    })),
    { ...shared, kind: 'tableFooter', key: `footer:${fieldId}` },
  ];
}

/** A table always takes the full width, below the other fields of its row. */
function listRowItems(
  formState: FormState,
  section: Section,
  { fields: rowFields }: LayoutRow,
  layout: FormLayout,
): FormItem[] {
  const fields = rowFields.filter(field => field.type !== 'table');
  const fieldItems: FormItem[] = layout.isStacked
    ? fields.map(({ id }) => ({ kind: 'field', key: `field:${id}`, section, fieldId: id }))
    : getLayoutRows({ fields }).map(row => ({
        kind: 'gridRow',
        key: `grid:${row.fields[0].id}`,
        section,
        row,
      }));
  const tableItems = rowFields
    .filter(field => field.type === 'table')
    .flatMap(table => listTableItems(formState, section, table, layout));
  return [...fieldItems, ...tableItems];
}

function listSectionItems(formState: FormState, section: Section, layout: FormLayout): FormItem[] {
  const page = layout.showsPages ? section.page : null;
  const fields = page ? section.fields.filter(field => !isFilledOnPage(field)) : section.fields;
  const rowItems = getLayoutRows({ fields }).flatMap(row =>
    listRowItems(formState, section, row, layout),
  );
  return page
    ? [{ kind: 'page', key: `page:${section.id}`, section, page }, ...rowItems]
    : rowItems;
}

export function listFormItems(formState: FormState, layout: FormLayout): FormItem[] {
  return listVisibleSections(formState).flatMap((section, index): FormItem[] => [
    { kind: 'sectionHeader', key: `section:${section.id}`, section, sectionNumber: index + 1 },
    ...listSectionItems(formState, section, layout),
  ]);
}

export function containsInput(item: FormItem, { fieldId, rowId }: InputAddress): boolean {
  switch (item.kind) {
    case 'page':
      return item.section.fields.some(field => field.id === fieldId && isFilledOnPage(field));
    case 'gridRow':
      return item.row.fields.some(field => field.id === fieldId);
    case 'field':
    case 'tableFooter':
      return item.fieldId === fieldId && rowId === undefined;
    case 'tableRow':
      return item.fieldId === fieldId && item.rowId === rowId;
    default:
      return false;
  }
}
