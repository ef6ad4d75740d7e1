import { useState } from 'react';
import { View } from 'react-native';
import { ApprovalCard } from '../../components/approvals/ApprovalCard';
import { EmptyState, IconButton, QueryView, Screen, ScreenList } from '../../components/base';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { LoadMoreButton } from '../../components/workflow/LoadMoreButton';
import { useLayout } from '../../hooks/useLayout';
import { useApprovalQueue, useRefreshApprovals } from '../../hooks/workflow/useApprovals';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/format';
import type { ApprovalSummary } from '../../utils/workflow/describeApproval';
import { ApprovalReview } from './ApprovalReview';
import { styles } from './ApprovalsScreen.styles';

function describeQueue(count: number): string {
  return count === 0
    ? 'Nothing is waiting for you'
    : `${formatCount(count, 'form is', 'forms are')} waiting for you`;
}

export function ApprovalsScreen({ navigation }: ScreenProps<'Approvals'>): React.JSX.Element {
  const { isPhone } = useLayout();
  const queue = useApprovalQueue();
  const refreshApprovals = useRefreshApprovals();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  // The selection is stored, so that a refresh never swaps the form under review.
  const firstId = queue.data?.items.at(0)?.id;
  if (!isPhone && selectedId === null && firstId) {
    setSelectedId(firstId);
  }

  function renderList(approvals: ApprovalSummary[]): React.JSX.Element {
    return (
      <ScreenList
        {...(!isPhone && selectedId !== null && { contentContainerStyle: styles.sideListContent })}
        data={approvals}
        keyExtractor={approval => approval.id}
        renderItem={({ item }) => (
          <ApprovalCard
            approval={item}
            isSelected={!isPhone && item.id === selectedId}
            onPress={() =>
              isPhone
                ? navigation.navigate('Approval', { approvalId: item.id })
                : setSelectedId(item.id)
            }
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="fact-check"
            tone="success"
            title="No forms to approve"
            message="Forms that need your approval appear here as soon as they are submitted."
          />
        }
        ListFooterComponent={<LoadMoreButton label="Show more" query={queue} />}
      />
    );
  }

  function renderQueue(approvals: ApprovalSummary[]): React.JSX.Element {
    if (isPhone || selectedId === null) {
      return renderList(approvals);
    }
    const next = approvals.find(approval => approval.id !== selectedId);
    return (
      <View style={styles.columns}>
        {approvals.length > 0 && <View style={styles.sideList}>{renderList(approvals)}</View>}
        <ApprovalReview
          key={selectedId}
          approvalId={selectedId}
          nextAction={next && { label: 'Review next form', onPress: () => setSelectedId(next.id) }}
        />
      </View>
    );
  }

  return (
    <Screen
      title="Approvals"
      subtitle={queue.data && describeQueue(queue.data.totalCount)}
      actions={<IconButton icon="refresh" label="Refresh" onPress={refreshApprovals} />}
      banner={<OfflineBanner message="Approving needs a connection." />}
    >
      <QueryView query={queue}>{({ items }) => renderQueue(items)}</QueryView>
    </Screen>
  );
}
