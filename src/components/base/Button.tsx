import { createContext, useContext } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../../config/theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { text: 'onPrimary', background: 'primary', border: 'primary' },
  secondary: { text: 'primary', background: 'surface', border: 'inputBorder' },
  success: { text: 'onPrimary', background: 'success', border: 'success' },
  danger: { text: 'onPrimary', background: 'danger', border: 'danger' },
  dangerOutline: { text: 'danger', background: 'surface', border: 'dangerBorder' },
  link: { text: 'primary', background: 'transparent', border: 'transparent' },
} as const satisfies Record<string, Record<'text' | 'background' | 'border', ColorName>>;

/** True inside a row whose buttons share its width. */
export const ButtonStretchContext = createContext(false);

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shown after the label when above zero. */
  count?: number;
  isLoading?: boolean;
  /** A loading button ignores presses, unless a repeat is harmless and must not be lost. */
  isPressableWhileLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  count = 0,
  isLoading = false,
  isPressableWhileLoading = false,
  disabled,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): React.JSX.Element {
  const { text, background, border } = VARIANTS[variant];
  const isStretched = useContext(ButtonStretchContext);
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading && !isPressableWhileLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        variant === 'link' && styles.link,
        isStretched && styles.stretched,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size={20} color={colors[text]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={20} color={colors[text]} />}
      <AppText
        variant="button"
        color={text}
        maxFontSizeMultiplier={isStretched ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
      {count > 0 && <CountBadge count={count} tone="warning" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 72,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  link: { minWidth: sizes.minTouchTarget, paddingHorizontal: spacing.xs },
  stretched: { flexGrow: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
