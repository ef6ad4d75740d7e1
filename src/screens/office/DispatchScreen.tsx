import { useCallback, useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Checkbox,
  EmptyState,
  ErrorState,
  IconButton,
  NoMatches,
  Screen,
  ScreenList,
  Skeleton,
  type ButtonProps,
} from '../../components/base';
import { DispatchCard } from '../../components/dispatch/DispatchCard';
import {
  DispatchActionDialog,
  type DispatchAction,
} from '../../components/dispatch/DispatchDialogs';
import { DispatchFilterBar } from '../../components/dispatch/DispatchFilterBar';
import { NewJobPicker } from '../../components/dispatch/NewJobPicker';
import { PeopleStrip } from '../../components/dispatch/PeopleStrip';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { useDispatchBoard, type DispatchFilters } from '../../hooks/office/useDispatchBoard';
import { useDraftStarter } from '../../hooks/useDraftStarter';
import { useLayout } from '../../hooks/useLayout';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/apiTypes';
import { formatCount } from '../../utils/format';
import { toggleItem } from '../../utils/toggleItem';
import { styles } from './DispatchScreen.styles';

type DispatchForm = Schemas['DispatchForm'];

export function DispatchScreen({ navigation }: ScreenProps<'Dispatch'>): React.JSX.Element {
  const { isPhone } = useLayout();
  const [filters, setFilters] = useState<DispatchFilters>({});
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [dialog, setDialog] = useState<{ action: DispatchAction; forms: DispatchForm[] } | null>(
    null,
  );
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
  const board = useDispatchBoard(filters);
  const { startDraft: startJob } = useDraftStarter({
    createDraft: useWorkspace().createDraft,
    openDraft: formId => navigation.navigate('AssignJob', { formId }),
    errorTitle: 'The job could not be started',
  });

  const forms = board.forms ?? [];
  const overview = board.overview.data;
  const selectedForms = forms.filter(form => selectedIds.includes(form.id));
  const hasFilters = Object.values(filters).some(Boolean);
  const isShowingDuplicates = filters.state === 'possibleDuplicate';
  const duplicateCount = overview?.stateCounts.possibleDuplicate ?? 0;
  const isEmpty = board.forms?.length === 0 && !hasFilters;

  const toggleForm = useCallback(
    (formId: string) => setSelectedIds(ids => toggleItem(ids, formId)),
    [],
  );
  const openForm = useCallback(
    (formId: string) => navigation.navigate('SubmittedForm', { formId }),
    [navigation],
  );
  const openDialog = useCallback(
    (action: DispatchAction, form: DispatchForm) => setDialog({ action, forms: [form] }),
    [],
  );
  const openBulkDispatch = (): void => navigation.navigate('BulkDispatch');
  const newJobAction: ButtonProps = {
    label: 'New job',
    icon: 'add',
    onPress: () => setIsChoosingTemplate(true),
  };

  function changeFilters(changes: DispatchFilters): void {
    setFilters({ ...filters, ...changes });
    setSelectedIds([]);
  }

  function renderListHeader(): React.JSX.Element | null {
    if (!overview) {
      return null;
    }
    return (
      <View style={styles.header}>
        <PeopleStrip
          people={overview.people}
          selectedId={filters.assigneeId}
          onSelect={assigneeId => changeFilters({ assigneeId })}
        />
        {!isEmpty && (
          <DispatchFilterBar
            filters={filters}
            stateCounts={overview.stateCounts}
            onChange={changeFilters}
          />
        )}
        {isShowingDuplicates && (
          <Banner
            isInline
            tone="warning"
            icon="info"
            message="Each of these jobs was submitted twice, from two devices. The later form waits here, so that nobody is billed twice. Compare the two, then release or dismiss it."
          />
        )}
        {forms.length > 1 && !isShowingDuplicates && (
          <View style={styles.selectAll}>
            <Checkbox
              label={board.hasNextPage ? `Select the first ${forms.length}` : 'Select all'}
              value={selectedForms.length === forms.length}
              onChange={isChecked => setSelectedIds(isChecked ? forms.map(form => form.id) : [])}
            />
          </View>
        )}
      </View>
    );
  }

  function renderEmptyList(): React.JSX.Element {
    if (board.forms === undefined) {
      return board.isFetching ? (
        <Skeleton />
      ) : (
        <ErrorState error={board.error} onRetry={board.refetch} />
      );
    }
    return hasFilters ? (
      <NoMatches subject="jobs" onClear={() => setFilters({})} />
    ) : (
      <EmptyState
        icon="assignment-ind"
        title="No open jobs"
        message="Fill in what you know about a job and assign it, or send out a whole spreadsheet with Bulk dispatch."
        action={newJobAction}
      />
    );
  }

  function renderSelectionBar(): React.JSX.Element {
    const openAction = (action: DispatchAction) => (): void =>
      setDialog({ action, forms: selectedForms });
    return (
      <>
        <View style={styles.selection}>
          <IconButton icon="close" label="Clear selection" onPress={() => setSelectedIds([])} />
          <AppText variant="cardTitle" role="status">{`${selectedForms.length} selected`}</AppText>
        </View>
        <View style={[styles.selectionActions, isPhone && styles.phoneSelectionActions]}>
          <Button
            label="Recall"
            variant="secondary"
            disabled={!selectedForms.some(form => form.canRecall)}
            onPress={openAction('recall')}
          />
          <Button label="Due date" variant="secondary" onPress={openAction('setDueDate')} />
          <Button label="Reassign" onPress={openAction('reassign')} />
        </View>
      </>
    );
  }

  return (
    <Screen
      title="Dispatch"
      subtitle={!isPhone && 'Open jobs, earliest due date first'}
      actions={
        <>
          <IconButton icon="refresh" label="Refresh" onPress={board.refetch} />
          {isPhone ? (
            <IconButton icon="upload-file" label="Bulk dispatch" onPress={openBulkDispatch} />
          ) : (
            <Button
              label="Bulk dispatch"
              icon="upload-file"
              variant="secondary"
              onPress={openBulkDispatch}
            />
          )}
        </>
      }
      primaryAction={!isEmpty && !(isPhone && selectedForms.length > 0) && newJobAction}
      banner={
        <>
          <OfflineBanner message="Dispatch needs a connection to update." />
          {duplicateCount > 0 && !isShowingDuplicates && (
            <Banner
              tone="warning"
              icon="content-copy"
              title={`${formatCount(duplicateCount, 'possible duplicate')} on hold.`}
              action={{
                label: 'Review',
                onPress: () => changeFilters({ state: 'possibleDuplicate' }),
              }}
            />
          )}
        </>
      }
      footer={selectedForms.length > 0 && renderSelectionBar()}
      isFooterStretched
    >
      <ScreenList
        data={forms}
        extraData={selectedIds}
        keyExtractor={form => form.id}
        renderItem={({ item }) => (
          <DispatchCard
            form={item}
            isSelected={selectedIds.includes(item.id)}
            onToggle={toggleForm}
            onOpen={openForm}
            onAction={openDialog}
          />
        )}
        onEndReached={() => !board.error && board.loadNextPage()}
        ListHeaderComponent={renderListHeader()}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          board.hasNextPage ? (
            <Button
              label="Show more jobs"
              variant="secondary"
              isLoading={board.isFetching}
              onPress={board.loadNextPage}
            />
          ) : null
        }
      />
      {isChoosingTemplate && (
        <NewJobPicker onSelect={startJob} onClose={() => setIsChoosingTemplate(false)} />
      )}
      {dialog && (
        <DispatchActionDialog
          {...dialog}
          onFinish={() => {
            setDialog(null);
            setSelectedIds([]);
          }}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
