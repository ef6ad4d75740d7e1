import { LIMITS } from '@triplicate/form-engine';
import { useState } from 'react';
import { Platform, StyleSheet, Text, TextInput, View, type TextInputProps } from 'react-native';
import { colors, spacing, tones } from '../../config/theme';
import { inputBoxStyles } from '../base';
import type { FormulaSegment } from './formulaText';

interface FormulaInputProps extends TextInputProps {
  segments: readonly FormulaSegment[];
  ref: React.Ref<TextInput>;
}

/** An input over an invisible copy of its text, which paints highlights and sets the height. */
export function FormulaInput({ segments, ...inputProps }: FormulaInputProps): React.JSX.Element {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = segments.some(segment => segment.kind === 'error');
  return (
    <View
      style={[
        inputBoxStyles.box,
        styles.box,
        hasError && inputBoxStyles.invalid,
        isFocused && inputBoxStyles.focused,
      ]}
    >
      <Text aria-hidden style={[styles.code, styles.highlights]}>
        {segments.map(({ text, kind }, index) => (
          <Text key={index} style={kind !== 'plain' && styles[kind]}>
            {text}
          </Text>
        ))}
      </Text>
      <TextInput
        multiline
        scrollEnabled={false}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        maxLength={LIMITS.expressionLength}
        placeholderTextColor={colors.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.code, StyleSheet.absoluteFill, styles.input]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 72, alignItems: 'flex-start', paddingHorizontal: 0 },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 14,
    lineHeight: 24,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  highlights: { flex: 1, color: colors.transparent },
  input: { color: colors.text, textAlignVertical: 'top', outlineStyle: 'solid', outlineWidth: 0 },
  name: { backgroundColor: tones.info.background, borderRadius: spacing.xs },
  error: { backgroundColor: colors.dangerBorder, borderRadius: spacing.xs },
});
