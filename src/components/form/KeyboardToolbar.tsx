import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { useIsKeyboardVisible } from '../../hooks/editor/useIsKeyboardVisible';
import { Button, IconButton } from '../base';
import { moveFocus } from '../fields/useTextEntry';
import { useFormViewContext, useViewSelector } from './FormViewContext';

/** Sits on the keyboard, because number pads and multi-line boxes have no Next key. */
export function KeyboardToolbar(): React.ReactNode {
  const context = useFormViewContext();
  const focusedKey = useViewSelector(state => state.focusedKey);
  const isKeyboardVisible = useIsKeyboardVisible();
  if (!isKeyboardVisible || focusedKey === null) {
    return null;
  }
  return (
    <View role="toolbar" style={styles.toolbar}>
      <IconButton icon="keyboard-hide" label="Hide keyboard" onPress={Keyboard.dismiss} />
      <View style={styles.spacer} />
      <Button
        label="Previous"
        aria-label="Previous field"
        variant="link"
        onPress={() => moveFocus(context, focusedKey, -1)}
      />
      <Button
        label="Next"
        aria-label="Next field"
        variant="link"
        icon="arrow-downward"
        onPress={() => moveFocus(context, focusedKey, 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  spacer: { flex: 1 },
});
