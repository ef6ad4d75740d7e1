import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { useAccount } from '../../hooks/useWorkspaceState';
import { useFormDeliveries } from '../../hooks/workflow/useDeliveries';
import { describeDestination } from '../../utils/workflow/describeDelivery';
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
              <View key={job.id} style={styles.row}>
                <DeliveryJobRow
                  job={job}
                  title={job.targetName ?? 'Archive'}
                  subtitle={job.recipientAddress ? describeDestination(job) : job.formatName}
                  actions={isAdmin && job.lastErrorCode !== null && <ResendButton job={job} />}
                />
              </View>
            ))
          )
        }
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
});
