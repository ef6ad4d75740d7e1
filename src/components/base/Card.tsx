import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** Makes the whole card a button, which must not contain other controls. */
  onPress?: () => void;
  isSelected?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  title,
  onPress,
  isSelected = false,
  'aria-label': ariaLabel,
  style,
  children,
}: React.PropsWithChildren<CardProps>): React.JSX.Element {
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  const content = (
    <>
      {title !== undefined && (
        <AppText variant="cardTitle" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable aria-label={ariaLabel} onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { boxShadow: `0px 0px 0px 2px ${colors.primary}` },
});
