import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useReassignment, type ApprovalQueue } from '../../hooks/workflow/useApprovals';
import { useApprovers } from '../../hooks/workflow/useWorkflows';
import { describeError } from '../../utils/describeError';
import { formatAge, joinDetails } from '../../utils/format';
import {
  APPROVAL_ERROR_TEXTS,
  describeSubmission,
  getApprovalHeading,
  type ApprovalSummary,
} from '../../utils/workflow/describeApproval';
import {
  AppText,
  Avatar,
  Button,
  EmptyState,
  ListCard,
  OptionPicker,
  QueryView,
  ScreenList,
  showToast,
} from '../base';
import { LoadMoreButton } from '../workflow/LoadMoreButton';

interface PendingApprovalListProps {
  header: React.JSX.Element;
  queue: ApprovalQueue;
}

/** An administrator's view of every pending approval, with Reassign. */
export function PendingApprovalList({
  header,
  queue,
}: PendingApprovalListProps): React.JSX.Element {
  const approvers = useApprovers();
  const reassignment = useReassignment();
  const [selected, setSelected] = useState<ApprovalSummary | null>(null);

  function reassignApproval(id: string, approverId: string): void {
    reassignment.mutate(
      { id, approverId },
      {
        onSuccess: () => showToast('success', 'Approval reassigned'),
        onError: error =>
          showToast('danger', 'Not reassigned', describeError(error, APPROVAL_ERROR_TEXTS)),
      },
    );
  }

  return (
    <>
      <ScreenList
        data={queue.data?.items}
        keyExtractor={approval => approval.id}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <ListCard
            title={getApprovalHeading(item)}
            subtitle={joinDetails(item.templateName, describeSubmission(item))}
            leading={<Avatar name={item.approverName} />}
            detail={
              <AppText color="label">
                {joinDetails(`With ${item.approverName}`, formatAge(item.createdAt))}
              </AppText>
            }
            action={
              <Button
                label="Reassign"
                aria-label={`Reassign ${getApprovalHeading(item)}`}
                variant="link"
                style={styles.button}
                onPress={() => setSelected(item)}
              />
            }
          />
        )}
        ListEmptyComponent={
          <QueryView query={queue} isInline>
            {() => (
              <EmptyState
                icon="fact-check"
                tone="success"
                title="Nothing is waiting for approval"
                message="If a manager is away, you can give their approvals to someone else here."
              />
            )}
          </QueryView>
        }
        ListFooterComponent={<LoadMoreButton label="Show more" query={queue} />}
      />
      {selected && (
        <OptionPicker
          title="Who should approve it?"
          options={(approvers.data ?? [])
            .filter(user => user.id !== selected.approverId && user.id !== selected.submitterId)
            .map(user => ({ value: user.id, label: user.displayName, description: user.email }))}
          selectedValues={[]}
          emptyMessage={
            approvers.error
              ? describeError(approvers.error)
              : 'No other manager can approve this form. You can add one under Users.'
          }
          onSelect={approverId => reassignApproval(selected.id, approverId)}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: spacing.sm } });
