import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { useDeliveryLog } from '../../hooks/workflow/useDeliveries';
import type { DeliveryJob } from '../../utils/workflow/describeDelivery';
import { EmptyState, NoMatches, QueryView, ScreenList, SelectField, type Option } from '../base';
import { LoadMoreButton } from '../workflow/LoadMoreButton';
import { DeliveryJobCard } from './DeliveryJobCard';

const STATUS_OPTIONS: Option<DeliveryJob['status'] | null>[] = [
  { value: null, label: 'All deliveries' },
  { value: 'queued', label: 'Sending or retrying' },
  { value: 'sent', label: 'Sent' },
  { value: 'failed', label: 'Failed' },
];

interface DeliveryLogProps {
  header: React.JSX.Element;
  onOpenTarget: (targetId: string) => void;
}

export function DeliveryLog({ header, onOpenTarget }: DeliveryLogProps): React.JSX.Element {
  const { isPhone } = useLayout();
  const [status, setStatus] = useState<DeliveryJob['status'] | null>(null);
  const log = useDeliveryLog(status);
  return (
    <ScreenList
      data={log.data}
      keyExtractor={job => job.id}
      renderItem={({ item }) => <DeliveryJobCard job={item} onOpenTarget={onOpenTarget} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SelectField
            label="Show"
            isLabelHidden
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
            style={isPhone ? styles.phoneFilter : styles.filter}
          />
        </View>
      }
      ListEmptyComponent={
        <QueryView query={log} isInline>
          {() =>
            status ? (
              <NoMatches subject="deliveries" onClear={() => setStatus(null)} />
            ) : (
              <EmptyState
                icon="history"
                title="Nothing has been sent yet"
                message="Every document that a workflow sends is listed here."
              />
            )
          }
        </QueryView>
      }
      ListFooterComponent={<LoadMoreButton label="Show older deliveries" query={log} />}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  phoneFilter: { width: '100%' },
  filter: { minWidth: 220 },
});
