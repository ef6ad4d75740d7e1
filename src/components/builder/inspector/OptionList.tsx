import { describeCondition, type FieldOption } from '@triplicate/form-engine';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { createLabel } from '../../../utils/templateEdits/names';
import { addOptions, deleteOption, relabelOption } from '../../../utils/templateEdits/optionEdits';
import { findOptionUsages } from '../../../utils/templateEdits/references';
import { moveItem } from '../../../utils/templateEdits/sectionEdits';
import { ActionMenu, AppText, Button, ConfirmDialog, FieldFrame, TextField } from '../../base';
import { ConditionEditor } from '../../conditions';
import { useBuilder } from '../BuilderContext';
import { ControlRow, controlStyles, DeleteButton } from './controls';
import { useInputEditor, type InputSettingsProps } from './useInputEditor';

const MAX_LABEL_LENGTH = 200;
const MAX_PASTED_OPTION_COUNT = 200;

interface OptionRowProps extends InputSettingsProps {
  option: FieldOption;
  index: number;
}

function OptionEditor({ input, path, option, index }: OptionRowProps): React.JSX.Element {
  const { template, savedDefinition, editDefinition } = useBuilder(state => state);
  const { setProperties, typeProperties } = useInputEditor(path);
  const [isConditionOpen, setIsConditionOpen] = useState(false);
  const options = input.options ?? [];
  const tableId = path.columnId === undefined ? undefined : path.fieldId;
  const name = option.label || `Option ${index + 1}`;
  const moveTo = (newIndex: number): void =>
    setProperties({ options: moveItem(options, index, newIndex) });

  return (
    <View style={controlStyles.list}>
      <View style={styles.row}>
        <TextField
          label={`Option ${index + 1}`}
          isLabelHidden
          selectTextOnFocus
          maxLength={MAX_LABEL_LENGTH}
          value={option.label}
          hint={
            option.showIf && !isConditionOpen
              ? `Offered if ${describeCondition(template, option.showIf, tableId)}`
              : undefined
          }
          onChangeText={label =>
            editDefinition(
              definition => relabelOption(definition, path, option, label, savedDefinition),
              { mergeKey: `option${index}` },
            )
          }
          style={controlStyles.fill}
        />
        <ActionMenu
          title={name}
          actions={[
            { label: 'Offer only if…', icon: 'rule', onPress: () => setIsConditionOpen(true) },
            index > 0 && {
              label: 'Move up',
              icon: 'arrow-upward',
              onPress: () => moveTo(index - 1),
            },
            index < options.length - 1 && {
              label: 'Move down',
              icon: 'arrow-downward',
              onPress: () => moveTo(index + 1),
            },
          ]}
        />
        <DeleteButton
          name={name}
          icon="close"
          getUsages={() => findOptionUsages(template.definition, path, option.value)}
          onDelete={() =>
            editDefinition(definition => deleteOption(definition, path, option.value))
          }
        />
      </View>
      {isConditionOpen && (
        <View style={styles.condition}>
          <AppText variant="label" color="label">
            Offer “{name}” only if
          </AppText>
          <ConditionEditor
            template={template}
            tableId={tableId}
            value={option.showIf}
            emptyText="It is always offered."
            isInputExcluded={candidate => candidate.input === input}
            onChange={showIf =>
              typeProperties({
                options: options.map(other => (other === option ? { ...option, showIf } : other)),
              })
            }
          />
          <Button
            variant="secondary"
            label="Close condition"
            onPress={() => setIsConditionOpen(false)}
          />
        </View>
      )}
    </View>
  );
}

export function OptionList({ input, path }: InputSettingsProps): React.JSX.Element {
  const { savedDefinition, editDefinition } = useBuilder(state => state);
  const [pastedText, setPastedText] = useState<string | null>(null);
  const options = input.options ?? [];
  const labels = options.map(option => option.label);
  const pastedLabels = [...new Set(pastedText?.split('\n').map(line => line.trim()))].filter(
    label => label !== '' && !labels.includes(label),
  );
  const isPasteTooLong = pastedLabels.length > MAX_PASTED_OPTION_COUNT;
  const appendOptions = (newLabels: string[]): void =>
    editDefinition(definition => addOptions(definition, path, newLabels, savedDefinition));

  return (
    <FieldFrame label="Options">
      {options.map((option, index) => (
        <OptionEditor key={index} input={input} path={path} option={option} index={index} />
      ))}
      <ControlRow>
        <Button
          variant="link"
          icon="add"
          label="Add an option"
          onPress={() => appendOptions([createLabel(`Option ${options.length + 1}`, labels)])}
        />
        <Button variant="link" label="Paste a list" onPress={() => setPastedText('')} />
      </ControlRow>
      {pastedText !== null && (
        <ConfirmDialog
          title="Paste a list"
          confirmLabel="Add options"
          isConfirmDisabled={pastedLabels.length === 0 || isPasteTooLong}
          onClose={() => setPastedText(null)}
          onConfirm={() => {
            appendOptions(pastedLabels);
            setPastedText(null);
          }}
        >
          <TextField
            label="One option on each line"
            multiline
            autoFocus
            value={pastedText}
            error={
              isPasteTooLong ? `For more than ${MAX_PASTED_OPTION_COUNT}, use a lookup list.` : null
            }
            onChangeText={setPastedText}
          />
        </ConfirmDialog>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  condition: { gap: spacing.sm, paddingBottom: spacing.md },
});
