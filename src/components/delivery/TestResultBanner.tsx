import { useAccount } from '../../hooks/useWorkspaceState';
import type { Schemas } from '../../services/api/apiTypes';
import { DELIVERY_FAILURE_TEXTS } from '../../utils/workflow/describeDelivery';
import type { TargetKind } from '../../utils/workflow/targetKinds';
import { Banner } from '../base';

interface TestResultBannerProps {
  kind: TargetKind;
  result: Schemas['DeliveryTestResult'];
}

export function TestResultBanner({
  kind,
  result: { failure },
}: TestResultBannerProps): React.JSX.Element {
  const { user } = useAccount();
  if (failure) {
    return (
      <Banner
        tone="danger"
        title="Saved, but the test failed."
        message={DELIVERY_FAILURE_TEXTS[failure.code]}
      />
    );
  }
  return (
    <Banner
      tone="success"
      title="Saved and tested."
      message={
        kind === 'email'
          ? `A test email went to you, at ${user.email}.`
          : 'A small test file was delivered.'
      }
    />
  );
}
