import { useState } from 'react';
import { useResendDelivery } from '../../hooks/workflow/useDeliveries';
import { describeError } from '../../utils/describeError';
import { isWithheldInvoiceCode } from '../../utils/outputs/describeOutputError';
import { describeDestination, type DeliveryJob } from '../../utils/workflow/describeDelivery';
import { Button, ConfirmDialog, showToast, TextField } from '../base';
import { WithheldInvoiceActions } from './WithheldInvoiceActions';

const ERROR_TEXTS = {
  deliveryNotFailed: 'This has already been resent.',
  invalidRequest: 'Enter an address such as name@example.com.',
};

/** Resends a failed or retrying job, if that can help. For an email it first offers to correct the address. */
export function ResendButton({ job }: { job: DeliveryJob }): React.ReactNode {
  const resending = useResendDelivery(job.id);
  const [address, setAddress] = useState<string | null>(null);

  function confirmResend(): void {
    setAddress(null);
    showToast('success', 'Sending again');
  }

  function startResend(): void {
    if (job.recipientAddress !== null) {
      setAddress(job.recipientAddress);
      return;
    }
    resending.mutate(
      {},
      {
        onSuccess: confirmResend,
        onError: error => showToast('danger', 'Not resent', describeError(error, ERROR_TEXTS)),
      },
    );
  }

  if (job.lastErrorCode === 'targetDeleted') {
    return null;
  }
  if (isWithheldInvoiceCode(job.lastErrorCode)) {
    return <WithheldInvoiceActions job={job} />;
  }
  return (
    <>
      <Button
        label="Resend"
        aria-label={`Resend ${describeDestination(job)}`}
        icon="replay"
        variant="secondary"
        isLoading={resending.isPending}
        onPress={startResend}
      />
      {address !== null && (
        <ConfirmDialog
          title={`Resend ${job.formatName}`}
          confirmLabel="Send"
          isLoading={resending.isPending}
          onClose={() => setAddress(null)}
          onConfirm={() =>
            resending.mutate({ recipientAddress: address.trim() }, { onSuccess: confirmResend })
          }
        >
          <TextField
            label="Email address"
            hint="Correct it if it was wrong. The form itself does not change."
            value={address}
            onChangeText={setAddress}
            error={resending.error && describeError(resending.error, ERROR_TEXTS)}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
