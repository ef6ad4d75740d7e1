import { getSigningBlockerIds, isLockingSignature, sanitizeText } from '@triplicate/form-engine';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { colors, spacing } from '../../config/theme';
import { Banner, Button, ConfirmDialog, TextField } from '../base';
import { cropStrokes } from '../drawing/geometry';
import { listProblemAddresses } from '../form/focusOrder';
import { useFormViewContext, useSessionSelector } from '../form/FormViewContext';
import { requestFocus } from '../form/formViewStore';
import { FullScreenModal } from '../form/FullScreenModal';
import { requireField } from '../form/inputs';
import { PAD_SIZE, SignaturePad } from './SignaturePad';
import { SignedSummary } from './SignedSummary';

const MIN_DRAWING_SIZE = { width: 400, height: 160 };
const MAX_SIGNER_NAME_LENGTH = 100;
const MIN_HEIGHT_FOR_NAME_ABOVE_PAD = 500;

interface SignatureDialogProps {
  fieldId: string;
  onClose: () => void;
}

/** The pad, or the answers to complete first if the signature would lock missing ones. */
export function SignatureDialog({ fieldId, onClose }: SignatureDialogProps): React.JSX.Element {
  const { session, viewStore } = useFormViewContext();
  const field = requireField(session, fieldId);
  const blockerIds = useSessionSelector(
    useShallow(state => (isLockingSignature(field) ? getSigningBlockerIds(state.formState) : [])),
  );
  if (blockerIds.length === 0) {
    return <SigningModal fieldId={fieldId} onClose={onClose} />;
  }

  function focusFirstBlocker(): void {
    const addresses = listProblemAddresses(session.store.getState().formState);
    viewStore.setState({ hasCheckedAnswers: true, dialog: null });
    requestFocus(
      viewStore,
      addresses.find(address => blockerIds.includes(address.fieldId)) ?? { fieldId: blockerIds[0] },
    );
  }

  const labels = blockerIds.map(id => requireField(session, id).label).join(', ');
  return (
    <ConfirmDialog
      title="Not ready to sign"
      message={`Signing locks answers that are still empty or need correcting: ${labels}.`}
      cancelLabel="Not now"
      confirmLabel="Go to the first"
      onConfirm={focusFirstBlocker}
      onClose={onClose}
    />
  );
}

function SigningModal({ fieldId, onClose }: SignatureDialogProps): React.JSX.Element {
  const { session } = useFormViewContext();
  const field = requireField(session, fieldId);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isShort = isLandscape && height < MIN_HEIGHT_FOR_NAME_ABOVE_PAD;
  const isRoomy = isLandscape && !isShort;
  const [strokes, setStrokes] = useState<number[][]>([]);
  const [signerName, setSignerName] = useState('');
  const [status, setStatus] = useState<'signing' | 'saving' | 'failed' | 'discarding'>('signing');

  async function saveSignature(): Promise<void> {
    setStatus('saving');
    try {
      const name = sanitizeText(signerName).trim() || null;
      await session.saveSignature(fieldId, cropStrokes(strokes, MIN_DRAWING_SIZE), name);
      onClose();
    } catch {
      setStatus('failed');
    }
  }

  const nameRow = (
    <View style={[styles.nameRow, isShort && styles.nameRowBelowSummary]}>
      <View style={styles.name}>
        <TextField
          label="Name of signer"
          value={signerName}
          onChangeText={setSignerName}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          maxLength={MAX_SIGNER_NAME_LENGTH}
        />
      </View>
      <Button
        label="Start again"
        variant="secondary"
        disabled={strokes.length === 0}
        onPress={() => setStrokes([])}
      />
    </View>
  );

  return (
    <FullScreenModal
      title={field.label}
      onClose={() => (strokes.length > 0 ? setStatus('discarding') : onClose())}
      actions={
        <Button
          label="Save"
          aria-label="Save signature"
          disabled={strokes.length === 0}
          isLoading={status === 'saving'}
          onPress={saveSignature}
        />
      }
    >
      {status === 'failed' && (
        <Banner
          tone="danger"
          title="The signature was not saved."
          message="This device may be full. Free some space and press Save again."
        />
      )}
      <View style={[styles.body, isLandscape && styles.landscapeBody, isRoomy && styles.roomyBody]}>
        <View style={[styles.summary, isRoomy && styles.roomySummary]}>
          <SignedSummary field={field} />
          {isShort && nameRow}
        </View>
        <View
          style={[
            styles.signing,
            isLandscape && styles.landscapeSigning,
            isRoomy && styles.roomySigning,
          ]}
        >
          {!isShort && nameRow}
          <View style={styles.pad}>
            <SignaturePad
              strokes={strokes}
              onStrokeEnd={points => setStrokes(list => [...list, points])}
            />
          </View>
        </View>
      </View>
      {status === 'discarding' && (
        <ConfirmDialog
          title="Discard this signature?"
          cancelLabel="Keep signing"
          confirmLabel="Discard"
          isDestructive
          onConfirm={onClose}
          onClose={() => setStatus('signing')}
        />
      )}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  roomyBody: { borderTopWidth: 1, borderColor: colors.border },
  summary: { flex: 2 },
  roomySummary: {
    padding: spacing.sm,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  signing: { flexShrink: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  landscapeSigning: { flex: 3 },
  roomySigning: { justifyContent: 'center', padding: spacing.xl, paddingTop: spacing.xl },
  nameRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  nameRowBelowSummary: { paddingLeft: spacing.lg, paddingVertical: spacing.sm },
  name: { flex: 1 },
  pad: { width: '100%', flexShrink: 1, aspectRatio: PAD_SIZE.width / PAD_SIZE.height },
});
