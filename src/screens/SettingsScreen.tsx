import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Avatar,
  Badge,
  Banner,
  Button,
  Card,
  ConfirmDialog,
  DetailRow,
  Screen,
  ScreenScroll,
  showToast,
} from '../components/base';
import { NotSavedBanner } from '../components/status/NotSavedBanner';
import { OfflineBanner } from '../components/status/OfflineBanner';
import { SyncButton } from '../components/status/SyncButton';
import { ROLE_LABELS } from '../config/labels';
import { useStoredDraftTitles } from '../hooks/drafts/useStoredDraft';
import { useUnsavedTemplates } from '../hooks/templates/useTemplateQueries';
import { useSession } from '../hooks/useSession';
import { useWorkspace } from '../hooks/useWorkspace';
import { useAccount, useSyncStatus } from '../hooks/useWorkspaceState';
import type { ScreenProps } from '../navigation/types';
import { describeError } from '../utils/describeError';
import { capitalize, formatCount, formatRelativeDateTime } from '../utils/format';
import { styles } from './SettingsScreen.styles';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): React.JSX.Element {
  const session = useSession();
  const { serverUrl } = useWorkspace();
  const { user, organisation } = useAccount();
  const lastSyncAt = useSyncStatus(status => status.lastSyncAt);
  const pendingCount = useSyncStatus(status => status.pendingCount);
  const templateNames = useUnsavedTemplates().map(({ name }) => name);
  const draftTitles = useStoredDraftTitles();
  const unsavedNames = [...templateNames, ...draftTitles].map(name => `“${name}”`);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const signOut = useMutation({
    mutationFn: () => session.signOut(),
    onSuccess: result => {
      if (result.status === 'blocked') {
        showToast('warning', 'You are still signed in', 'Your pending forms must be sent first.');
      }
    },
    onError: error => showToast('danger', 'Could not sign out', describeError(error)),
  });

  return (
    <Screen
      title="Settings"
      banner={
        <>
          <NotSavedBanner />
          <OfflineBanner />
        </>
      }
    >
      <ScreenScroll isNarrow>
        <Card title="Account">
          <View style={styles.actionRow}>
            <View style={[styles.subject, styles.account]}>
              <Avatar name={user.displayName} size={56} />
              <View style={styles.accountText}>
                <AppText variant="heading">{user.displayName}</AppText>
                <AppText color="muted">{user.email}</AppText>
                <Badge label={ROLE_LABELS[user.role]} tone="primary" />
              </View>
            </View>
            <Button
              label="Change password"
              variant="secondary"
              icon="lock-outline"
              onPress={() => navigation.navigate('ChangePassword')}
            />
          </View>
        </Card>
        <Card title="Organisation">
          <DetailRow label="Name" value={organisation.name} />
          <DetailRow label="Server" value={serverUrl} />
        </Card>
        <Card>
          <View style={styles.actionRow}>
            <AppText variant="cardTitle" role="heading" style={styles.heading}>
              Sync
            </AppText>
            <SyncButton />
          </View>
          <DetailRow
            label="Last sync"
            value={lastSyncAt ? capitalize(formatRelativeDateTime(lastSyncAt)) : 'Not yet'}
          />
          <DetailRow
            label="Waiting to be sent"
            value={pendingCount > 0 ? formatCount(pendingCount, 'form') : 'Nothing'}
          />
        </Card>
        <Card style={styles.actionRow}>
          <View style={styles.subject}>
            {pendingCount > 0 ? (
              <Banner
                tone="warning"
                isInline
                title={`You cannot sign out while ${formatCount(pendingCount, 'form is', 'forms are')} pending.`}
                message="Sync first, so that no work is lost."
              />
            ) : (
              <AppText color="muted">
                Signing out removes your forms from this device. They stay in your account.
              </AppText>
            )}
          </View>
          <Button
            label="Sign out"
            variant="dangerOutline"
            icon="logout"
            isLoading={signOut.isPending}
            onPress={() =>
              unsavedNames.length > 0 ? setIsConfirmingSignOut(true) : signOut.mutate()
            }
          />
        </Card>
      </ScreenScroll>
      {isConfirmingSignOut && (
        <ConfirmDialog
          title="Sign out without saving?"
          message={`Your changes to ${unsavedNames.join(', ')} are only on this device. To keep them, open and save them while you are online.`}
          cancelLabel="Stay signed in"
          confirmLabel="Discard and sign out"
          isDestructive
          onClose={() => setIsConfirmingSignOut(false)}
          onConfirm={() => {
            setIsConfirmingSignOut(false);
            signOut.mutate();
          }}
        />
      )}
    </Screen>
  );
}
