import { useNavigation } from '@react-navigation/native';
import { useIssueInvoice } from '../../hooks/workflow/useDeliveries';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../utils/describeError';
import type { DeliveryJob } from '../../utils/workflow/describeDelivery';
import { Button, showToast } from '../base';

const ERROR_TEXTS = {
  invoiceWithheld: 'This older form may still hold charges that the format does not read.',
  invoiceTotalMismatch: 'The total on the form still differs. Edit the format first.',
  invoiceNotRouted: 'This form’s route has no invoice format. Add one under Workflows.',
  invoiceEmpty: 'The format finds no charges on this form.',
  notFound: 'This invoice has already been issued.',
};

/** Leads to the format of a withheld invoice, and issues the invoice once that is corrected. */
export function WithheldInvoiceActions({ job }: { job: DeliveryJob }): React.JSX.Element {
  const navigation = useNavigation<ScreenProps<'Delivery'>['navigation']>();
  const issuing = useIssueInvoice(job);

  function issueInvoice(): void {
    issuing.mutate(undefined, {
      onSuccess: () => showToast('success', 'Invoice issued'),
      onError: error => showToast('danger', 'Not issued', describeError(error, ERROR_TEXTS)),
    });
  }

  return (
    <>
      <Button
        label="Edit format"
        variant="link"
        onPress={() => navigation.navigate('OutputFormatEditor', { formatId: job.formatId })}
      />
      <Button
        label="Issue invoice"
        icon="receipt-long"
        variant="secondary"
        isLoading={issuing.isPending}
        onPress={issueInvoice}
      />
    </>
  );
}
