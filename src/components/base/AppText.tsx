import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../../config/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): React.JSX.Element {
  return (
    <Text
      style={[styles.text, typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

// Yoga's default, stated so that a browser also wraps an unbroken word inside a row.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
