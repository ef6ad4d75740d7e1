import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { FieldFrame, inputBoxStyles, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PickerBoxProps extends FieldFrameProps {
  valueText: string | null;
  placeholder: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** An input box that shows a value and opens a picker. */
export function PickerBox({
  valueText,
  placeholder,
  icon = 'expand-more',
  disabled,
  onPress,
  ...frameProps
}: PickerBoxProps): React.JSX.Element {
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${valueText ?? placeholder}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[inputBoxStyles.box, Boolean(frameProps.error) && inputBoxStyles.invalid]}
      >
        <AppText
          variant="value"
          color={valueText === null ? 'muted' : 'text'}
          numberOfLines={2}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </AppText>
        <Icon name={icon} color={colors.muted} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1, marginVertical: spacing.sm },
});
