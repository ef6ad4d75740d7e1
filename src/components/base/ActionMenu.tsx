import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { OptionRow } from './OptionRow';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** Falsy entries are skipped, for conditional actions. */
  actions: (MenuAction | false | null | undefined)[];
}

/** A list of actions in a dialog. Keep it mounted and toggle `isVisible`. */
export function ActionSheet({ actions, ...dialogProps }: ActionSheetProps): React.JSX.Element {
  const selectedAction = useRef<MenuAction | null>(null);

  function runSelectedAction(): void {
    const action = selectedAction.current;
    selectedAction.current = null;
    action?.onPress();
  }

  function selectAction(action: MenuAction): void {
    selectedAction.current = action;
    dialogProps.onClose();
    // iOS cannot present another dialog or a picker until this one has been dismissed.
    if (Platform.OS !== 'ios') {
      runSelectedAction();
    }
  }

  return (
    <Dialog {...dialogProps} maxWidth={400} onDismiss={runSelectedAction}>
      <View>
        {actions.map(
          action =>
            action && (
              <OptionRow key={action.label} {...action} onPress={() => selectAction(action)} />
            ),
        )}
      </View>
    </Dialog>
  );
}

/** A "more" button that opens an ActionSheet. `title` names the subject of the actions. */
export function ActionMenu(props: Pick<ActionSheetProps, 'title' | 'actions'>): React.JSX.Element {
  // A list has a menu on each card, and even a closed dialog is costly to mount.
  const [sheetState, setSheetState] = useState<'unused' | 'open' | 'closed'>('unused');
  return (
    <>
      <IconButton
        icon="more-vert"
        label={`More actions for ${props.title}`}
        color="muted"
        onPress={() => setSheetState('open')}
      />
      {sheetState !== 'unused' && (
        <ActionSheet
          {...props}
          isVisible={sheetState === 'open'}
          onClose={() => setSheetState('closed')}
        />
      )}
    </>
  );
}
