import { useState } from 'react';
import {
  ActionMenu,
  AppText,
  EmptyState,
  IconTile,
  ListCard,
  QueryView,
  Screen,
  ScreenList,
  type ButtonProps,
} from '../../components/base';
import {
  DeleteLookupListDialog,
  RenameLookupListDialog,
} from '../../components/lookups/LookupListDialogs';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { useLookupLists } from '../../hooks/useLookupLists';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/apiTypes';
import { formatCount, formatRelativeDay, joinDetails } from '../../utils/format';

type LookupList = Schemas['LookupList'];

export function LookupListsScreen({ navigation }: ScreenProps<'LookupLists'>): React.JSX.Element {
  const listsQuery = useLookupLists();
  const [dialog, setDialog] = useState<{ kind: 'rename' | 'delete'; list: LookupList } | null>(
    null,
  );
  const importAction: ButtonProps = {
    label: 'Import a list',
    icon: 'upload-file',
    onPress: () => navigation.navigate('LookupImport'),
  };

  function renderList(list: LookupList): React.JSX.Element {
    return (
      <ListCard
        title={list.name}
        subtitle={joinDetails(
          formatCount(list.rowCount, 'row'),
          `updated ${formatRelativeDay(list.updatedAt)}`,
        )}
        leading={<IconTile icon="list-alt" tone="primary" />}
        detail={
          <AppText color="muted" numberOfLines={2}>
            {list.columns.map(column => column.name).join(', ')}
          </AppText>
        }
        onPress={() => navigation.navigate('LookupList', { listId: list.id })}
        action={
          <ActionMenu
            title={list.name}
            actions={[
              {
                label: 'Update from a file',
                icon: 'upload-file',
                onPress: () => navigation.navigate('LookupImport', { listId: list.id }),
              },
              { label: 'Rename', icon: 'edit', onPress: () => setDialog({ kind: 'rename', list }) },
              {
                label: 'Delete',
                icon: 'delete',
                isDestructive: true,
                onPress: () => setDialog({ kind: 'delete', list }),
              },
            ]}
          />
        }
      />
    );
  }

  return (
    <Screen
      title="Lookup lists"
      subtitle="Customers, parts and prices that forms can search"
      primaryAction={Boolean(listsQuery.data?.length) && importAction}
      banner={<OfflineBanner message="Changing lists needs a connection." />}
    >
      <QueryView query={listsQuery}>
        {lists => (
          <ScreenList
            data={lists}
            keyExtractor={list => list.id}
            renderItem={({ item }) => renderList(item)}
            ListEmptyComponent={
              <EmptyState
                icon="list-alt"
                title="No lookup lists yet"
                message="Import a spreadsheet of customers or parts. A form can then search it offline and fill in the address or price."
                action={importAction}
              />
            }
          />
        )}
      </QueryView>
      {dialog?.kind === 'rename' && (
        <RenameLookupListDialog list={dialog.list} onClose={() => setDialog(null)} />
      )}
      {dialog?.kind === 'delete' && (
        <DeleteLookupListDialog list={dialog.list} onClose={() => setDialog(null)} />
      )}
    </Screen>
  );
}
