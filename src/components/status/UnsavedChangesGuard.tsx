import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../base';

/** Asks before the screen closes while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): React.ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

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
