import { useState } from 'react';
import { PendingApprovalList } from '../../components/approvals/PendingApprovalList';
import { PillGroup, Screen } from '../../components/base';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { WorkflowList } from '../../components/workflow/WorkflowList';
import { useApprovalQueue } from '../../hooks/workflow/useApprovals';
import type { ScreenProps } from '../../navigation/types';

type Tab = 'workflows' | 'approvals';

export function WorkflowsScreen({ navigation }: ScreenProps<'Workflows'>): React.JSX.Element {
  const [tab, setTab] = useState<Tab>('workflows');
  const queue = useApprovalQueue();
  const pendingCount = queue.data?.totalCount ?? 0;
  const header = (
    <PillGroup<Tab>
      label="View"
      value={tab}
      onChange={setTab}
      options={[
        { value: 'workflows', label: 'Workflows' },
        {
          value: 'approvals',
          label: pendingCount > 0 ? `Awaiting approval (${pendingCount})` : 'Awaiting approval',
        },
      ]}
    />
  );
  return (
    <Screen
      title="Workflows"
      subtitle="What happens after a form is submitted"
      banner={<OfflineBanner message="Workflows need a connection." />}
    >
      {tab === 'workflows' ? (
        <WorkflowList
          header={header}
          onOpen={templateId => navigation.navigate('WorkflowBuilder', { templateId })}
          onOpenTemplates={() => navigation.navigate('Templates')}
        />
      ) : (
        <PendingApprovalList header={header} queue={queue} />
      )}
    </Screen>
  );
}
