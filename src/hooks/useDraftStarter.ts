import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { showToast } from '../components/base';
import { describeError } from '../utils/describeError';

interface DraftStarterOptions {
  /** Resolves with the id of the new draft. */
  createDraft: (sourceId: string) => Promise<string>;
  /** Navigates away from the current screen. */
  openDraft: (formId: string) => void;
  errorTitle: string;
}

export interface DraftStarter {
  startDraft: (sourceId: string) => void;
  isStarting: boolean;
}

/**
 * Creates at most one draft per focus of the screen. A local draft exists within milliseconds, so
 * the second tap of a double tap can arrive after the mutation and before the next screen.
 */
export function useDraftStarter({
  createDraft,
  openDraft,
  errorTitle,
}: DraftStarterOptions): DraftStarter {
  const hasStarted = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasStarted.current = false;
    }, []),
  );
  const mutation = useMutation({
    mutationFn: (sourceId: string) => createDraft(sourceId),
    onSuccess: formId => openDraft(formId),
    onError(error) {
      hasStarted.current = false;
      showToast('danger', errorTitle, describeError(error));
    },
  });

  return {
    isStarting: mutation.isPending,
    startDraft(sourceId) {
      if (!hasStarted.current) {
        hasStarted.current = true;
        mutation.mutate(sourceId);
      }
    },
  };
}
