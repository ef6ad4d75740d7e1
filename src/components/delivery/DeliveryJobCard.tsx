import { useDismissAlert } from '../../hooks/workflow/useDeliveries';
import { describeError } from '../../utils/describeError';
import { joinDetails } from '../../utils/format';
import {
  describeDestination,
  getDeliveryFormHeading,
  type DeliveryJob,
} from '../../utils/workflow/describeDelivery';
import { Button, Card, showToast } from '../base';
import { DeliveryJobRow } from './DeliveryJobRow';
import { ResendButton } from './ResendButton';

interface DeliveryJobCardProps {
  job: DeliveryJob;
  isDismissible?: boolean;
  onOpenTarget: (targetId: string) => void;
}

export function DeliveryJobCard({
  job,
  isDismissible = false,
  onOpenTarget,
}: DeliveryJobCardProps): React.JSX.Element {
  const dismissal = useDismissAlert(job.id);
  const { targetId } = job;
  const isTargetDeleted = job.lastErrorCode === 'targetDeleted';

  function dismissAlert(): void {
    dismissal.mutate(undefined, {
      onSuccess: () => showToast('info', 'Alert dismissed', 'You can still find it in the log.'),
      onError: error => showToast('danger', 'Not dismissed', describeError(error)),
    });
  }

  return (
    <Card>
      <DeliveryJobRow
        job={job}
        title={joinDetails(getDeliveryFormHeading(job), job.workOrder)}
        subtitle={describeDestination(job)}
        actions={
          job.lastErrorCode !== null && (
            <>
              {isDismissible && (
                <Button
                  label="Dismiss"
                  variant="link"
                  isLoading={dismissal.isPending}
                  onPress={dismissAlert}
                />
              )}
              {targetId !== null && !isTargetDeleted && (
                <Button label="Edit target" variant="link" onPress={() => onOpenTarget(targetId)} />
              )}
              <ResendButton job={job} />
            </>
          )
        }
      />
    </Card>
  );
}
