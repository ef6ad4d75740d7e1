import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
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
    <Text style={[styles.text, variantStyles[variant], colorStyles[color], style]} {...textProps} />
  );
}

// Registered styles are resolved once; an inline style is resolved again on each render.
const variantStyles = StyleSheet.create(typography);
const colorStyles = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

// Yoga's default, stated so that a browser also wraps an unbroken word inside a row.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
