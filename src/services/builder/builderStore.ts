import {
  areValuesEqual,
  compileDraftTemplate,
  validateTemplate,
  type CompiledTemplate,
  type TemplateDefinition,
  type TemplateIssue,
} from '@triplicate/form-engine';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Selection } from '../../utils/templateEdits/selection';

const MAX_UNDO_COUNT = 200;

export interface TemplateDraft {
  name: string;
  description: string;
  definition: TemplateDefinition;
}

interface Snapshot {
  draft: TemplateDraft;
  selection: Selection | null;
}

export interface EditOptions {
  /** Consecutive edits with the same key, such as keystrokes, are undone together. */
  mergeKey?: string;
  selection?: Selection | null;
}

export interface BuilderState extends Snapshot {
  template: CompiledTemplate;
  issues: TemplateIssue[];
  /** The definition as it was loaded. Its ids never change, since other records may hold them. */
  savedDefinition: TemplateDefinition;
  /** Changes when another item is selected, but not when the selected one is renamed. */
  selectionKey: number;
  past: Snapshot[];
  future: Snapshot[];
  lastMergeKey: string | null;
  selectItem(selection: Selection | null): void;
  editDraft(changes: Partial<TemplateDraft>, options?: EditOptions): void;
  editDefinition(
    edit: (definition: TemplateDefinition) => TemplateDefinition,
    options?: EditOptions,
  ): void;
  /** Shows another administrator's version. Undo brings the replaced draft back. */
  loadDraft(draft: TemplateDraft): void;
  undoEdit(): void;
  redoEdit(): void;
}

export type BuilderStore = StoreApi<BuilderState>;

function analyzeDraft(draft: TemplateDraft): Pick<BuilderState, 'draft' | 'template' | 'issues'> {
  const { definition } = draft;
  return {
    draft,
    template: compileDraftTemplate(definition),
    issues: validateTemplate(definition),
  };
}

export function createBuilderStore(initialDraft: TemplateDraft): BuilderStore {
  return createStore<BuilderState>((set, get) => {
    const takeSnapshot = (): Snapshot => ({ draft: get().draft, selection: get().selection });

    function restoreSnapshot(snapshot: Snapshot, past: Snapshot[], future: Snapshot[]): void {
      set({ ...analyzeDraft(snapshot.draft), past, future, lastMergeKey: null });
      get().selectItem(snapshot.selection);
    }

    return {
      ...analyzeDraft(initialDraft),
      savedDefinition: initialDraft.definition,
      selection: null,
      selectionKey: 0,
      past: [],
      future: [],
      lastMergeKey: null,

      selectItem(selection) {
        if (!areValuesEqual(selection, get().selection)) {
          set({ selection, selectionKey: get().selectionKey + 1, lastMergeKey: null });
        }
      },
      editDraft(changes, { mergeKey, selection = get().selection } = {}) {
        const state = get();
        const draft = { ...state.draft, ...changes };
        if (areValuesEqual(draft, state.draft)) {
          return;
        }
        const isMerged = mergeKey !== undefined && mergeKey === state.lastMergeKey;
        const isNewItem = mergeKey === undefined && selection !== state.selection;
        set({
          ...analyzeDraft(draft),
          selection,
          selectionKey: state.selectionKey + (isNewItem ? 1 : 0),
          past: isMerged ? state.past : [...state.past, takeSnapshot()].slice(-MAX_UNDO_COUNT),
          future: [],
          lastMergeKey: mergeKey ?? null,
        });
      },
      editDefinition(edit, options) {
        get().editDraft({ definition: edit(get().draft.definition) }, options);
      },
      loadDraft(draft) {
        set({ savedDefinition: draft.definition });
        get().editDraft(draft, { selection: null });
      },
      undoEdit() {
        const { past, future } = get();
        const snapshot = past[past.length - 1];
        if (snapshot) {
          restoreSnapshot(snapshot, past.slice(0, -1), [takeSnapshot(), ...future]);
        }
      },
      redoEdit() {
        const { past, future } = get();
        const [snapshot, ...laterSnapshots] = future;
        if (snapshot) {
          restoreSnapshot(snapshot, [...past, takeSnapshot()], laterSnapshots);
        }
      },
    };
  });
}
