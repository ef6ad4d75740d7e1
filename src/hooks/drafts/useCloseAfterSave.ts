import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '../../components/base';

/**
 * Returns the handler of a successful save. It closes the editor, unless the user made
 * newer edits while the request was in flight.
 */
export function useCloseAfterSave(
  toastTitle: string,
  hasChanges: boolean,
): (result: { hasNewerEdits: boolean }) => void {
  const { goBack } = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  // Closing waits for the render in which the guard no longer asks about changes.
  const canClose = isSaved && !hasChanges;
  useEffect(() => {
    if (canClose) {
      goBack();
    }
  }, [canClose, goBack]);

  return ({ hasNewerEdits }) => {
    const message = hasNewerEdits ? 'Save again to keep your latest changes.' : undefined;
    showToast('success', toastTitle, message);
    setIsSaved(!hasNewerEdits);
  };
}
