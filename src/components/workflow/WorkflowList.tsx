import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { useWorkflowList } from '../../hooks/workflow/useWorkflows';
import type { Schemas } from '../../services/api/apiTypes';
import { formatCount, joinDetails } from '../../utils/format';
import { filterBySearch } from '../../utils/search';
import {
  Badge,
  EmptyState,
  IconTile,
  ListCard,
  NoMatches,
  QueryView,
  ScreenList,
  SearchField,
} from '../base';

const MAX_COUNT_WITHOUT_SEARCH = 8;

const STATUS_NOTES = { draft: 'Not published', published: null, retired: 'Retired' };

function WorkflowCard({
  workflow,
  onPress,
}: {
  workflow: Schemas['WorkflowSummary'];
  onPress: () => void;
}): React.JSX.Element {
  const { templateName, templateStatus, routes } = workflow;
  const { isPhone } = useLayout();
  const hasRoutes = routes.length > 0;
  return (
    <ListCard
      title={templateName}
      subtitle={joinDetails(
        STATUS_NOTES[templateStatus],
        hasRoutes
          ? routes.map(route => route.name).join(', ')
          : 'Submitted forms only go to the archive',
      )}
      leading={<IconTile icon="alt-route" tone={hasRoutes ? 'primary' : 'neutral'} />}
      trailing={
        <View style={styles.badges}>
          {!isPhone && routes.some(route => route.hasApprover) && (
            <Badge label="Approval" tone="info" icon="fact-check" />
          )}
          <Badge
            label={hasRoutes ? formatCount(routes.length, 'route') : 'No routes'}
            tone={hasRoutes ? 'primary' : 'neutral'}
          />
        </View>
      }
      onPress={onPress}
    />
  );
}

interface WorkflowListProps {
  header: React.JSX.Element;
  onOpen: (templateId: string) => void;
  onOpenTemplates: () => void;
}

export function WorkflowList({
  header,
  onOpen,
  onOpenTemplates,
}: WorkflowListProps): React.JSX.Element {
  const list = useWorkflowList();
  const [query, setQuery] = useState('');
  const workflows = list.data ?? [];
  return (
    <ScreenList
      data={filterBySearch(workflows, query, workflow => workflow.templateName)}
      keyExtractor={workflow => workflow.templateId}
      renderItem={({ item }) => (
        <WorkflowCard workflow={item} onPress={() => onOpen(item.templateId)} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {workflows.length > MAX_COUNT_WITHOUT_SEARCH && (
            <SearchField placeholder="Search workflows" value={query} onChangeText={setQuery} />
          )}
        </View>
      }
      ListEmptyComponent={
        <QueryView query={list} isInline>
          {() =>
            query ? (
              <NoMatches subject="workflows" onClear={() => setQuery('')} />
            ) : (
              <EmptyState
                icon="alt-route"
                title="Start with a template"
                message="Each template has a workflow that says who approves its forms and where they are sent."
                action={{ label: 'Go to Templates', onPress: onOpenTemplates }}
              />
            )
          }
        </QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  badges: { flexDirection: 'row', gap: spacing.sm },
});
