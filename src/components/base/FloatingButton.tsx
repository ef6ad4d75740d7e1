import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadows, spacing } from '../../config/theme';
import { Button, type ButtonProps } from './Button';

/** Bottom padding that lets a list scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** A screen's primary action on a phone. */
export function FloatingButton(props: Omit<ButtonProps, 'style'>): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return <Button {...props} style={[styles.button, { bottom: insets.bottom + spacing.lg }]} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
});
