import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useCloseConfirmation } from '../../hooks/useCloseConfirmation';
import { ConfirmDialog } from '../base';

/** Asks before the screen or the browser's tab closes while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): React.ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  useCloseConfirmation(hasChanges);

  return (
    blockedAction && (
      <ConfirmDialog
        title="Discard your changes?"
        message="They have not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onClose={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
