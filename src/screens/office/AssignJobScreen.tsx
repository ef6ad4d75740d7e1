import { useState } from 'react';
import {
  Button,
  EmptyState,
  Screen,
  ScreenScroll,
  showToast,
  SheetSkeleton,
} from '../../components/base';
import { AssignDialog } from '../../components/dispatch/AssignDialog';
import { FormView } from '../../components/form/FormView';
import { NotSavedBanner } from '../../components/status/NotSavedBanner';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { useAssignDraft, type Assignment } from '../../hooks/office/useDispatchActions';
import { useEditSession } from '../../hooks/useEditSession';
import { useAccount } from '../../hooks/useWorkspaceState';
import type { ScreenProps } from '../../navigation/types';
import { describeResults } from '../../utils/describeDispatch';

/** Pre-fills one of the user's drafts and assigns it. Leaving early keeps the draft in the Inbox. */
export function AssignJobScreen({
  navigation,
  route,
}: ScreenProps<'AssignJob'>): React.JSX.Element {
  const { organisation } = useAccount();
  const editing = useEditSession(route.params.formId);
  const assignDraft = useAssignDraft(
    editing.status === 'ready' ? editing.formId : route.params.formId,
  );
  const [isAssigning, setIsAssigning] = useState(false);

  function assignJob(assignment: Assignment): void {
    assignDraft.mutate(assignment, {
      onSuccess(results) {
        const { refusalText } = describeResults(results, 'assigned');
        showToast(refusalText ? 'warning' : 'success', refusalText ?? 'Job assigned');
        navigation.popTo('Dispatch');
      },
    });
  }

  if (editing.status !== 'ready') {
    return (
      <Screen title="New job" onBack={navigation.goBack}>
        <ScreenScroll>
          {editing.status === 'loading' ? (
            <SheetSkeleton />
          ) : (
            <EmptyState
              icon="assignment-ind"
              title="This draft is no longer here"
              message="It has been assigned or deleted."
            />
          )}
        </ScreenScroll>
      </Screen>
    );
  }

  const { session, summary } = editing;

  function openAssignDialog(): void {
    session.commitEdits();
    setIsAssigning(true);
  }

  return (
    <Screen
      title="New job"
      subtitle="Fill in what you know"
      onBack={navigation.goBack}
      actions={<Button label="Assign" icon="assignment-ind" onPress={openAssignDialog} />}
      banner={
        <>
          <NotSavedBanner />
          <OfflineBanner message="The draft is saved. Assigning needs a connection." />
        </>
      }
    >
      <FormView session={session} title={summary.templateName} subtitle={organisation.name} />
      {isAssigning && (
        <AssignDialog
          title="Assign this job"
          confirmLabel="Assign job"
          hasDueDate
          isSending={assignDraft.isPending}
          error={assignDraft.error}
          onAssign={assignJob}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </Screen>
  );
}
