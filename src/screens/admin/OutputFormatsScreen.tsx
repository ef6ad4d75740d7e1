import { useState } from 'react';
import {
  ActionMenu,
  AppText,
  EmptyState,
  IconTile,
  ListCard,
  NoMatches,
  QueryView,
  Screen,
  ScreenList,
  SearchField,
  showToast,
} from '../../components/base';
import { DeleteFormatDialog } from '../../components/outputs/DeleteFormatDialog';
import { describeOutputKind, OUTPUT_KIND_APPEARANCES } from '../../config/outputKinds';
import { useDeleteOutputFormat, useOutputFormats } from '../../hooks/outputs/useOutputFormats';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/apiTypes';
import { joinDetails } from '../../utils/format';
import { describeOutputError } from '../../utils/outputs/describeOutputError';
import { filterBySearch } from '../../utils/search';

type OutputFormat = Schemas['OutputFormat'];

const MIN_SEARCHABLE_COUNT = 8;

function describeFormat(format: OutputFormat): string {
  return joinDetails(
    describeOutputKind(format.kind, format.fileType),
    format.templateName,
    format.mergeByWorkOrder && 'Merged by work order',
    format.settings.includeAuditTrail && 'With audit trail',
  );
}

function describeUsages({ usages }: OutputFormat): string {
  const templateNames = [...new Set(usages.map(usage => usage.templateName))];
  return usages.length === 0 ? 'Not in a workflow yet' : `Used for ${templateNames.join(', ')}`;
}

export function OutputFormatsScreen({
  navigation,
}: ScreenProps<'OutputFormats'>): React.JSX.Element {
  const { isPhone } = useLayout();
  const formatsQuery = useOutputFormats();
  const deletion = useDeleteOutputFormat();
  const [search, setSearch] = useState('');
  const [formatIdToDelete, setFormatIdToDelete] = useState<string | null>(null);
  const formatToDelete = formatsQuery.data?.find(format => format.id === formatIdToDelete);
  const newFormatAction = {
    label: 'New format',
    icon: 'add',
    onPress: () => navigation.navigate('OutputFormatEditor'),
  } as const;

  function renderFormat(format: OutputFormat): React.JSX.Element {
    const openEditor = (): void =>
      navigation.navigate('OutputFormatEditor', { formatId: format.id });
    return (
      <ListCard
        title={format.name}
        subtitle={describeFormat(format)}
        leading={<IconTile icon={OUTPUT_KIND_APPEARANCES[format.kind].icon} />}
        detail={
          <AppText variant={isPhone ? 'caption' : 'body'} color="muted" numberOfLines={2}>
            {describeUsages(format)}
          </AppText>
        }
        onPress={openEditor}
        action={
          <ActionMenu
            title={format.name}
            actions={[
              { label: 'Edit', icon: 'edit', onPress: openEditor },
              {
                label: 'Duplicate',
                icon: 'content-copy',
                onPress: () =>
                  navigation.navigate('OutputFormatEditor', { copiedFormatId: format.id }),
              },
              {
                label: 'Delete',
                icon: 'delete-outline',
                isDestructive: true,
                onPress: () => {
                  deletion.reset();
                  setFormatIdToDelete(format.id);
                },
              },
            ]}
          />
        }
      />
    );
  }

  function renderFormats(formats: OutputFormat[]): React.JSX.Element {
    if (formats.length === 0) {
      return (
        <EmptyState
          icon="description"
          title="No output formats yet"
          message="A format turns a submitted form into a PDF, an invoice or a data file. A workflow then delivers it."
          action={newFormatAction}
        />
      );
    }
    const isSearchable = formats.length >= MIN_SEARCHABLE_COUNT || search !== '';
    return (
      <ScreenList
        data={filterBySearch(formats, search, format => `${format.name} ${describeFormat(format)}`)}
        keyExtractor={format => format.id}
        renderItem={({ item }) => renderFormat(item)}
        ListHeaderComponent={
          isSearchable ? (
            <SearchField placeholder="Search formats" value={search} onChangeText={setSearch} />
          ) : null
        }
        ListEmptyComponent={<NoMatches subject="formats" onClear={() => setSearch('')} />}
      />
    );
  }

  return (
    <Screen
      title="Output formats"
      subtitle={!isPhone && 'The documents and files that a submitted form becomes'}
      primaryAction={Boolean(formatsQuery.data?.length) && newFormatAction}
    >
      <QueryView query={formatsQuery}>{renderFormats}</QueryView>
      {formatToDelete && (
        <DeleteFormatDialog
          format={formatToDelete}
          isDeleting={deletion.isPending}
          error={deletion.error && describeOutputError(deletion.error)}
          onDelete={() =>
            deletion.mutate(formatToDelete.id, {
              onSuccess: () => showToast('success', 'Format deleted', formatToDelete.name),
            })
          }
          onClose={() => setFormatIdToDelete(null)}
        />
      )}
    </Screen>
  );
}
