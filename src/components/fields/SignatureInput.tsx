import type { SignatureValue } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { formatDateTime, joinDetails } from '../../utils/format';
import { AppText, Button, Icon } from '../base';
import { useFormViewContext } from '../form/FormViewContext';
import { SignatureImage } from '../signature/SignatureImage';
import { InputFrame } from './InputFrame';
import { ReadOnlyInput } from './ReadOnlyInput';
import type { FormInput } from './useFormInput';

const SIGNATURE_HEIGHT = 64;

export function SignatureInput({ input }: { input: FormInput }): React.JSX.Element {
  const { session } = useFormViewContext();
  const { fieldId } = input.address;
  const isEditable = input.access === 'editable';

  if (input.text) {
    const signature = input.value as SignatureValue;
    const clearButton = (
      <Button
        label="Clear"
        aria-label={`Clear ${input.label}`}
        variant="link"
        onPress={() => input.openDialog({ kind: 'clearSignature', fieldId })}
        style={styles.clearButton}
      />
    );
    return (
      <InputFrame input={input} accessory={isEditable && clearButton}>
        <View style={styles.drawing}>
          <SignatureImage source={session} signatureId={signature.id} label={input.label} />
        </View>
        <AppText variant="caption" color="muted">
          {joinDetails(signature.signerName, formatDateTime(signature.signedAt))}
        </AppText>
      </InputFrame>
    );
  }
  if (!isEditable) {
    return <ReadOnlyInput input={input} />;
  }
  return (
    <InputFrame
      input={input}
      control={{
        'aria-label': `${input.label}: Tap to sign`,
        onPress: () => input.openDialog({ kind: 'signature', fieldId }),
      }}
    >
      <View style={styles.prompt}>
        <Icon name="draw" />
        <AppText variant="button" color="primary">
          Tap to sign
        </AppText>
      </View>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  drawing: { height: SIGNATURE_HEIGHT, marginVertical: spacing.xs },
  clearButton: { paddingHorizontal: spacing.md },
  prompt: {
    minHeight: SIGNATURE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    borderRadius: radii.input,
  },
});
