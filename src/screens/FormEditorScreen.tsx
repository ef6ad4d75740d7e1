import { useRef, useState } from 'react';
import { View } from 'react-native';
import {
  ActionMenu,
  Button,
  ConfirmDialog,
  EmptyState,
  IconButton,
  OptionPicker,
  Screen,
  SheetSkeleton,
} from '../components/base';
import { EditorBanners } from '../components/editor/EditorBanners';
import { HandOverDialog } from '../components/editor/HandOverDialog';
import { SaveStatus } from '../components/editor/SaveStatus';
import { listVisibleSections } from '../components/form/formItems';
import { FormView, type FormViewHandle } from '../components/form/FormView';
import { NotSavedBanner } from '../components/status/NotSavedBanner';
import { useEditorActions } from '../hooks/editor/useEditorActions';
import { useIsKeyboardVisible } from '../hooks/editor/useIsKeyboardVisible';
import { type EditSessionResult, useEditSession } from '../hooks/useEditSession';
import { useLayout } from '../hooks/useLayout';
import { useAccount } from '../hooks/useWorkspaceState';
import type { ScreenProps } from '../navigation/types';
import { getFormHeading } from '../utils/describeForm';
import { styles } from './FormEditorScreen.styles';

const UNAVAILABLE_TEXTS = {
  missing: {
    title: 'This form is no longer in your Inbox',
    message: 'It was sent, deleted or given to someone else.',
  },
  failed: {
    title: 'This form could not be opened',
    message: 'Your answers are kept. Connect, press Sync now in the Inbox, and open it again.',
  },
};

type Navigation = ScreenProps<'FormEditor'>['navigation'];

export function FormEditorScreen({
  navigation,
  route,
}: ScreenProps<'FormEditor'>): React.JSX.Element {
  const form = useEditSession(route.params.formId);
  if (form.status === 'ready') {
    return <FormEditor {...form} navigation={navigation} />;
  }
  return (
    <Screen title="Form" onBack={navigation.goBack}>
      {form.status === 'loading' ? (
        <View style={styles.loading}>
          <SheetSkeleton />
        </View>
      ) : (
        <EmptyState
          icon="description"
          {...UNAVAILABLE_TEXTS[form.status]}
          action={{ label: 'Back to Inbox', onPress: () => navigation.popTo('Inbox') }}
        />
      )}
    </Screen>
  );
}

type FormEditorProps = Extract<EditSessionResult, { status: 'ready' }> & { navigation: Navigation };

function FormEditor({ formId, session, summary, navigation }: FormEditorProps): React.JSX.Element {
  const { user, organisation, coworkers } = useAccount();
  const { isPhone, hasPermanentDrawer: isWide } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const formViewRef = useRef<FormViewHandle>(null);
  const [dialog, setDialog] = useState<'handOver' | 'sections' | 'delete' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const actions = useEditorActions(formId, session, () => {
    closeDialog();
    navigation.popTo('Inbox');
  });

  const isEditable = summary.state !== 'pendingSync' && summary.state !== 'submitted';
  const owner = coworkers.find(({ id }) => id === summary.ownerId);
  const canAssign = user.role !== 'field' && summary.state === 'draft';

  function openHistory(): void {
    session.commitEdits();
    navigation.navigate('FormHistory', { formId });
  }

  function submitIfComplete(): void {
    if (formViewRef.current?.checkAnswers()) {
      void actions.submitForm();
    }
  }

  const buttons = isEditable && (
    <>
      <Button label="Save" variant="secondary" onPress={actions.saveForm} />
      <Button
        label={isWide ? 'Send to co-worker' : 'Send to…'}
        aria-label="Send to co-worker"
        variant="secondary"
        icon={isWide ? 'forward-to-inbox' : undefined}
        onPress={() => setDialog('handOver')}
      />
      <Button
        label="Submit"
        isLoading={actions.isLeaving && dialog === null}
        onPress={submitIfComplete}
        style={isPhone && styles.submitButton}
      />
    </>
  );
  const menu = (
    <ActionMenu
      title={getFormHeading(summary)}
      actions={[
        { label: 'Go to section', icon: 'list', onPress: () => setDialog('sections') },
        canAssign && {
          label: 'Assign to someone',
          icon: 'assignment-ind',
          onPress: () => navigation.replace('AssignJob', { formId }),
        },
        summary.canDelete && {
          label: 'Delete draft',
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => setDialog('delete'),
        },
      ]}
    />
  );

  return (
    <Screen
      title={getFormHeading(summary)}
      subtitle={<SaveStatus summary={summary} />}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton icon="history" label="Form history" onPress={openHistory} />
          {menu}
          {!isPhone && buttons}
        </>
      }
      banner={
        <>
          <NotSavedBanner />
          {!isKeyboardVisible && !actions.isLeaving && (
            <EditorBanners
              session={session}
              summary={summary}
              onReopen={actions.reopenForm}
              onDismissNotice={actions.dismissNotice}
            />
          )}
        </>
      }
      footer={isPhone && !isKeyboardVisible && buttons}
      isFooterStretched
    >
      <FormView
        ref={formViewRef}
        session={session}
        title={summary.templateName}
        subtitle={organisation.name}
        hasSectionIndex
        sendBack={
          owner && {
            ownerName: owner.displayName,
            onSend: note => actions.handOverForm(owner, note),
          }
        }
      />
      {dialog === 'handOver' && (
        <HandOverDialog
          coworkers={coworkers}
          isSending={actions.isLeaving}
          onSend={actions.handOverForm}
          onClose={closeDialog}
        />
      )}
      {dialog === 'sections' && (
        <OptionPicker
          title="Go to section"
          options={listVisibleSections(session.store.getState().formState).map(section => ({
            value: section.id,
            label: section.title,
          }))}
          selectedValues={[]}
          onSelect={sectionId => formViewRef.current?.scrollToSection(sectionId)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title="Delete this draft?"
          message="Its answers and photos are deleted from all your devices."
          confirmLabel="Delete"
          isDestructive
          isLoading={actions.isLeaving}
          onConfirm={actions.deleteForm}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
