import { Pressable, StyleSheet, type TextInput, View } from 'react-native';
import { colors, sizes, spacing } from '../../config/theme';
import { AppText, Icon, Touchable } from '../base';
import type { TouchableProps } from '../base/Touchable';
import { isEnteredByUser } from '../form/inputs';
import { type BoxAppearance, BoxLabel, RuledBox } from '../sheet/RuledBox';
import { WARNING_TEXTS } from './describeInputIssue';
import { useFocusRequest } from './useFocusRequest';
import type { InputStatus } from './useFormInput';

interface InputFrameProps {
  input: InputStatus;
  /** Replaces the field's label; null omits it. */
  label?: string | null;
  /** Makes the whole box one control. Its children must not be controls. */
  control?: TouchableProps;
  /** Makes a tap anywhere in the box focus this text box. */
  textInputRef?: React.RefObject<TextInput | null>;
  /** A second control at the end of the box. */
  accessory?: React.ReactNode;
  /** True when the children say "Required" themselves. */
  showsMissing?: boolean;
}

export function getBoxAppearance(input: InputStatus): BoxAppearance {
  if (input.isMarkedMissing || input.issueText) {
    return 'error';
  }
  if (input.warning) {
    return 'warning';
  }
  return input.access === 'locked' || !isEnteredByUser(input.definition) ? 'muted' : 'plain';
}

function getMessages(
  { definition, access, warning, issueText, isMarkedMissing }: InputStatus,
  showsMissing = false,
): Record<'errorText' | 'warningText' | 'helpText', string | null> {
  return {
    errorText: issueText ?? (isMarkedMissing && !showsMissing ? 'Required' : null),
    warningText: warning && WARNING_TEXTS[warning],
    helpText: ('helpText' in definition && access === 'editable' && definition.helpText) || null,
  };
}

/** The ruled box of one input, with its label, help text, error and focus ring. */
export function InputFrame({
  input,
  label = input.definition.label,
  control,
  textInputRef,
  accessory,
  showsMissing = false,
  children,
}: React.PropsWithChildren<InputFrameProps>): React.JSX.Element {
  const boxRef = useFocusRequest(input, textInputRef);
  const appearance = getBoxAppearance(input);
  const bodyStyle = [styles.body, (input.isGridCell || label === null) && styles.centeredBody];
  const content = (
    <>
      {label !== null && !input.isGridCell && (
        <BoxLabel
          label={label}
          isRequired={input.isRequired && input.access !== 'readOnly'}
          hasError={appearance === 'error'}
          isLocked={input.access === 'locked'}
        />
      )}
      {children}
      <InputMessages input={input} showsMissing={showsMissing} />
    </>
  );

  let body = <View style={bodyStyle}>{content}</View>;
  if (control) {
    // A label replaces the text inside the control for screen readers, so it repeats the messages.
    const messages = Object.values(getMessages(input, showsMissing));
    const controlLabel = [control['aria-label'], ...messages].filter(Boolean).join(', ');
    body = (
      <Touchable {...control} aria-label={controlLabel} style={bodyStyle}>
        {content}
      </Touchable>
    );
  } else if (textInputRef) {
    body = (
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => textInputRef.current?.focus()}
        style={[bodyStyle, styles.textBody]}
      >
        {content}
      </Pressable>
    );
  }

  return (
    <RuledBox
      ref={boxRef}
      collapsable={false}
      appearance={appearance}
      isFocused={input.isFocused}
      style={[styles.box, input.isGridCell && styles.gridCell]}
    >
      {body}
      {accessory}
    </RuledBox>
  );
}

export function InputMessages({
  input,
  showsMissing,
}: Pick<InputFrameProps, 'input' | 'showsMissing'>): React.JSX.Element {
  const { errorText, warningText, helpText } = getMessages(input, showsMissing);
  return (
    <>
      {errorText !== null && (
        <AppText variant="label" color="danger" aria-live="polite" style={styles.message}>
          {errorText}
        </AppText>
      )}
      {warningText !== null && (
        <View style={[styles.message, styles.warning]}>
          <Icon name="warning-amber" size={16} color={colors.warning} />
          <AppText variant="label" color="warning" style={styles.warningText}>
            {warningText}
          </AppText>
        </View>
      )}
      {helpText !== null && (
        <AppText variant="caption" color="muted" style={styles.message}>
          {helpText}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  gridCell: { minHeight: sizes.minTouchTarget },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  // The box draws the focus ring.
  textBody: { outlineWidth: 0, outlineStyle: 'solid' },
  centeredBody: { justifyContent: 'center' },
  message: { marginTop: spacing.xs },
  warning: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  warningText: { flexShrink: 1 },
});
