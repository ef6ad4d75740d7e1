import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  Banner,
  Button,
  Card,
  ControlledTextField,
  EmptyState,
  QueryView,
  Screen,
  ScreenScroll,
  showToast,
} from '../../components/base';
import { DriveTargetFields } from '../../components/delivery/DriveTargetFields';
import { EmailTargetFields } from '../../components/delivery/EmailTargetFields';
import { FtpTargetFields, WebhookTargetFields } from '../../components/delivery/ServerTargetFields';
import { TestResultBanner } from '../../components/delivery/TestResultBanner';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { useLayout } from '../../hooks/useLayout';
import { UnsavedChangesGuard } from '../../components/status/UnsavedChangesGuard';
import {
  useConnectTarget,
  useDeliveryTargets,
  useTestTarget,
} from '../../hooks/workflow/useDeliveryTargets';
import { useTargetEditor } from '../../hooks/workflow/useTargetEditor';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../utils/describeError';
import {
  isCloudDrive,
  isTargetKind,
  TARGET_KINDS,
  type Target,
  type TargetKind,
} from '../../utils/workflow/targetKinds';

interface TargetFormProps {
  kind: TargetKind;
  initialTarget?: Target;
  templateId?: string;
}

function TargetForm({ kind, initialTarget, templateId }: TargetFormProps): React.JSX.Element {
  const { goBack } = useNavigation();
  const { control, ...editor } = useTargetEditor(kind, initialTarget);
  const testing = useTestTarget();
  const connecting = useConnectTarget();
  const { data: targets } = useDeliveryTargets(connecting.isSuccess);
  const { isPhone } = useLayout();
  const [isFinished, setIsFinished] = useState(false);
  const target = targets?.items.find(({ id }) => id === editor.targetId);
  const storedSecretNames = target?.storedSecretNames ?? [];
  const requestError = testing.error ?? connecting.error;
  const errorText = editor.errorText ?? (requestError && describeError(requestError));

  // The screen closes one render after saving, once the guard no longer sees changes.
  useEffect(() => {
    if (isFinished) {
      showToast('success', 'Target saved');
      goBack();
    }
  }, [isFinished, goBack]);

  async function runAfterSave(action: (targetId: string) => void): Promise<void> {
    testing.reset();
    const targetId = await editor.saveTarget();
    if (targetId) {
      action(targetId);
    }
  }

  const buttons = (
    <>
      <Button
        label="Send test"
        icon="science"
        variant="secondary"
        isLoading={testing.isPending}
        disabled={editor.isSaving}
        onPress={() => runAfterSave(testing.mutate)}
      />
      <Button
        label="Save"
        isLoading={editor.isSaving}
        onPress={() => runAfterSave(() => setIsFinished(true))}
      />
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
            onConnect={() => runAfterSave(connecting.mutate)}
          />
        )}
      </ScreenScroll>
      <UnsavedChangesGuard hasChanges={editor.hasChanges && !isFinished} />
    </Screen>
  );
}

export function NewDeliveryTargetScreen({
  route,
}: ScreenProps<'NewDeliveryTarget'>): React.JSX.Element {
  const { kind, templateId } = route.params;
  return <TargetForm kind={isTargetKind(kind) ? kind : 'email'} templateId={templateId} />;
}

export function DeliveryTargetScreen({
  navigation,
  route,
}: ScreenProps<'DeliveryTarget'>): React.JSX.Element {
  const targets = useDeliveryTargets();
  const target = targets.data?.items.find(({ id }) => id === route.params.targetId);
  if (target) {
    return <TargetForm key={target.id} kind={target.config.kind} initialTarget={target} />;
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
