import { EmptyState, QueryView, Screen, ScreenScroll } from '../../components/base';
import { LookupListBrowser } from '../../components/lookups/LookupListBrowser';
import { useLookupLists } from '../../hooks/useLookupLists';
import type { ScreenProps } from '../../navigation/types';
import { formatCount, formatRelativeDay } from '../../utils/format';

export function LookupListScreen({
  navigation,
  route,
}: ScreenProps<'LookupList'>): React.JSX.Element {
  const { listId } = route.params;
  const listsQuery = useLookupLists();
  const list = listsQuery.data?.find(({ id }) => id === listId);
  return (
    <Screen
      title={list?.name ?? 'Lookup list'}
      subtitle={
        list &&
        `${formatCount(list.rowCount, 'row')} · updated ${formatRelativeDay(list.updatedAt)}`
      }
      onBack={navigation.goBack}
      primaryAction={
        list && {
          label: 'Update from a file',
          icon: 'upload-file',
          onPress: () => navigation.navigate('LookupImport', { listId }),
        }
      }
    >
      <QueryView query={listsQuery}>
        {() => (
          <ScreenScroll>
            {list ? (
              <LookupListBrowser list={list} />
            ) : (
              <EmptyState icon="list-alt" title="This list has been deleted" />
            )}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
