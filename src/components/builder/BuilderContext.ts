import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { BuilderState, BuilderStore } from '../../services/builder/builderStore';
import type { DragController } from './drag/DragController';

export interface BuilderContextValue {
  store: BuilderStore;
  dragController: DragController;
}

export const BuilderContext = createContext<BuilderContextValue | null>(null);

export function useBuilderContext(): BuilderContextValue {
  const context = useContext(BuilderContext);
  if (!context) {
    throw new Error('useBuilderContext was called outside BuilderContext');
  }
  return context;
}

export function useBuilder<Selected>(select: (state: BuilderState) => Selected): Selected {
  return useStore(useBuilderContext().store, select);
}
