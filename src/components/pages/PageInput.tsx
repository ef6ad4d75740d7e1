import { type PageRect, SIGNATURE_INK_COLOR, type SignatureValue } from '@triplicate/form-engine';
import { formatISO } from 'date-fns';
import { memo, useRef } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { colors } from '../../config/theme';
import { Icon, Touchable } from '../base';
import type { TouchableProps } from '../base/Touchable';
import { getCheckboxControl } from '../fields/CheckboxInput';
import { getBoxAppearance } from '../fields/InputFrame';
import { getLockControl } from '../fields/ReadOnlyInput';
import { useDateEntry } from '../fields/TapInputs';
import { useFocusRequest } from '../fields/useFocusRequest';
import {
  type FormInput,
  type InputStatus,
  useFormInput,
  useInputStatus,
} from '../fields/useFormInput';
import { useTextEntry } from '../fields/useTextEntry';
import { useFormViewContext } from '../form/FormViewContext';
import { getSelectedValues, isEnteredByUser, isMultiSelect, toggleOption } from '../form/inputs';
import { SignatureImage } from '../signature/SignatureImage';
import { getPageFontSize, getRectStyle, hasOptionBoxes } from './pageGeometry';

interface PageInputProps {
  fieldId: string;
  rect: PageRect;
  scale: number;
}

interface PageControlProps extends Omit<PageInputProps, 'fieldId'> {
  input: FormInput;
}

/** A field in its printed box on a page. */
export const PageInput = memo(function PageInputBase({
  fieldId,
  rect,
  scale,
}: PageInputProps): React.JSX.Element {
  const input = useFormInput(useInputStatus({ fieldId }) as InputStatus);
  const textInputRef = useRef<TextInput>(null);
  const boxRef = useFocusRequest(input, textInputRef);
  const { definition, access } = input;
  const isEditable = access === 'editable' && isEnteredByUser(definition);
  const hasBoxPerOption = definition.type === 'option' && hasOptionBoxes(definition);
  const props = { input, rect, scale };

  let control = <PageValue {...props} />;
  if (hasBoxPerOption) {
    control = <PageOptions {...props} />;
  } else if (isEditable && (definition.type === 'text' || definition.type === 'number')) {
    control = <PageTextBox {...props} textInputRef={textInputRef} />;
  }

  return (
    <View ref={boxRef} collapsable={false} style={[getRectStyle(rect, scale), styles.box]}>
      {isEditable && !hasBoxPerOption && <View style={styles.tint} />}
      {control}
      {getBoxAppearance(input) === 'error' && <View style={[styles.ring, styles.errorRing]} />}
      {input.isFocused && <View style={styles.ring} />}
    </View>
  );
});

function PageTextBox({
  input,
  rect,
  scale,
  textInputRef,
}: PageControlProps & { textInputRef: React.Ref<TextInput> }): React.JSX.Element {
  const entryProps = useTextEntry(input);
  return (
    <TextInput
      ref={textInputRef}
      allowFontScaling={false}
      style={[
        styles.fill,
        styles.ink,
        styles.textBox,
        entryProps.multiline && styles.multiline,
        { fontSize: getPageFontSize(rect, scale) },
      ]}
      {...entryProps}
    />
  );
}

function CheckMark({ rect, scale }: Omit<PageControlProps, 'input'>): React.JSX.Element {
  const size = Math.min(rect.width, rect.height) * scale;
  return (
    <View style={[styles.fill, styles.centered]}>
      <Icon name="check" size={size} color={SIGNATURE_INK_COLOR} />
    </View>
  );
}

function PageOptions({ input, rect, scale }: PageControlProps): React.ReactNode {
  const { definition, value, access } = input;
  return input.options.map(({ value: optionValue, label, pageRect = rect }) => {
    const isSelected = getSelectedValues(value).includes(optionValue);
    const relativeRect = { ...pageRect, x: pageRect.x - rect.x, y: pageRect.y - rect.y };
    const toggle = (): void => input.commitValue(toggleOption(definition, value, optionValue));
    return (
      <Touchable
        key={optionValue}
        role={isMultiSelect(definition) ? 'checkbox' : 'radio'}
        aria-label={`${input.label}: ${label}`}
        aria-checked={isSelected}
        aria-disabled={access === 'readOnly'}
        onPress={access === 'editable' ? toggle : getLockControl(input)?.onPress}
        style={getRectStyle(relativeRect, scale)}
      >
        {access === 'editable' && <View style={styles.tint} />}
        {isSelected && <CheckMark rect={pageRect} scale={scale} />}
      </Touchable>
    );
  });
}

/** Returns what a tap on a box without a text box does; undefined if it does nothing. */
function useTapControl(input: FormInput): TouchableProps | undefined {
  const pickDate = useDateEntry(input);
  const { definition, address, value } = input;
  if (definition.type === 'checkbox') {
    return getCheckboxControl(input);
  }
  if (input.access !== 'editable' || !isEnteredByUser(definition)) {
    return getLockControl(input);
  }
  const signatureDialog = value === null ? 'signature' : 'clearSignature';
  const pressHandlers: Partial<Record<typeof definition.type, () => void>> = {
    date: pickDate,
    option: () => input.openDialog({ kind: 'options', address }),
    timestamp: () => input.commitValue(value ?? formatISO(new Date())),
    signature: () => input.openDialog({ kind: signatureDialog, fieldId: address.fieldId }),
  };
  return {
    'aria-label': `${input.label}: ${input.text || 'empty'}`,
    onPress: pressHandlers[definition.type],
  };
}

function PageValue({ input, rect, scale }: PageControlProps): React.JSX.Element {
  const { session } = useFormViewContext();
  const control = useTapControl(input);
  const { definition, value } = input;

  let content: React.ReactNode = (
    <Text allowFontScaling={false} style={[styles.ink, { fontSize: getPageFontSize(rect, scale) }]}>
      {('staticText' in definition && definition.staticText) || input.text}
    </Text>
  );
  if (definition.type === 'checkbox') {
    content = value === true && <CheckMark rect={rect} scale={scale} />;
  } else if (definition.type === 'signature' && input.text) {
    const signatureId = (value as SignatureValue).id;
    content = <SignatureImage source={session} signatureId={signatureId} label={input.label} />;
  }

  const isMultiline = 'multiline' in definition && definition.multiline;
  const style = [styles.fill, styles.value, !isMultiline && styles.singleLine];
  return control ? (
    <Touchable {...control} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  // The rectangle of a radio group can cover other fields, which must still receive taps.
  box: { pointerEvents: 'box-none' },
  fill: StyleSheet.absoluteFill,
  tint: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.pageField,
    pointerEvents: 'none',
  },
  ring: {
    ...StyleSheet.absoluteFill,
    margin: -2,
    borderWidth: 2,
    borderColor: colors.focus,
    pointerEvents: 'none',
  },
  errorRing: { borderColor: colors.dangerMarker },
  ink: { paddingHorizontal: 2, paddingVertical: 0, color: SIGNATURE_INK_COLOR },
  textBox: { width: '100%', height: '100%', outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { textAlignVertical: 'top' },
  value: { overflow: 'hidden' },
  singleLine: { justifyContent: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
