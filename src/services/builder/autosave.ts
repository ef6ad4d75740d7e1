import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/ApiClient';
import { hasErrorCode, isConnectionError } from '../api/ApiError';
import type { Schemas } from '../api/apiTypes';
import type { BuilderStore, TemplateDraft } from './builderStore';

const SAVE_DELAY_MS = 700;
const RETRY_DELAY_MS = 5000;
export const UNTITLED_TEMPLATE_NAME = 'Untitled form';

type Template = Schemas['Template'];

export interface SaveConflict {
  revision: number;
  updatedByName: string;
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
}

export function toDraft({ name, description, definition }: Template): TemplateDraft {
  return { name, description, definition };
}

export function toTemplateBody(draft: TemplateDraft): Schemas['NewTemplate'] {
  return { ...draft, name: draft.name.trim() || UNTITLED_TEMPLATE_NAME };
}

export function createAutosave(
  api: Pick<ApiClient, 'get' | 'put'>,
  builder: BuilderStore,
  initialRecord: Template,
): Autosave {
  const path = { id: initialRecord.id };
  const store = createStore<SaveState>(() => ({
    record: initialRecord,
    hasUnsavedChanges: false,
    error: null,
    conflict: null,
  }));
  let savedDraft = builder.getState().draft;
  /** A draft whose request got no response. It is repeated first, to learn its revision. */
  let unconfirmedDraft: TemplateDraft | null = null;
  let runningSave: Promise<boolean> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;

  const hasUnsavedChanges = (): boolean =>
    unconfirmedDraft !== null || builder.getState().draft !== savedDraft;

  function scheduleSave(delayMs: number): void {
    clearTimeout(timer);
    timer = isStarted ? setTimeout(saveNow, delayMs) : undefined;
  }

  function confirmSave(record: Template, draft: TemplateDraft): void {
    savedDraft = draft;
    unconfirmedDraft = null;
    store.setState({ record, hasUnsavedChanges: hasUnsavedChanges(), error: null, conflict: null });
  }

  function recordFailure(error: unknown, draft: TemplateDraft): void {
    unconfirmedDraft = isConnectionError(error) ? draft : null;
    if (hasErrorCode(error, 'revisionConflict')) {
      store.setState({ error: null, conflict: error.details as SaveConflict });
    } else {
      store.setState({ error });
    }
    if (unconfirmedDraft) {
      scheduleSave(RETRY_DELAY_MS);
    }
  }

  async function sendChanges(): Promise<boolean> {
    while (hasUnsavedChanges() && !store.getState().conflict) {
      const draft = unconfirmedDraft ?? builder.getState().draft;
      const body = { ...toTemplateBody(draft), revision: store.getState().record.revision };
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
      const unsubscribe = builder.subscribe((state, previousState) => {
        if (state.draft !== previousState.draft) {
          store.setState({ hasUnsavedChanges: hasUnsavedChanges() });
          scheduleSave(SAVE_DELAY_MS);
        }
      });
      return () => {
        isStarted = false;
        clearTimeout(timer);
        unsubscribe();
      };
    },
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
