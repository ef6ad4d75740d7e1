import {
  type FieldState,
  getFieldState,
  getFieldsWithNewState,
  isSectionVisible,
  type Section,
} from '@triplicate/form-engine';
import type { StoreApi } from 'zustand/vanilla';
import type { EditSession, EditSessionState } from '../../services/editing/EditSession';
import type { InputAddress } from './formViewStore';

/**
 * The part of a form that a subscriber reads. Every scope includes the structure: which sections
 * are visible, which rows each table has, and which fields are editable. `form` is all of it.
 */
export type Scope =
  'form' | 'structure' | `section:${string}` | `field:${string}` | `row:${string}`;

export type ScopedStore = Pick<
  StoreApi<EditSessionState>,
  'getState' | 'getInitialState' | 'subscribe'
>;

type Listener = Parameters<ScopedStore['subscribe']>[0];

export function getSectionScope(sectionId: string): Scope {
  return `section:${sectionId}`;
}

/** The scope of a field, or of the table row that holds a cell. */
export function getInputScope({ fieldId, rowId }: InputAddress): Scope {
  return rowId === undefined ? `field:${fieldId}` : `row:${fieldId}/${rowId}`;
}

function hasSameStructure(before: FieldState, after: FieldState): boolean {
  return (
    before.isVisible === after.isVisible &&
    before.rows.length === after.rows.length &&
    before.rows.every((row, rowIndex) => row.id === after.rows[rowIndex].id)
  );
}

/**
 * Views of a session's store that notify their subscribers only of changes in one scope, so that
 * the cost of a keystroke does not grow with the number of mounted inputs. They always read the
 * current state. `ChangeNotifier` records the changes and chooses when to notify.
 */
export class ScopedStores {
  private readonly stores = new Map<Scope, ScopedStore>();
  private readonly listeners = new Map<Scope, Set<Listener>>();
  private readonly changedScopes = new Set<Scope>();
  private notifiedState: EditSessionState;
  private readonly sectionIdsByFieldId: Map<string, string>;
  /** No field's state shows whether these are visible. */
  private readonly emptySections: Section[];

  constructor(private readonly session: EditSession) {
    const { sections } = session.template.definition;
    this.sectionIdsByFieldId = new Map(
      sections.flatMap(section => section.fields.map(field => [field.id, section.id] as const)),
    );
    this.emptySections = sections.filter(section => section.fields.length === 0);
    this.notifiedState = session.store.getState();
  }

  recordChange(previous: EditSessionState, next: EditSessionState): void {
    for (const scope of this.findChangedScopes(previous, next) ?? this.listeners.keys()) {
      this.changedScopes.add(scope);
    }
  }

  notifySubscribers(): void {
    const previous = this.notifiedState;
    this.notifiedState = this.session.store.getState();
    for (const scope of this.changedScopes) {
      this.changedScopes.delete(scope);
      this.listeners.get(scope)?.forEach(listener => listener(this.notifiedState, previous));
    }
  }

  getStore(scope: Scope): ScopedStore {
    const store = this.stores.get(scope) ?? this.createStore(scope);
    this.stores.set(scope, store);
    return store;
  }

  private createStore(scope: Scope): ScopedStore {
    const { getState, getInitialState } = this.session.store;
    const listeners = new Set<Listener>();
    this.listeners.set(scope, listeners);
    function subscribe(listener: Listener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }
    return { getState, getInitialState, subscribe };
  }

  /** Returns null if the structure changed, which affects every scope. */
  private findChangedScopes(previous: EditSessionState, next: EditSessionState): Set<Scope> | null {
    const { formState: before } = previous;
    const { formState: after } = next;
    const isEmptySectionToggled = this.emptySections.some(
      ({ id }) => isSectionVisible(before, id) !== isSectionVisible(after, id),
    );
    if (previous.isReadOnly !== next.isReadOnly || isEmptySectionToggled) {
      return null;
    }
    const scopes = new Set<Scope>(['form']);
    for (const { id: fieldId, type } of getFieldsWithNewState(before, after)) {
      const oldState = getFieldState(before, fieldId);
      const newState = getFieldState(after, fieldId);
      // A signature can lock any field.
      if (type === 'signature' || !hasSameStructure(oldState, newState)) {
        return null;
      }
      scopes.add(getInputScope({ fieldId }));
      scopes.add(getSectionScope(this.sectionIdsByFieldId.get(fieldId) as string));
      newState.rows.forEach((row, rowIndex) => {
        if (row !== oldState.rows[rowIndex]) {
          scopes.add(getInputScope({ fieldId, rowId: row.id }));
        }
      });
    }
    return scopes;
  }
}
