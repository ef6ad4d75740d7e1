import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import {
  AppText,
  Button,
  ConfirmDialog,
  FieldFrame,
  IconButton,
  PillGroup,
  type IconName,
  type Option,
} from '../../base';

const MAX_LISTED_USAGE_COUNT = 8;

export function ControlRow({ children }: React.PropsWithChildren): React.JSX.Element {
  return <View style={controlStyles.row}>{children}</View>;
}

interface ChoiceFieldProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value>;
  onChange: (value: Value) => void;
}

/** A labelled row of one-tap choices. */
export function ChoiceField<Value>(props: ChoiceFieldProps<Value>): React.JSX.Element {
  return (
    <FieldFrame label={props.label}>
      <PillGroup shape="box" {...props} />
    </FieldFrame>
  );
}

interface DeleteButtonProps {
  name: string;
  icon?: IconName;
  /** Describes what depends on the item. If there is anything, the button asks first. */
  getUsages: () => string[];
  onDelete: () => void;
}

export function DeleteButton({
  name,
  icon = 'delete-outline',
  getUsages,
  onDelete,
}: DeleteButtonProps): React.JSX.Element {
  const [usages, setUsages] = useState<string[]>([]);
  const unlistedCount = usages.length - MAX_LISTED_USAGE_COUNT;

  function requestDelete(): void {
    const foundUsages = getUsages();
    setUsages(foundUsages);
    if (foundUsages.length === 0) {
      onDelete();
    }
  }

  return (
    <>
      <IconButton icon={icon} label={`Delete ${name}`} color="muted" onPress={requestDelete} />
      {usages.length > 0 && (
        <ConfirmDialog
          title={`Delete “${name}”?`}
          message="It is in use. Check these afterwards:"
          confirmLabel="Delete"
          isDestructive
          onClose={() => setUsages([])}
          onConfirm={() => {
            setUsages([]);
            onDelete();
          }}
        >
          <View style={controlStyles.list}>
            {usages.slice(0, MAX_LISTED_USAGE_COUNT).map(usage => (
              <AppText key={usage}>• {usage}</AppText>
            ))}
            {unlistedCount > 0 && <AppText color="muted">and {unlistedCount} more</AppText>}
          </View>
        </ConfirmDialog>
      )}
    </>
  );
}

interface ItemActionsProps extends Omit<DeleteButtonProps, 'icon'> {
  onDuplicate: () => void;
}

/** The Duplicate and Delete buttons of an inspector's header. */
export function ItemActions({ onDuplicate, ...deleteProps }: ItemActionsProps): React.JSX.Element {
  return (
    <>
      <IconButton
        icon="content-copy"
        label={`Duplicate ${deleteProps.name}`}
        color="muted"
        onPress={onDuplicate}
      />
      <DeleteButton {...deleteProps} />
    </>
  );
}

interface MoveButtonsProps {
  labels: [backward: string, forward: string];
  index: number;
  itemCount: number;
  onMove: (newIndex: number) => void;
}

/** Moves the item at `index` by one position in its list. */
export function MoveButtons({
  labels,
  index,
  itemCount,
  onMove,
}: MoveButtonsProps): React.JSX.Element {
  return (
    <ControlRow>
      {[index - 1, index + 1].map((newIndex, buttonIndex) => (
        <Button
          key={labels[buttonIndex]}
          variant="secondary"
          label={labels[buttonIndex]}
          disabled={newIndex < 0 || newIndex >= itemCount}
          onPress={() => onMove(newIndex)}
          style={controlStyles.fill}
        />
      ))}
    </ControlRow>
  );
}

export const controlStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  fill: { flex: 1 },
  list: { gap: spacing.sm },
});
