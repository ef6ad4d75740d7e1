import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  AppText,
  ConfirmDialog,
  EmptyState,
  NoMatches,
  Screen,
  ScreenList,
  showToast,
  Skeleton,
  type ButtonProps,
} from '../components/base';
import { InboxCard } from '../components/forms/InboxCard';
import { InboxFilterBar } from '../components/forms/InboxFilterBar';
import { NotSavedBanner } from '../components/status/NotSavedBanner';
import { OfflineBanner } from '../components/status/OfflineBanner';
import { SyncButton } from '../components/status/SyncButton';
import { SyncProgressBanner } from '../components/status/SyncProgressBanner';
import { useLayout } from '../hooks/useLayout';
import { useStoreWhileFocused } from '../hooks/useStoreWhileFocused';
import { useWorkspace } from '../hooks/useWorkspace';
import { useSyncStatus } from '../hooks/useWorkspaceState';
import type { ScreenProps } from '../navigation/types';
import type { FormSummary } from '../services/forms/FormSummary';
import { getFormHeading } from '../utils/describeForm';
import { formatRelativeDateTime } from '../utils/format';
import {
  clearStaleFilters,
  EMPTY_INBOX_FILTERS,
  filterInbox,
  sortInbox,
} from '../utils/inboxFilters';
import { SetupChecklist } from './admin/SetupChecklist';
import { styles } from './InboxScreen.styles';

// Estimates, with which the first render mounts only the rows that are visible.
const LIST_TOP_OFFSET = 220;
const ROW_HEIGHT = 86;

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): React.JSX.Element {
  const workspace = useWorkspace();
  const { isPhone } = useLayout();
  const { height } = useWindowDimensions();
  // The editor changes its form's summary during typing, with this screen mounted under it.
  const forms = useStoreWhileFocused(workspace.formsStore, state => state.inbox);
  const isOffline = useSyncStatus(status => status.isOffline);
  const lastSyncAt = useStoreWhileFocused(workspace.syncStore, status => status.lastSyncAt);
  const isFirstSync = useSyncStatus(status => !status.lastSyncAt && !status.lastResult);
  const [filters, setFilters] = useState(EMPTY_INBOX_FILTERS);
  const currentFilters = clearStaleFilters(forms, filters);
  if (currentFilters !== filters) {
    setFilters(currentFilters);
  }
  const [formToDelete, setFormToDelete] = useState<FormSummary | null>(null);
  const visibleForms = useMemo(() => sortInbox(filterInbox(forms, filters)), [forms, filters]);
  const lastSyncText = lastSyncAt && `Last synced ${formatRelativeDateTime(lastSyncAt)}`;
  const isEmpty = forms.length === 0;

  const openForm = useCallback(
    (form: FormSummary) => navigation.navigate('FormEditor', { formId: form.id }),
    [navigation],
  );

  const newFormAction: ButtonProps = {
    label: 'New form',
    icon: 'add',
    onPress: () => navigation.navigate('NewForm'),
  };

  async function deleteForm(form: FormSummary): Promise<void> {
    setFormToDelete(null);
    const { status } = await workspace.deleteForm(form.id);
    if (status === 'queued') {
      showToast('success', 'Draft deleted');
    } else {
      showToast('warning', 'This form can no longer be deleted');
    }
  }

  function renderEmptyList(): React.JSX.Element {
    if (!isEmpty) {
      return <NoMatches subject="forms" onClear={() => setFilters(EMPTY_INBOX_FILTERS)} />;
    }
    return isFirstSync ? (
      <Skeleton />
    ) : (
      <EmptyState
        icon="inbox"
        title="No forms to process"
        message="Forms that you start, or that are sent to you, appear here."
        action={newFormAction}
      />
    );
  }

  return (
    <Screen
      title="Inbox"
      subtitle={!isPhone && lastSyncText}
      actions={<SyncButton />}
      primaryAction={!isEmpty && newFormAction}
      banner={
        <>
          <NotSavedBanner />
          <OfflineBanner />
          <SyncProgressBanner />
        </>
      }
    >
      <ScreenList
        data={visibleForms}
        initialNumToRender={Math.max(1, Math.ceil((height - LIST_TOP_OFFSET) / ROW_HEIGHT))}
        keyExtractor={form => form.id}
        renderItem={({ item }) => (
          <InboxCard
            form={item}
            isOffline={isOffline}
            onOpen={openForm}
            onDelete={setFormToDelete}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <SetupChecklist />
            {!isEmpty && <InboxFilterBar forms={forms} filters={filters} onChange={setFilters} />}
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          isPhone ? (
            <AppText variant="caption" color="muted" style={styles.lastSync}>
              {lastSyncText}
            </AppText>
          ) : null
        }
      />
      {formToDelete && (
        <ConfirmDialog
          title="Delete this draft?"
          message={`“${getFormHeading(formToDelete)}” and its photos will be removed from all your devices.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteForm(formToDelete)}
          onClose={() => setFormToDelete(null)}
        />
      )}
    </Screen>
  );
}
