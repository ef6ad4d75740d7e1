import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Schemas } from '../../services/api/apiTypes';
import {
  createAutosave,
  toDraft,
  type Autosave,
  type SaveState,
} from '../../services/builder/autosave';
import { createBuilderStore, type BuilderStore } from '../../services/builder/builderStore';
import { useApi } from '../useWorkspace';
import { TEMPLATE_LIST_KEY } from './useTemplateQueries';

export interface BuilderSession {
  store: BuilderStore;
  autosave: Autosave;
  saveState: SaveState;
}

/** Holds the edits of one template and saves them for as long as the component is mounted. */
export function useBuilderSession(record: Schemas['Template']): BuilderSession {
  const api = useApi();
  const queryClient = useQueryClient();
  const [{ store, autosave }] = useState(() => {
    const builderStore = createBuilderStore(toDraft(record));
    return { store: builderStore, autosave: createAutosave(api, builderStore, record) };
  });
  useEffect(() => autosave.startSaving(), [autosave]);
  useEffect(
    () => () => void queryClient.invalidateQueries({ queryKey: TEMPLATE_LIST_KEY }),
    [queryClient],
  );
  return { store, autosave, saveState: useStore(autosave.store) };
}
