import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/ApiClient';
import { hasErrorCode, isConnectionError } from '../api/ApiError';
import type { Schemas } from '../api/apiTypes';
import type { BuilderStore, TemplateDraft } from './builderStore';

const SAVE_DELAY_MS = 700;
const RETRY_DELAY_MS = 5000;
const UNTITLED_TEMPLATE_NAME = 'Untitled form';

type Template = Schemas['Template'];

export interface SaveConflict {
  revision: number;
  updatedByName: string;
}

/** What the builder opens with. The device stores it for as long as the server lacks `draft`. */
export interface WorkingCopy {
  /** The template as the server last returned it. */
  record: Template;
  /** Null if there are no edits since `record`. */
  draft: TemplateDraft | null;
  /** A draft whose request got no response. It is repeated first, to learn its revision. */
  unconfirmedDraft: TemplateDraft | null;
}

export interface SaveState {
  /** The template as the server last returned it. */
  record: Template;
  hasUnsavedChanges: boolean;
  error: unknown;
  /** Set when someone else has saved; nothing is sent until it is resolved. */
  conflict: SaveConflict | null;
}

export interface Autosave {
  store: StoreApi<SaveState>;
  /** Saves each edit after a short delay, until the returned function is called. */
  startSaving(): () => void;
  /** Resolves with whether the server holds the current draft. */
  saveNow(): Promise<boolean>;
  overwriteConflict(): Promise<boolean>;
  loadConflictingVersion(): Promise<void>;
  /** Removes the unsaved edits from the device. */
  discardEdits(): void;
}

export function toDraft({ name, description, definition }: Template): TemplateDraft {
  return { name, description, definition };
}

export function toTemplateBody(draft: TemplateDraft): Schemas['NewTemplate'] {
  return { ...draft, name: draft.name.trim() || UNTITLED_TEMPLATE_NAME };
}

/**
 * `builder` starts with the record of `workingCopy`, and its draft is applied as an edit.
 * `storeEdits` gets each state that the server lacks, and null once it is saved.
 */
export function createAutosave(
  api: Pick<ApiClient, 'get' | 'put'>,
  builder: BuilderStore,
  workingCopy: WorkingCopy,
  storeEdits: (workingCopy: WorkingCopy | null) => void,
): Autosave {
  const path = { id: workingCopy.record.id };
  let savedDraft = builder.getState().draft;
  let { unconfirmedDraft } = workingCopy;
  let runningSave: Promise<boolean> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;

  const hasUnsavedChanges = (): boolean =>
    unconfirmedDraft !== null || builder.getState().draft !== savedDraft;

  builder.getState().editDraft(workingCopy.draft ?? {});
  const store = createStore<SaveState>(() => ({
    record: workingCopy.record,
    hasUnsavedChanges: hasUnsavedChanges(),
    error: null,
    conflict: null,
  }));

  function updateState(changes: Partial<SaveState> = {}): void {
    store.setState({ ...changes, hasUnsavedChanges: hasUnsavedChanges() });
    const { record } = store.getState();
    const { draft } = builder.getState();
    storeEdits(hasUnsavedChanges() ? { record, draft, unconfirmedDraft } : null);
  }

  function scheduleSave(delayMs: number): void {
    clearTimeout(timer);
    timer = isStarted ? setTimeout(saveNow, delayMs) : undefined;
  }

  function confirmSave(record: Template, draft: TemplateDraft): void {
    savedDraft = draft;
    unconfirmedDraft = null;
    updateState({ record, error: null, conflict: null });
  }

  function recordFailure(error: unknown, draft: TemplateDraft): void {
    unconfirmedDraft = isConnectionError(error) ? draft : null;
    if (hasErrorCode(error, 'revisionConflict')) {
      updateState({ error: null, conflict: error.details as SaveConflict });
    } else {
      updateState({ error });
    }
    if (unconfirmedDraft) {
      scheduleSave(RETRY_DELAY_MS);
    }
  }

  async function sendChanges(): Promise<boolean> {
    while (hasUnsavedChanges() && !store.getState().conflict) {
      const draft = unconfirmedDraft ?? builder.getState().draft;
      const body = { ...toTemplateBody(draft), revision: store.getState().record.revision };
      // The process can end before the response arrives.
      unconfirmedDraft = draft;
      updateState();
      try {
        confirmSave(await api.put('/templates/{id}', { path, body }), draft);
      } catch (error) {
        recordFailure(error, draft);
        return false;
      }
    }
    return !hasUnsavedChanges();
  }

  function saveNow(): Promise<boolean> {
    clearTimeout(timer);
    runningSave ??= sendChanges().finally(() => {
      runningSave = null;
    });
    return runningSave;
  }

  return {
    store,
    saveNow,
    startSaving() {
      isStarted = true;
      if (hasUnsavedChanges()) {
        scheduleSave(0);
      } else {
        updateState();
      }
      const unsubscribe = builder.subscribe((state, previousState) => {
        if (state.draft !== previousState.draft) {
          updateState();
          scheduleSave(SAVE_DELAY_MS);
        }
      });
      return () => {
        isStarted = false;
        clearTimeout(timer);
        unsubscribe();
      };
    },
    discardEdits: () => storeEdits(null),
    overwriteConflict() {
      const { record, conflict } = store.getState();
      const revision = conflict?.revision ?? record.revision;
      // The server no longer holds `savedDraft`, so even an identical draft has to be sent.
      unconfirmedDraft = builder.getState().draft;
      store.setState({ record: { ...record, revision }, conflict: null });
      return saveNow();
    },
    async loadConflictingVersion() {
      const record = await api.get('/templates/{id}', { path });
      builder.getState().loadDraft(toDraft(record));
      confirmSave(record, builder.getState().draft);
    },
  };
}
