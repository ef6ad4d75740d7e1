import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useBuilderSession } from '../../hooks/templates/useBuilderSession';
import { useCreateTemplate } from '../../hooks/templates/useTemplateActions';
import { useTrial } from '../../hooks/templates/useTrial';
import { useLayout } from '../../hooks/useLayout';
import { useAccount } from '../../hooks/useWorkspaceState';
import type { Schemas } from '../../services/api/apiTypes';
import type { WorkingCopy } from '../../services/builder/autosave';
import { describeError } from '../../utils/describeError';
import { joinDetails } from '../../utils/format';
import { Badge, Button, Dialog, IconButton, Screen, showToast } from '../base';
import { BuilderContext } from './BuilderContext';
import { BuilderPanes } from './BuilderPanes';
import { describeSaveState, describeVersion, hasChangesToPublish } from './describeSaveState';
import { DragController } from './drag/DragController';
import { LeaveGuard } from './LeaveGuard';
import { Palette } from './Palette';
import { PublishFlow } from './PublishFlow';
import { SaveBanner, type ConflictActions } from './SaveBanner';
import { TrialView } from './TrialView';

interface TemplateBuilderProps {
  /** The template as it was loaded. */
  workingCopy: WorkingCopy;
  /** Opens with the publish dialog. */
  startsPublishing: boolean;
  onBack: () => void;
  onPublished: (template: Schemas['Template']) => void;
}

export function TemplateBuilder({
  workingCopy,
  startsPublishing,
  onBack,
  onPublished,
}: TemplateBuilderProps): React.JSX.Element {
  const { isPhone, hasPermanentDrawer: isWide } = useLayout();
  const { organisation } = useAccount();
  const { store, autosave, saveState, saveBeforeLeaving } = useBuilderSession(workingCopy);
  const [context] = useState(() => ({ store, dragController: new DragController(store) }));
  const { draft, template, selection, past, future, selectItem, undoEdit, redoEdit } =
    useStore(store);
  const [openDialog, setOpenDialog] = useState<'palette' | 'publish' | null>(
    startsPublishing ? 'publish' : null,
  );
  const trial = useTrial();
  const createTemplate = useCreateTemplate();
  const sheetSubtitle = joinDetails(
    organisation.name,
    organisation.address.replace(/\s*\n/g, ', '),
  );
  const isInspectorOverSheet = isPhone && selection !== null;
  const closeDialog = (): void => setOpenDialog(null);
  const showError = (error: unknown): void => showToast('danger', describeError(error));

  const conflictActions: ConflictActions = {
    keepMine: autosave.overwriteConflict,
    loadTheirs: () => autosave.loadConflictingVersion().catch(showError),
    saveMineAsCopy: () =>
      createTemplate
        .mutateAsync({ ...draft, name: `${draft.name.slice(0, 190)} (copy)` })
        .then(copy => showToast('success', `Your version is saved as “${copy.name}”`))
        .then(autosave.loadConflictingVersion)
        .catch(showError),
  };

  const buttonStyle = isPhone && styles.fill;
  const addButton = (
    <Button
      variant="secondary"
      icon="add"
      label="Add"
      aria-label="Add a field"
      onPress={() => setOpenDialog('palette')}
      style={buttonStyle}
    />
  );
  const mainButtons = (
    <>
      {!isWide && addButton}
      <Button
        variant="secondary"
        icon={isWide ? 'play-arrow' : undefined}
        label="Try it"
        disabled={template.fields.length === 0}
        onPress={() => trial.startTrial(template)}
        style={buttonStyle}
      />
      <Button
        label="Publish"
        disabled={saveState.record.status === 'published' && !hasChangesToPublish(saveState)}
        onPress={() => setOpenDialog('publish')}
        style={buttonStyle}
      />
    </>
  );

  return (
    <BuilderContext value={context}>
      {trial.session && (
        <TrialView
          session={trial.session}
          name={draft.name}
          subtitle={sheetSubtitle}
          onClose={trial.endTrial}
        />
      )}
      <View style={trial.session ? styles.hidden : styles.fill}>
        <Screen
          title={draft.name}
          titleAccessory={isWide && <Badge label={describeVersion(saveState)} />}
          subtitle={describeSaveState(saveState, !isWide)}
          onBack={onBack}
          actions={
            <>
              <IconButton
                icon="undo"
                label="Undo"
                disabled={past.length === 0}
                onPress={undoEdit}
              />
              <IconButton
                icon="redo"
                label="Redo"
                disabled={future.length === 0}
                onPress={redoEdit}
              />
              <IconButton
                icon="tune"
                label="Form settings"
                onPress={() => selectItem({ kind: 'template' })}
              />
              {!isPhone && mainButtons}
            </>
          }
          banner={
            <SaveBanner
              saveState={saveState}
              conflictActions={conflictActions}
              onRetry={autosave.saveNow}
            />
          }
          footer={isPhone && !isInspectorOverSheet && mainButtons}
        >
          <BuilderPanes record={saveState.record} sheetSubtitle={sheetSubtitle} />
        </Screen>
      </View>
      {openDialog === 'palette' && (
        <Dialog title="Add a field" onClose={closeDialog}>
          <Palette onAdded={closeDialog} />
        </Dialog>
      )}
      {openDialog === 'publish' && (
        <PublishFlow
          autosave={autosave}
          record={saveState.record}
          onPublished={onPublished}
          onClose={closeDialog}
        />
      )}
      <LeaveGuard
        hasUnsavedChanges={saveState.hasUnsavedChanges}
        onSave={saveBeforeLeaving}
        onDiscard={autosave.discardEdits}
        onInnerBack={trial.session && trial.endTrial}
      />
    </BuilderContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
