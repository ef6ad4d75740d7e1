import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import {
  AppText,
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  NoMatches,
  Screen,
  ScreenList,
  Skeleton,
} from '../components/base';
import { ArchiveFilterBar } from '../components/forms/ArchiveFilterBar';
import { FormCard } from '../components/forms/FormCard';
import { OfflineBanner } from '../components/status/OfflineBanner';
import { DUPLICATE_APPEARANCES, STATUS_APPEARANCES } from '../config/labels';
import { useArchive, type ArchiveEntry } from '../hooks/useArchive';
import { useLayout } from '../hooks/useLayout';
import type { ScreenProps } from '../navigation/types';
import { EMPTY_ARCHIVE_FILTERS } from '../utils/archiveFilters';
import { formatListTime, joinDetails } from '../utils/format';

export function SubmittedScreen({ navigation }: ScreenProps<'Submitted'>): React.JSX.Element {
  const { isPhone } = useLayout();
  const [filters, setFilters] = useState(EMPTY_ARCHIVE_FILTERS);
  const archive = useArchive(filters);
  const forms = archive.forms ?? [];

  function renderForm(form: ArchiveEntry): React.JSX.Element {
    const isFromServer = 'submittedByName' in form;
    const timestamp = isFromServer ? form.submittedAt : (form.submittedAt ?? form.updatedAt);
    const duplicateAppearance =
      isFromServer && form.duplicateStatus && DUPLICATE_APPEARANCES[form.duplicateStatus];
    return (
      <FormCard
        form={form}
        appearance={duplicateAppearance || STATUS_APPEARANCES[form.status]}
        timestamp={timestamp}
        detail={
          <AppText variant={isPhone ? 'caption' : 'body'} color="muted" numberOfLines={2}>
            {joinDetails(
              isFromServer ? form.submittedByName : form.ownerName,
              isPhone && formatListTime(timestamp),
            )}
          </AppText>
        }
        onPress={() => navigation.navigate('SubmittedForm', { formId: form.id })}
      />
    );
  }

  function renderEmptyList(): React.JSX.Element {
    if (archive.forms === undefined) {
      return archive.isFetching ? (
        <Skeleton />
      ) : (
        <ErrorState error={archive.error} onRetry={archive.refetch} />
      );
    }
    return isEqual(filters, EMPTY_ARCHIVE_FILTERS) ? (
      <EmptyState
        icon="archive"
        title="No submitted forms yet"
        message="A form appears here once it has been submitted and synced."
      />
    ) : (
      <NoMatches subject="forms" onClear={() => setFilters(EMPTY_ARCHIVE_FILTERS)} />
    );
  }

  return (
    <Screen
      title="Submitted"
      subtitle={!isPhone && 'Newest first'}
      actions={<IconButton icon="refresh" label="Refresh" onPress={archive.refetch} />}
      banner={
        <OfflineBanner
          message={
            archive.isCached ? 'Showing your recent forms.' : 'This list may be out of date.'
          }
        />
      }
    >
      <ScreenList
        data={forms}
        keyExtractor={form => form.id}
        renderItem={({ item }) => renderForm(item)}
        onEndReached={() => !archive.error && archive.loadNextPage()}
        ListHeaderComponent={
          <ArchiveFilterBar forms={forms} filters={filters} onChange={setFilters} />
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          archive.hasNextPage ? (
            <Button
              label="Show older forms"
              variant="secondary"
              isLoading={archive.isFetching}
              onPress={archive.loadNextPage}
            />
          ) : null
        }
      />
    </Screen>
  );
}
