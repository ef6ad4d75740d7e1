import { useState } from 'react';
import { usePublishTemplate, type PublishResult } from '../../hooks/templates/usePublishTemplate';
import type { Schemas } from '../../services/api/apiTypes';
import type { Autosave } from '../../services/builder/autosave';
import { describeError } from '../../utils/describeError';
import { ConfirmDialog } from '../base';
import { useBuilder } from './BuilderContext';
import { describeBrokenUsage, describeIssue, type Problem } from './problems';
import { ProblemsDialog } from './ProblemsDialog';

interface PublishFlowProps {
  autosave: Autosave;
  record: Schemas['Template'];
  onPublished: (template: Schemas['Template']) => void;
  onClose: () => void;
}

/** Lists what prevents publishing, or asks for confirmation and publishes. Mount it to start. */
export function PublishFlow({
  autosave,
  record,
  onPublished,
  onClose,
}: PublishFlowProps): React.JSX.Element {
  const { draft, template, issues, selectItem } = useBuilder(state => state);
  const publish = usePublishTemplate(autosave);
  const [serverProblems, setServerProblems] = useState<Problem[]>([]);
  const problems = [...issues.map(issue => describeIssue(template, issue)), ...serverProblems];

  function handleResult(result: PublishResult): void {
    if (result.status === 'published') {
      onPublished(result.template);
    } else if (result.status === 'refused') {
      setServerProblems([
        ...result.issues.map(issue => describeIssue(template, issue)),
        ...result.usages.map(usage => describeBrokenUsage(template, usage)),
      ]);
    } else {
      onClose();
    }
  }

  if (problems.length > 0) {
    return <ProblemsDialog problems={problems} onSelect={selectItem} onClose={onClose} />;
  }
  return (
    <ConfirmDialog
      title={`Publish “${draft.name}”?`}
      message={
        record.status === 'published'
          ? 'New forms will use this version. Forms that are already open keep theirs.'
          : 'Everyone in your organisation will find it under New form.'
      }
      confirmLabel="Publish now"
      isLoading={publish.isPending}
      error={publish.error && describeError(publish.error)}
      onClose={onClose}
      onConfirm={() => publish.mutate(undefined, { onSuccess: handleResult })}
    />
  );
}
