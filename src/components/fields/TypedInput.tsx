import { useContext, useRef, useState } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
  type ViewProps,
} from 'react-native';
import { colors, typography } from '../../config/theme';
import { AppText } from '../base';
import { RevealContext, RowWidthContext } from '../form/FormViewContext';
import { estimateBoxWidth, VALUE_LINE_HEIGHT, VALUE_PADDING } from '../sheet/textMetrics';
import { InputFrame } from './InputFrame';
import type { InputStatus } from './useFormInput';
import { useTextEntry } from './useTextEntry';

const INPUT_HEIGHT = VALUE_LINE_HEIGHT + 2 * VALUE_PADDING;

/** Return still moves on: a phone follows `submitBehavior`, and a browser `blurOnSubmit`. */
const WRAPPING_PROPS: TextInputProps = { multiline: true, blurOnSubmit: true };

interface TypedInputProps {
  input: InputStatus;
  /** The part of the row's width that the box has. */
  widthFraction: number;
}

/** A text or number input. A keystroke renders its `TextBox`, not the frame. */
export function TypedInput({ input, widthFraction }: TypedInputProps): React.JSX.Element {
  const textInputRef = useRef<TextInput>(null);
  return (
    <InputFrame input={input} textInputRef={textInputRef} showsMissing={input.isEmpty}>
      <TextBox input={input} widthFraction={widthFraction} ref={textInputRef} />
    </InputFrame>
  );
}

/** Follows `value` except while `isHeld`. */
function useHeldValue(value: boolean, isHeld: boolean): boolean {
  const [heldValue, setHeldValue] = useState(value);
  if (heldValue !== value && !isHeld) {
    setHeldValue(value);
  }
  return heldValue;
}

function TextBox({
  input,
  widthFraction,
  ref,
}: TypedInputProps & { ref: React.Ref<TextInput> }): React.JSX.Element {
  const entryProps = useTextEntry(input);
  const text = entryProps.value ?? '';
  const boxWidth = useContext(RowWidthContext) * widthFraction;
  const isTooLong =
    input.definition.type === 'text' &&
    !entryProps.multiline &&
    estimateBoxWidth(text.length) > boxWidth;
  // Wrapping replaces the text box, which would close the keyboard of a focused one.
  const isWrapping = useHeldValue(isTooLong, input.isFocused);
  const isGrowing = isWrapping || entryProps.multiline;
  const isRightAligned = input.isGridCell && input.definition.type === 'number';
  const labelGap = !input.isGridCell && styles.labelled;
  const textInput = (
    <TextInput
      ref={ref}
      placeholder={input.isMarkedMissing ? 'Required' : undefined}
      placeholderTextColor={colors.danger}
      style={[
        styles.input,
        isGrowing ? styles.multiline : labelGap,
        isRightAligned && styles.rightAligned,
      ]}
      {...entryProps}
      {...(isWrapping && WRAPPING_PROPS)}
    />
  );
  if (isGrowing) {
    return (
      <GrowingBox
        text={text}
        isFocused={input.isFocused}
        style={[labelGap, !isWrapping && styles.paragraph]}
      >
        {textInput}
      </GrowingBox>
    );
  }
  // The box grows during typing, so that nothing moves under the press that ends it.
  return (
    <>
      {textInput}
      {isTooLong && <TextSizer text={text} style={styles.overlappingSizer} />}
    </>
  );
}

/** An invisible copy of `text`, which gives a box the height of its wrapped lines. */
function TextSizer({ text, style }: { text: string; style?: TextStyle }): React.JSX.Element {
  return (
    <AppText aria-hidden variant="value" style={[styles.sizer, style]}>
      {`${text}\u200b`}
    </AppText>
  );
}

interface GrowingBoxProps extends Pick<ViewProps, 'style' | 'children'> {
  text: string;
  isFocused: boolean;
}

/** Takes its height from `text`, and stays above the keyboard as it grows. */
function GrowingBox({ text, isFocused, style, children }: GrowingBoxProps): React.JSX.Element {
  const boxRef = useRef<View>(null);
  const revealView = useContext(RevealContext);
  return (
    <View ref={boxRef} style={style} onLayout={() => isFocused && revealView(boxRef.current)}>
      <TextSizer text={text} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.value,
    minHeight: INPUT_HEIGHT,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  labelled: { marginTop: 2 },
  rightAligned: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  multiline: {
    ...StyleSheet.absoluteFill,
    paddingTop: VALUE_PADDING,
    lineHeight: VALUE_LINE_HEIGHT,
    textAlignVertical: 'top',
  },
  paragraph: { flexGrow: 1, minHeight: 2 * VALUE_LINE_HEIGHT },
  sizer: { lineHeight: VALUE_LINE_HEIGHT, paddingVertical: VALUE_PADDING, opacity: 0 },
  overlappingSizer: { marginTop: -INPUT_HEIGHT, pointerEvents: 'none' },
});
