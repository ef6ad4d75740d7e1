import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Banner,
  Button,
  Card,
  ControlledTextField,
  EmptyState,
  QueryView,
  Screen,
  ScreenScroll,
} from '../../components/base';
import { DriveTargetFields } from '../../components/delivery/DriveTargetFields';
import { EmailTargetFields } from '../../components/delivery/EmailTargetFields';
import { FtpTargetFields, WebhookTargetFields } from '../../components/delivery/ServerTargetFields';
import { TestResultBanner } from '../../components/delivery/TestResultBanner';
import { ConflictDialog } from '../../components/drafts/ConflictDialog';
import { DraftGuard } from '../../components/drafts/DraftGuard';
import { DraftLoader } from '../../components/drafts/DraftLoader';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { useCloseAfterSave } from '../../hooks/drafts/useCloseAfterSave';
import type { EditedRecord } from '../../hooks/drafts/useDraftForm';
import type { DraftKey, StoredDraft } from '../../hooks/drafts/useStoredDraft';
import { useLayout } from '../../hooks/useLayout';
import {
  useConnectTarget,
  useDeliveryTargets,
  useTestTarget,
} from '../../hooks/workflow/useDeliveryTargets';
import { toTargetRecord, useTargetEditor } from '../../hooks/workflow/useTargetEditor';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../utils/describeError';
import {
  pickStorableValues,
  RESTORE_MESSAGES,
  toStorableVersion,
} from '../../utils/workflow/targetDraft';
import type { TargetFormValues } from '../../utils/workflow/targetForm';
import {
  isCloudDrive,
  isTargetKind,
  TARGET_KINDS,
  type Target,
  type TargetKind,
} from '../../utils/workflow/targetKinds';

interface TargetFormProps {
  kind: TargetKind;
  record: EditedRecord<TargetFormValues>;
  restoredDraft: StoredDraft<Partial<TargetFormValues>> | null;
  templateId?: string;
}

function getDraftKey(kind: TargetKind, targetId: string | null): DraftKey {
  return { kind: 'deliveryTarget', id: targetId ?? `new/${kind}` };
}

function TargetForm({
  kind,
  record,
  restoredDraft,
  templateId,
}: TargetFormProps): React.JSX.Element {
  const { goBack } = useNavigation();
  const { form, base, conflict, ...editor } = useTargetEditor(kind, record, restoredDraft);
  const { control } = form;
  // The default values are complete, so the watched values are never partial.
  const values = useWatch({ control }) as TargetFormValues;
  const testing = useTestTarget();
  const connecting = useConnectTarget();
  const { data: targets } = useDeliveryTargets(connecting.isSuccess);
  const { isPhone } = useLayout();
  const closeAfterSave = useCloseAfterSave('Target saved', editor.hasChanges);
  const target = targets?.items.find(({ id }) => id === base.id);
  const storedSecretNames = target?.storedSecretNames ?? [];
  const requestError = testing.error ?? connecting.error;
  const errorText = editor.errorText ?? (requestError && describeError(requestError));

  const draft = {
    title: values.name || 'New target',
    baseVersion: toStorableVersion(base.version),
    values: pickStorableValues(values),
  };

  const saveTarget: typeof editor.saveForm = onSaved => {
    testing.reset();
    editor.saveForm(onSaved);
  };

  const buttons = (
    <>
      <Button
        label="Send test"
        icon="science"
        variant="secondary"
        isLoading={testing.isPending}
        disabled={editor.isSaving}
        onPress={() => saveTarget(({ id }) => testing.mutate(id))}
      />
      <Button label="Save" isLoading={editor.isSaving} onPress={() => saveTarget(closeAfterSave)} />
    </>
  );

  return (
    <Screen
      title={target?.name ?? 'New target'}
      subtitle={TARGET_KINDS[kind].label}
      onBack={goBack}
      banner={
        <>
          <OfflineBanner message="Saving needs a connection." />
          {errorText !== null && <Banner tone="danger" message={errorText} />}
          <DraftGuard
            draftKey={getDraftKey(kind, base.id)}
            draft={editor.hasChanges ? draft : null}
            isRestored={editor.isRestored}
            restoreMessage={RESTORE_MESSAGES[kind]}
            onDiscard={editor.discardChanges}
          />
          {testing.data && !editor.hasChanges && (
            <TestResultBanner kind={kind} result={testing.data} />
          )}
        </>
      }
      isFooterStretched
      actions={!isPhone && buttons}
      footer={isPhone && buttons}
    >
      <ScreenScroll isNarrow>
        <Card>
          <ControlledTextField
            control={control}
            name="name"
            label="Name"
            hint="How it appears in workflows, such as Accounts or Customer."
            maxLength={100}
          />
        </Card>
        {kind === 'email' && <EmailTargetFields control={control} templateId={templateId} />}
        {kind === 'ftp' && <FtpTargetFields {...{ control, storedSecretNames }} />}
        {kind === 'webhook' && <WebhookTargetFields {...{ control, storedSecretNames }} />}
        {isCloudDrive(kind) && (
          <DriveTargetFields
            control={control}
            kind={kind}
            isAvailable={targets?.availableDriveKinds.some(driveKind => driveKind === kind) ?? true}
            isConnected={storedSecretNames.includes('tokens')}
            isConnecting={connecting.isPending}
            onConnect={() => saveTarget(({ id }) => connecting.mutate(id))}
          />
        )}
      </ScreenScroll>
      {conflict && <ConflictDialog subject="target" {...conflict} />}
    </Screen>
  );
}

interface TargetFormLoaderProps {
  kind: TargetKind;
  target?: Target;
  templateId?: string;
}

function TargetFormLoader({ kind, target, templateId }: TargetFormLoaderProps): React.JSX.Element {
  const record = useMemo(() => toTargetRecord(kind, target), [kind, target]);
  return (
    <DraftLoader
      draftKey={getDraftKey(kind, record.id)}
      screenTitle="Delivery target"
      savedValues={pickStorableValues(record.values)}
    >
      {restoredDraft => <TargetForm {...{ kind, record, restoredDraft, templateId }} />}
    </DraftLoader>
  );
}

export function NewDeliveryTargetScreen({
  route,
}: ScreenProps<'NewDeliveryTarget'>): React.JSX.Element {
  const { kind, templateId } = route.params;
  return <TargetFormLoader kind={isTargetKind(kind) ? kind : 'email'} templateId={templateId} />;
}

export function DeliveryTargetScreen({
  navigation,
  route,
}: ScreenProps<'DeliveryTarget'>): React.JSX.Element {
  const targets = useDeliveryTargets();
  const target = targets.data?.items.find(({ id }) => id === route.params.targetId);
  if (target) {
    return <TargetFormLoader key={target.id} kind={target.config.kind} target={target} />;
  }
  return (
    <Screen title="Delivery target" onBack={navigation.goBack}>
      <QueryView query={targets} skeleton="sheet">
        {() => (
          <EmptyState
            icon="send"
            title="This target has been deleted"
            message="Go back to add a new one."
          />
        )}
      </QueryView>
    </Screen>
  );
}
