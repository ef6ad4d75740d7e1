import { validateCondition, type CompiledTemplate } from '@triplicate/form-engine';
import { useState } from 'react';
import type { RouteChoices } from '../../hooks/workflow/useRouteChoices';
import { toggleItem } from '../../utils/toggleItem';
import type { Route } from '../../utils/workflow/routeDraft';
import type { TargetKind } from '../../utils/workflow/targetKinds';
import { AppText, Button, ConfirmDialog, OptionPicker, TextField, type Option } from '../base';
import { ConditionEditor } from '../conditions';
import { TargetKindSheet } from '../delivery/TargetKindSheet';
import { NO_APPROVER_TEXT, type RoutePart } from './RouteSteps';

interface RoutePartDialogProps {
  part: RoutePart;
  route: Route;
  template: CompiledTemplate;
  choices: RouteChoices;
  onChange: (changes: Partial<Route>) => void;
  onCreateFormat: () => void;
  onCreateTarget: (kind: TargetKind) => void;
  onClose: () => void;
}

/** Also drops ids that `options` lacks: a draft can outlive a format or target that it uses. */
function toggleChoice(options: Option[], selectedIds: string[], toggledId: string): string[] {
  return toggleItem(selectedIds, toggledId).filter(id => options.some(({ value }) => value === id));
}

function NameDialog({ route, onChange, onClose }: RoutePartDialogProps): React.JSX.Element {
  const [name, setName] = useState(route.name);

  function applyName(): void {
    onChange({ name: name.trim() || route.name });
    onClose();
  }

  return (
    <ConfirmDialog title="Rename route" confirmLabel="Done" onConfirm={applyName} onClose={onClose}>
      <TextField
        label="Route name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={applyName}
        maxLength={100}
        autoFocus
        selectTextOnFocus
      />
    </ConfirmDialog>
  );
}

function ConditionDialog({
  route,
  template,
  onChange,
  onClose,
}: RoutePartDialogProps): React.JSX.Element {
  const [condition, setCondition] = useState(route.condition);
  return (
    <ConfirmDialog
      title="When does a form take this route?"
      maxWidth={680}
      confirmLabel="Done"
      isConfirmDisabled={validateCondition(template, condition) !== null}
      onClose={onClose}
      onConfirm={() => {
        onChange({ condition: condition?.trim() || null });
        onClose();
      }}
    >
      <ConditionEditor
        template={template}
        value={condition}
        onChange={setCondition}
        emptyText="Always"
      />
    </ConfirmDialog>
  );
}

function NewTargetButton({ onCreateTarget }: RoutePartDialogProps): React.JSX.Element {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button
        label="New target"
        icon="add"
        variant="secondary"
        onPress={() => setIsVisible(true)}
      />
      <TargetKindSheet
        isVisible={isVisible}
        onSelect={onCreateTarget}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

export function RoutePartDialog(props: RoutePartDialogProps): React.JSX.Element {
  const { part, route, choices, onChange, onClose } = props;
  switch (part) {
    case 'name':
      return <NameDialog {...props} />;
    case 'condition':
      return <ConditionDialog {...props} />;
    case 'approver':
      return (
        <OptionPicker<string | null>
          title="Who approves?"
          options={[{ value: null, label: NO_APPROVER_TEXT }, ...choices.approvers]}
          selectedValues={[route.approverId]}
          onSelect={approverId => onChange({ approverId })}
          onClose={onClose}
          footer={
            <AppText variant="caption" color="muted">
              Only managers can approve. You can add one under Users.
            </AppText>
          }
        />
      );
    case 'formats':
      return (
        <OptionPicker
          title="What to create"
          isMultiple
          options={choices.formats}
          selectedValues={route.outputFormatIds}
          onSelect={id =>
            onChange({ outputFormatIds: toggleChoice(choices.formats, route.outputFormatIds, id) })
          }
          onClose={onClose}
          emptyMessage="You have no output formats yet."
          footer={
            <Button
              label="New format"
              icon="add"
              variant="secondary"
              onPress={props.onCreateFormat}
            />
          }
        />
      );
    case 'targets':
      return (
        <OptionPicker
          title="Where to send it"
          isMultiple
          options={choices.targets}
          selectedValues={route.targetIds}
          onSelect={id =>
            onChange({ targetIds: toggleChoice(choices.targets, route.targetIds, id) })
          }
          onClose={onClose}
          emptyMessage="You have no delivery targets yet. Add an email address, folder or system."
          footer={<NewTargetButton {...props} />}
        />
      );
  }
}
