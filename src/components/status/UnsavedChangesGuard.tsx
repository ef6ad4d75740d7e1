import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useCloseConfirmation } from '../../hooks/useCloseConfirmation';
import { DiscardDialog } from './DiscardDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Called before the screen closes, once the user has confirmed. */
  onDiscard?: () => void;
}

/** Asks before the screen or the browser's tab closes while `hasChanges` is true. */
export function UnsavedChangesGuard({
  hasChanges,
  onDiscard,
}: UnsavedChangesGuardProps): React.ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  useCloseConfirmation(hasChanges);

  return (
    blockedAction && (
      <DiscardDialog
        onClose={() => setBlockedAction(null)}
        onDiscard={() => {
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
