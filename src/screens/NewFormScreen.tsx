import { useState } from 'react';
import {
  EmptyState,
  IconTile,
  ListCard,
  NoMatches,
  Screen,
  ScreenList,
  SearchField,
} from '../components/base';
import { OfflineBanner } from '../components/status/OfflineBanner';
import { useDraftStarter } from '../hooks/useDraftStarter';
import { useWorkspace } from '../hooks/useWorkspace';
import { useAccount } from '../hooks/useWorkspaceState';
import type { ScreenProps } from '../navigation/types';
import { joinDetails } from '../utils/format';
import { filterBySearch } from '../utils/search';

const MAX_TEMPLATE_COUNT_WITHOUT_SEARCH = 6;

export function NewFormScreen({ navigation }: ScreenProps<'NewForm'>): React.JSX.Element {
  const workspace = useWorkspace();
  const { templates, user } = useAccount();
  const [query, setQuery] = useState('');
  const { startDraft } = useDraftStarter({
    createDraft: workspace.createDraft,
    openDraft: formId => navigation.replace('FormEditor', { formId }),
    errorTitle: 'The form could not be started',
  });

  function renderEmptyList(): React.JSX.Element {
    if (templates.length > 0) {
      return <NoMatches subject="templates" onClear={() => setQuery('')} />;
    }
    return (
      <EmptyState
        icon="description"
        title="No templates yet"
        message={
          user.role === 'admin'
            ? 'Publish a template under Templates, and it appears here for everyone.'
            : 'Your administrator has not published a template, or it has not been downloaded yet.'
        }
        action={{
          label: 'Check again',
          icon: 'sync',
          variant: 'secondary',
          onPress: () => workspace.syncNow('manual'),
        }}
      />
    );
  }

  return (
    <Screen
      title="New form"
      subtitle="Choose a template"
      onBack={navigation.goBack}
      banner={<OfflineBanner message="These templates work without signal." />}
    >
      <ScreenList
        data={filterBySearch(templates, query, item => joinDetails(item.name, item.description))}
        keyExtractor={template => template.id}
        renderItem={({ item }) => (
          <ListCard
            title={item.name}
            subtitle={item.description ?? undefined}
            leading={<IconTile icon="description" />}
            onPress={() => startDraft(item.id)}
          />
        )}
        ListHeaderComponent={
          templates.length > MAX_TEMPLATE_COUNT_WITHOUT_SEARCH ? (
            <SearchField placeholder="Search templates" value={query} onChangeText={setQuery} />
          ) : null
        }
        ListEmptyComponent={renderEmptyList()}
      />
    </Screen>
  );
}
