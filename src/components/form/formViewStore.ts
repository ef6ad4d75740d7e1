import { createStore, type StoreApi } from 'zustand/vanilla';

/** A field, or one cell of a table field. */
export interface InputAddress {
  fieldId: string;
  rowId?: string;
  columnId?: string;
}

/** The dialogs are owned by the view, because virtualisation can unmount the field. */
export type FormDialog =
  | { kind: 'options'; address: InputAddress }
  | { kind: 'photo'; fieldId: string; photoId: string; isAnnotating: boolean }
  | { kind: 'signature' | 'clearSignature' | 'locked'; fieldId: string }
  | { kind: 'removeRow'; fieldId: string; rowId: string };

/** What the view shows besides the form's values. Keys come from `getInputKey`. */
export interface FormViewState {
  /** True after an attempt to submit; every missing answer is then marked. */
  hasCheckedAnswers: boolean;
  /** Inputs that have lost the focus; a missing answer is marked on these at once. */
  visitedKeys: ReadonlySet<string>;
  focusedKey: string | null;
  /** The input whose text is being typed; its error is withheld until it loses the focus. */
  typingKey: string | null;
  /** An input that takes the focus as soon as it is mounted. */
  requestedAddress: InputAddress | null;
  /** The input that the alert last jumped to. */
  lastProblemKey: string | null;
  /** The table row whose card is open in the stacked layout. */
  expandedRowId: string | null;
  /** The `getStructureKeys` that the list last rendered; null before its first render. */
  listedKeys: string[] | null;
  activeSectionId: string | null;
  dialog: FormDialog | null;
}

export type FormViewStore = StoreApi<FormViewState>;

export function createFormViewStore(): FormViewStore {
  return createStore<FormViewState>(() => ({
    hasCheckedAnswers: false,
    visitedKeys: new Set(),
    focusedKey: null,
    typingKey: null,
    requestedAddress: null,
    lastProblemKey: null,
    expandedRowId: null,
    listedKeys: null,
    activeSectionId: null,
    dialog: null,
  }));
}

export function getInputKey({ fieldId, rowId, columnId }: InputAddress): string {
  return rowId === undefined ? fieldId : `${fieldId}/${rowId}/${columnId}`;
}

export function isCellKey(key: string): boolean {
  return key.includes('/');
}

export function requestFocus(store: FormViewStore, address: InputAddress): void {
  store.setState(state => ({
    requestedAddress: address,
    expandedRowId: address.rowId ?? state.expandedRowId,
  }));
}

/** The next input's focus event can arrive before this one's blur event. */
export function recordBlur(store: FormViewStore, key: string): void {
  store.setState(state => ({
    visitedKeys: new Set(state.visitedKeys).add(key),
    focusedKey: state.focusedKey === key ? null : state.focusedKey,
    typingKey: state.typingKey === key ? null : state.typingKey,
  }));
}
