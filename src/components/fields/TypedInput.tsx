import { useContext, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, typography } from '../../config/theme';
import { AppText } from '../base';
import { RevealContext } from '../form/FormViewContext';
import { InputFrame } from './InputFrame';
import type { InputStatus } from './useFormInput';
import { useTextEntry } from './useTextEntry';

const LINE_HEIGHT = 22;

/** A text or number input. A keystroke renders its `TextBox`, not the frame. */
export function TypedInput({ input }: { input: InputStatus }): React.JSX.Element {
  const textInputRef = useRef<TextInput>(null);
  return (
    <InputFrame input={input} textInputRef={textInputRef} showsMissing={input.isEmpty}>
      <TextBox input={input} ref={textInputRef} />
    </InputFrame>
  );
}

function TextBox({
  input,
  ref,
}: {
  input: InputStatus;
  ref: React.Ref<TextInput>;
}): React.JSX.Element {
  const entryProps = useTextEntry(input);
  const isRightAligned = input.isGridCell && input.definition.type === 'number';
  const textInput = (
    <TextInput
      ref={ref}
      placeholder={input.isMarkedMissing ? 'Required' : undefined}
      placeholderTextColor={colors.danger}
      style={[
        styles.input,
        entryProps.multiline ? styles.multiline : !input.isGridCell && styles.labelled,
        isRightAligned && styles.rightAligned,
      ]}
      {...entryProps}
    />
  );
  return entryProps.multiline ? (
    <GrowingBox text={entryProps.value ?? ''} isFocused={input.isFocused}>
      {textInput}
    </GrowingBox>
  ) : (
    textInput
  );
}

/** Takes its height from an invisible copy of `text`, and stays above the keyboard as it grows. */
function GrowingBox({
  text,
  isFocused,
  children,
}: React.PropsWithChildren<{ text: string; isFocused: boolean }>): React.JSX.Element {
  const boxRef = useRef<View>(null);
  const revealView = useContext(RevealContext);
  return (
    <View
      ref={boxRef}
      style={styles.growingBox}
      onLayout={() => isFocused && revealView(boxRef.current)}
    >
      <AppText aria-hidden variant="value" style={styles.sizer}>
        {`${text}\u200b`}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.value,
    minHeight: 24,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  labelled: { marginTop: 2 },
  rightAligned: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  multiline: { ...StyleSheet.absoluteFill, lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
  growingBox: { flexGrow: 1, minHeight: 2 * LINE_HEIGHT, marginTop: 2 },
  sizer: { lineHeight: LINE_HEIGHT, paddingBottom: 2, opacity: 0 },
});
