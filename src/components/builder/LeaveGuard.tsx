import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../base';

interface LeaveGuardProps {
  hasUnsavedChanges: boolean;
  /** Resolves with whether everything is saved. */
  onSave: () => Promise<boolean>;
  onDiscard: () => void;
  /** If given, Back calls it instead of leaving, to close a view within the screen. */
  onInnerBack: (() => void) | null;
}

/** Saves before the screen closes, and asks only if that fails. */
export function LeaveGuard({
  hasUnsavedChanges,
  onSave,
  onDiscard,
  onInnerBack,
}: LeaveGuardProps): React.ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges || onInnerBack !== null, async ({ data: { action } }) => {
    if (onInnerBack && action.type === 'GO_BACK') {
      onInnerBack();
    } else if (await onSave()) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    blockedAction && (
      <ConfirmDialog
        title="Leave without saving?"
        message="Your latest changes could not be saved and will be lost."
        cancelLabel="Keep editing"
        confirmLabel="Leave"
        isDestructive
        onClose={() => setBlockedAction(null)}
        onConfirm={() => {
          onDiscard();
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
