import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { showToast } from '../../components/base';
import { isConnectionError } from '../../services/api/ApiError';
import {
  createAutosave,
  toDraft,
  type Autosave,
  type SaveState,
  type WorkingCopy,
} from '../../services/builder/autosave';
import { createBuilderStore, type BuilderStore } from '../../services/builder/builderStore';
import { writeUnsavedEdits } from '../../services/resources/unsavedEdits';
import { useWorkspace } from '../useWorkspace';
import { TEMPLATE_LIST_KEY } from './useTemplateQueries';

export interface BuilderSession {
  store: BuilderStore;
  autosave: Autosave;
  saveState: SaveState;
  /** Resolves with whether the edits are on the server or, without a connection, on the device. */
  saveBeforeLeaving: () => Promise<boolean>;
}

/** Holds the edits of one template and saves them for as long as the component is mounted. */
export function useBuilderSession(workingCopy: WorkingCopy): BuilderSession {
  const { api, resources, saveNow: flushWrites } = useWorkspace();
  const queryClient = useQueryClient();
  const [{ store, autosave }] = useState(() => {
    const { record } = workingCopy;
    const builderStore = createBuilderStore(toDraft(record));
    return {
      store: builderStore,
      autosave: createAutosave(api, builderStore, workingCopy, edits =>
        writeUnsavedEdits(resources, 'template', record.id, edits),
      ),
    };
  });
  useEffect(() => autosave.startSaving(), [autosave]);
  useEffect(
    () => () => void queryClient.invalidateQueries({ queryKey: TEMPLATE_LIST_KEY }),
    [queryClient],
  );

  async function saveBeforeLeaving(): Promise<boolean> {
    if (await autosave.saveNow()) {
      return true;
    }
    const isStored = isConnectionError(autosave.store.getState().error) && (await flushWrites());
    if (isStored) {
      showToast(
        'info',
        'Your changes are kept on this device',
        'Open the template again when you are online.',
      );
    }
    return isStored;
  }

  return { store, autosave, saveState: useStore(autosave.store), saveBeforeLeaving };
}
