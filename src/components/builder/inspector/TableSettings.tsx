import type { ColumnType, Field } from '@triplicate/form-engine';
import { useState } from 'react';
import { View } from 'react-native';
import { FIELD_TYPE_APPEARANCES } from '../../../config/fieldTypes';
import { addColumn } from '../../../utils/templateEdits/fieldEdits';
import { getInputName } from '../../../utils/templateEdits/selection';
import { Button, FieldFrame, OptionPicker, OptionRow } from '../../base';
import { useBuilder } from '../BuilderContext';
import { describeInputType } from '../describeField';
import type { InputSettingsProps } from './useInputEditor';

const COLUMN_TYPES: ColumnType[] = ['text', 'number', 'date', 'option', 'checkbox', 'calculated'];
const MAX_COLUMN_COUNT = 20;

export function TableSettings({ input: table }: InputSettingsProps<Field>): React.JSX.Element {
  const { draft, issues, editDraft, selectItem } = useBuilder(state => state);
  const [isPicking, setIsPicking] = useState(false);
  const columns = table.columns ?? [];

  function appendColumn(type: ColumnType): void {
    const { definition, columnId } = addColumn(draft.definition, table.id, type);
    editDraft({ definition }, { selection: { kind: 'field', fieldId: table.id, columnId } });
  }

  return (
    <FieldFrame label="Columns">
      <View>
        {columns.map(column => {
          const hasProblem = issues.some(
            issue => issue.fieldId === table.id && issue.columnId === column.id,
          );
          return (
            <OptionRow
              key={column.id}
              icon={hasProblem ? 'error-outline' : FIELD_TYPE_APPEARANCES[column.type].icon}
              isDestructive={hasProblem}
              label={getInputName(column)}
              description={hasProblem ? 'Has a problem' : describeInputType(column)}
              onPress={() => selectItem({ kind: 'field', fieldId: table.id, columnId: column.id })}
            />
          );
        })}
      </View>
      <Button
        variant="secondary"
        icon="add"
        label="Add a column"
        disabled={columns.length >= MAX_COLUMN_COUNT}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <OptionPicker
          title="Add a column"
          options={COLUMN_TYPES.map(type => ({ value: type, ...FIELD_TYPE_APPEARANCES[type] }))}
          selectedValues={[]}
          onSelect={appendColumn}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
