import { useDeliveryAlerts } from '../../hooks/workflow/useDeliveries';
import { formatCount } from '../../utils/format';
import { AppText, EmptyState, QueryView, ScreenList } from '../base';
import { DeliveryJobCard } from './DeliveryJobCard';

interface AlertListProps {
  header: React.JSX.Element;
  onOpenTarget: (targetId: string) => void;
}

export function AlertList({ header, onOpenTarget }: AlertListProps): React.JSX.Element {
  const alerts = useDeliveryAlerts();
  const hiddenCount = alerts.data ? alerts.data.totalCount - alerts.data.items.length : 0;
  return (
    <ScreenList
      data={alerts.data?.items}
      keyExtractor={job => job.id}
      renderItem={({ item }) => (
        <DeliveryJobCard job={item} isDismissible onOpenTarget={onOpenTarget} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={alerts} isInline>
          {() => (
            <EmptyState
              icon="check-circle"
              tone="success"
              title="No delivery problems"
              message="If a document cannot be delivered, you get a notification and it appears here."
            />
          )}
        </QueryView>
      }
      ListFooterComponent={
        hiddenCount > 0 ? (
          <AppText color="muted">
            The log lists {formatCount(hiddenCount, 'older failure')}.
          </AppText>
        ) : null
      }
    />
  );
}
