import { useState } from 'react';
import {
  EmptyState,
  NoMatches,
  PillGroup,
  QueryView,
  Screen,
  ScreenList,
  SearchBar,
  type ButtonProps,
} from '../../components/base';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { TEMPLATE_STATUSES, TemplateCard } from '../../components/templates/TemplateCard';
import { useTemplateList } from '../../hooks/templates/useTemplateQueries';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/apiTypes';
import { joinDetails } from '../../utils/format';
import { filterBySearch } from '../../utils/search';

type TemplateListItem = Schemas['TemplateListItem'];

const STATUS_OPTIONS = [
  { value: 'all', label: 'All' },
  ...Object.entries(TEMPLATE_STATUSES).map(([value, { label }]) => ({ value, label })),
];

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): React.JSX.Element {
  const templatesQuery = useTemplateList();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('all');
  const newAction: ButtonProps = {
    label: 'New template',
    icon: 'add',
    onPress: () => navigation.navigate('NewTemplate'),
  };

  function clearFilters(): void {
    setQuery('');
    setStatus('all');
  }

  function renderList(templates: TemplateListItem[]): React.JSX.Element {
    if (templates.length === 0) {
      return (
        <EmptyState
          icon="dashboard-customize"
          title="No templates yet"
          message="Start from a ready-made template, import a paper form or build your own."
          action={newAction}
        />
      );
    }
    const templatesWithStatus = templates.filter(
      item => status === 'all' || item.status === status,
    );
    return (
      <ScreenList
        data={filterBySearch(templatesWithStatus, query, item =>
          joinDetails(item.name, item.description),
        )}
        keyExtractor={template => template.id}
        renderItem={({ item }) => (
          <TemplateCard
            template={item}
            onOpen={templateId => navigation.navigate('TemplateBuilder', { templateId })}
            onPublish={() =>
              navigation.navigate('TemplateBuilder', { templateId: item.id, action: 'publish' })
            }
          />
        )}
        ListHeaderComponent={
          <SearchBar placeholder="Search templates" value={query} onChangeText={setQuery}>
            <PillGroup
              label="Status"
              options={STATUS_OPTIONS}
              value={status}
              onChange={setStatus}
            />
          </SearchBar>
        }
        ListEmptyComponent={<NoMatches subject="templates" onClear={clearFilters} />}
      />
    );
  }

  return (
    <Screen
      title="Templates"
      subtitle="The blank forms that your team fills in"
      primaryAction={templatesQuery.data?.length !== 0 && newAction}
      banner={<OfflineBanner message="Changing templates needs a connection." />}
    >
      <QueryView query={templatesQuery}>{renderList}</QueryView>
    </Screen>
  );
}
