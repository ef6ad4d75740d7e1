import { useState } from 'react';
import { PillGroup, Screen, showToast, type ButtonProps } from '../../components/base';
import { AlertList } from '../../components/delivery/AlertList';
import { DeliveryLog } from '../../components/delivery/DeliveryLog';
import { TargetKindSheet } from '../../components/delivery/TargetKindSheet';
import { TargetList } from '../../components/delivery/TargetList';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { useDeliveryAlerts, useResendAlerts } from '../../hooks/workflow/useDeliveries';
import { useDeliveryTargets } from '../../hooks/workflow/useDeliveryTargets';
import type { ScreenProps } from '../../navigation/types';
import { describeError } from '../../utils/describeError';
import { formatCount } from '../../utils/format';

type Tab = 'targets' | 'log' | 'alerts';

export function DeliveryScreen({ navigation }: ScreenProps<'Delivery'>): React.JSX.Element {
  const alertCount = useDeliveryAlerts().data?.totalCount ?? 0;
  const hasTargets = Boolean(useDeliveryTargets().data?.items.length);
  const [tab, setTab] = useState<Tab>(alertCount > 0 ? 'alerts' : 'targets');
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const resending = useResendAlerts();

  function openTarget(targetId: string): void {
    navigation.navigate('DeliveryTarget', { targetId });
  }

  function resendAlerts(): void {
    resending.mutate(undefined, {
      onSuccess: ({ resentCount }) =>
        resentCount === 0
          ? showToast('info', 'Nothing was sent', 'Withheld invoices are issued one at a time.')
          : showToast('success', `Sending ${formatCount(resentCount, 'document')} again`),
      onError: error => showToast('danger', 'Not resent', describeError(error)),
    });
  }

  const primaryActions: Record<Tab, ButtonProps | false> = {
    targets: hasTargets && {
      label: 'Add target',
      icon: 'add',
      onPress: () => setIsChoosingKind(true),
    },
    log: false,
    alerts: alertCount > 1 && {
      label: 'Resend all',
      icon: 'replay',
      isLoading: resending.isPending,
      onPress: resendAlerts,
    },
  };
  const header = (
    <PillGroup<Tab>
      label="View"
      value={tab}
      onChange={setTab}
      options={[
        { value: 'targets', label: 'Targets' },
        { value: 'log', label: 'Log' },
        { value: 'alerts', label: alertCount > 0 ? `Alerts (${alertCount})` : 'Alerts' },
      ]}
    />
  );

  return (
    <Screen
      title="Delivery"
      subtitle="Where finished documents go"
      primaryAction={primaryActions[tab]}
      banner={<OfflineBanner message="Delivery needs a connection." />}
    >
      {tab === 'targets' && (
        <TargetList header={header} onOpen={openTarget} onAdd={() => setIsChoosingKind(true)} />
      )}
      {tab === 'log' && <DeliveryLog header={header} onOpenTarget={openTarget} />}
      {tab === 'alerts' && <AlertList header={header} onOpenTarget={openTarget} />}
      <TargetKindSheet
        isVisible={isChoosingKind}
        onClose={() => setIsChoosingKind(false)}
        onSelect={kind => navigation.navigate('NewDeliveryTarget', { kind })}
      />
    </Screen>
  );
}
