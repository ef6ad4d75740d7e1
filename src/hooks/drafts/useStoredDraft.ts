import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import {
  listUnsavedEdits,
  readUnsavedEdits,
  writeUnsavedEdits,
} from '../../services/resources/unsavedEdits';
import { useWorkspace } from '../useWorkspace';

/** The editors with a Save button. The template builder stores its edits through its autosave. */
const DRAFT_KINDS = ['workflow', 'outputFormat', 'deliveryTarget'] as const;

export interface DraftKey {
  kind: (typeof DRAFT_KINDS)[number];
  id: string;
}

/** An editor's unsaved values, as the device stores them. */
export interface StoredDraft<Values> {
  /** Names the draft to the user. */
  title: string;
  /** The server version that was edited, for conflict detection. Null for a new record. */
  baseVersion: string | number | null;
  values: Values;
}

/** Loaded once: the editor holds the draft from then on. */
export function useStoredDraft<Values>({
  kind,
  id,
}: DraftKey): UseQueryResult<StoredDraft<Values> | null> {
  const { resources } = useWorkspace();
  return useQuery({
    queryKey: ['storedDraft', kind, id],
    queryFn: () => readUnsavedEdits<StoredDraft<Values>>(resources, kind, id),
    staleTime: Infinity,
  });
}

/**
 * Writes `draft` to the device whenever it changes; null removes it. Unmounting removes nothing,
 * because a 401 also unmounts the editor. Returns a function that removes the draft.
 */
export function useDraftPersistence(
  { kind, id }: DraftKey,
  draft: StoredDraft<unknown> | null,
): () => void {
  const { resources } = useWorkspace();
  const previousId = useRef(id);
  // Serialising compares drafts by value, and copies the objects that react-hook-form mutates.
  const draftJson = JSON.stringify(draft);

  useEffect(() => {
    // The first save of a new record changes `id`.
    if (previousId.current !== id) {
      writeUnsavedEdits(resources, kind, previousId.current, null);
      previousId.current = id;
    }
    writeUnsavedEdits(resources, kind, id, JSON.parse(draftJson));
  }, [resources, kind, id, draftJson]);

  return () => writeUnsavedEdits(resources, kind, id, null);
}

export function useStoredDraftTitles(): string[] {
  const { resources } = useWorkspace();
  const { data: drafts = [] } = useQuery({
    queryKey: ['storedDrafts'],
    queryFn: () =>
      Promise.all(DRAFT_KINDS.map(kind => listUnsavedEdits<StoredDraft<unknown>>(resources, kind))),
  });
  return drafts.flat().map(({ title }) => title);
}
