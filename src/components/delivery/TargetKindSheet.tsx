import { isTargetKind, TARGET_KINDS, type TargetKind } from '../../utils/workflow/targetKinds';
import { ActionSheet } from '../base';

interface TargetKindSheetProps {
  isVisible: boolean;
  onSelect: (kind: TargetKind) => void;
  onClose: () => void;
}

export function TargetKindSheet({
  onSelect,
  ...sheetProps
}: TargetKindSheetProps): React.JSX.Element {
  return (
    <ActionSheet
      {...sheetProps}
      title="Where should documents go?"
      actions={Object.keys(TARGET_KINDS)
        .filter(isTargetKind)
        .map(kind => ({ ...TARGET_KINDS[kind], onPress: () => onSelect(kind) }))}
    />
  );
}
