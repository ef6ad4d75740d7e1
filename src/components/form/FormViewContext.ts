import { createContext, useContext } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import type { ValueFormatter } from '../../hooks/editor/useValueFormatter';
import type { EditSession, EditSessionState } from '../../services/editing/EditSession';
import type { FormViewState, FormViewStore } from './formViewStore';
import type { Scope, ScopedStores } from './scopedStores';

/** Stable while the form is open. Components subscribe to the two stores for what changes. */
export interface FormViewContextValue {
  session: EditSession;
  scopedStores: ScopedStores;
  viewStore: FormViewStore;
  formatValue: ValueFormatter;
}

export const FormViewContext = createContext<FormViewContextValue | null>(null);

/** Scrolls the enclosing list or page until `view` is visible. */
export const RevealContext = createContext<(view: View | null) => void>(() => {});

/** The width of a row of the sheet, in points at the default text size. */
export const RowWidthContext = createContext(0);

export function useFormViewContext(): FormViewContextValue {
  const context = useContext(FormViewContext);
  if (!context) {
    throw new Error('useFormViewContext was called outside FormView');
  }
  return context;
}

/** Runs `select` on every keystroke. Whatever is mounted many times uses `useScopedSelector`. */
export function useSessionSelector<Selection>(
  select: (state: EditSessionState) => Selection,
): Selection {
  return useScopedSelector('form', select);
}

/** `select` must read nothing outside `scope`. */
export function useScopedSelector<Selection>(
  scope: Scope,
  select: (state: EditSessionState) => Selection,
): Selection {
  return useStore(useFormViewContext().scopedStores.getStore(scope), select);
}

export function useViewSelector<Selection>(select: (state: FormViewState) => Selection): Selection {
  return useStore(useFormViewContext().viewStore, select);
}
