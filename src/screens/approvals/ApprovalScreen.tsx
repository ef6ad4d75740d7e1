import { Screen } from '../../components/base';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { useApproval, useApprovalQueue } from '../../hooks/workflow/useApprovals';
import type { ScreenProps } from '../../navigation/types';
import { describeSubmission, getApprovalHeading } from '../../utils/workflow/describeApproval';
import { ApprovalReview } from './ApprovalReview';

/** One approval on a screen of its own, as on a phone. */
export function ApprovalScreen({ navigation, route }: ScreenProps<'Approval'>): React.JSX.Element {
  const { approvalId } = route.params;
  const { data: approval } = useApproval(approvalId);
  const next = useApprovalQueue().data?.items.find(({ id }) => id !== approvalId);
  return (
    <Screen
      title={approval ? getApprovalHeading(approval) : 'Approval'}
      subtitle={approval && describeSubmission(approval)}
      onBack={navigation.goBack}
      banner={<OfflineBanner message="Approving needs a connection." />}
    >
      <ApprovalReview
        key={approvalId}
        approvalId={approvalId}
        nextAction={
          next
            ? {
                label: 'Review next form',
                onPress: () => navigation.setParams({ approvalId: next.id }),
              }
            : { label: 'Done', onPress: navigation.goBack }
        }
      />
    </Screen>
  );
}
