import { useAccount } from '../../hooks/useWorkspaceState';
import { useFormDeliveries } from '../../hooks/workflow/useDeliveries';
import { joinDetails } from '../../utils/format';
import { AppText, Card, QueryView } from '../base';
import { DeliveryJobRow } from './DeliveryJobRow';
import { ResendButton } from './ResendButton';

/** A card that shows where a form's documents were sent. It does not scroll. */
export function FormDeliveries({ formId }: { formId: string }): React.JSX.Element {
  const isAdmin = useAccount().user.role === 'admin';
  const deliveries = useFormDeliveries(formId);
  return (
    <Card title="Delivery">
      <QueryView query={deliveries} isInline>
        {jobs =>
          jobs.length === 0 ? (
            <AppText color="muted">Nothing has been sent for this form.</AppText>
          ) : (
            jobs.map(job => (
              <DeliveryJobRow
                key={job.id}
                job={job}
                title={job.targetName ?? 'Archive'}
                subtitle={joinDetails(job.formatName, job.recipientAddress)}
                actions={isAdmin && job.lastErrorCode !== null && <ResendButton job={job} />}
              />
            ))
          )
        }
      </QueryView>
    </Card>
  );
}
