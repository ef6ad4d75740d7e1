import { getField } from '@triplicate/form-engine';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useFormHistory } from '../../hooks/useFormHistory';
import type { FormHistory } from '../../services/workspace/Workspace';
import { EmptyState, OptionPicker, Pill, QueryView, ScreenList } from '../base';
import { buildTimeline, type TimelineItem } from './timeline';
import { ChangeRow, StepRow } from './TimelineRows';

type HistoryFilter = 'all' | 'steps' | { fieldId: string };

/** Loads a form's changes and workflow steps. It fills its parent and scrolls by itself. */
export function FormHistoryView({ formId }: { formId: string }): React.JSX.Element {
  return (
    <QueryView query={useFormHistory(formId)}>{history => <Timeline {...history} />}</QueryView>
  );
}

function matchesFilter(item: TimelineItem, filter: HistoryFilter): boolean {
  if (typeof filter === 'object') {
    return item.kind === 'change' && item.entry.fieldId === filter.fieldId;
  }
  return filter === 'all' || item.kind === 'step';
}

function Timeline({ template, auditEntries, events, attachments }: FormHistory): React.JSX.Element {
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const [isChoosingField, setIsChoosingField] = useState(false);
  const items = useMemo(() => buildTimeline(auditEntries, events), [auditEntries, events]);

  if (items.length === 0) {
    return (
      <EmptyState
        icon="history"
        title="No changes yet"
        message="Every answer is recorded here with who entered it, when and where."
      />
    );
  }

  const filteredField = typeof filter === 'object' ? getField(template, filter.fieldId) : undefined;
  const changedFieldIds = new Set(auditEntries.map(entry => entry.fieldId));

  function renderItem({ item }: { item: TimelineItem }): React.JSX.Element | null {
    if (item.kind === 'step') {
      return <StepRow event={item.event} template={template} />;
    }
    const field = getField(template, item.entry.fieldId);
    return field ? <ChangeRow entry={item.entry} field={field} attachments={attachments} /> : null;
  }

  return (
    <View style={styles.container}>
      <ScreenList
        data={items.filter(item => matchesFilter(item, filter))}
        renderItem={renderItem}
        initialNumToRender={16}
        ListHeaderComponent={
          <View role="radiogroup" aria-label="Show" style={styles.filters}>
            <Pill
              label="Everything"
              role="radio"
              isSubtle
              isSelected={filter === 'all'}
              onPress={() => setFilter('all')}
            />
            <Pill
              label="Workflow"
              role="radio"
              isSubtle
              isSelected={filter === 'steps'}
              onPress={() => setFilter('steps')}
            />
            <Pill
              label={filteredField?.label ?? 'One field'}
              icon="filter-list"
              role="radio"
              isSubtle
              isSelected={filteredField !== undefined}
              onPress={() => setIsChoosingField(true)}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="alt-route"
            title="No workflow steps yet"
            message="Hand-overs, approvals and deliveries appear here once the form has been sent."
          />
        }
      />
      {isChoosingField && (
        <OptionPicker
          title="Show changes to"
          options={template.fields
            .filter(field => changedFieldIds.has(field.id))
            .map(field => ({ value: field.id, label: field.label }))}
          selectedValues={filteredField ? [filteredField.id] : []}
          emptyMessage="No answer has been entered yet."
          onSelect={fieldId => setFilter({ fieldId })}
          onClose={() => setIsChoosingField(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
