import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  EmptyState,
  IconTile,
  ListCard,
  NoMatches,
  Screen,
  ScreenList,
  SearchField,
  showToast,
} from '../components/base';
import { OfflineBanner } from '../components/status/OfflineBanner';
import { useWorkspace } from '../hooks/useWorkspace';
import { useAccount } from '../hooks/useWorkspaceState';
import type { ScreenProps } from '../navigation/types';
import { describeError } from '../utils/describeError';
import { joinDetails } from '../utils/format';
import { filterBySearch } from '../utils/search';

const MAX_TEMPLATE_COUNT_WITHOUT_SEARCH = 6;

export function NewFormScreen({ navigation }: ScreenProps<'NewForm'>): React.JSX.Element {
  const workspace = useWorkspace();
  const { templates, user } = useAccount();
  const [query, setQuery] = useState('');
  const createDraft = useMutation({
    mutationFn: (templateId: string) => workspace.createDraft(templateId),
    onSuccess: formId => navigation.replace('FormEditor', { formId }),
    onError: error => showToast('danger', 'The form could not be started', describeError(error)),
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
            onPress={() => !createDraft.isPending && createDraft.mutate(item.id)}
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
