import { isNumericField, type Field, type TableColumn } from '@triplicate/form-engine';
import { FIELD_TYPE_APPEARANCES } from '../../../config/fieldTypes';
import { deleteInput } from '../../../utils/templateEdits/fieldEdits';
import { findUsages } from '../../../utils/templateEdits/references';
import { moveItem } from '../../../utils/templateEdits/sectionEdits';
import { getInputName, type Selection } from '../../../utils/templateEdits/selection';
import { SwitchRow } from '../../base';
import { useBuilder } from '../BuilderContext';
import { ChoiceField, DeleteButton, MoveButtons } from './controls';
import { DefaultValueField } from './DefaultValueField';
import { InputSettings } from './InputSettings';
import { InspectorFrame } from './InspectorFrame';
import { useInputEditor } from './useInputEditor';

const WIDTH_OPTIONS = [1, 2, 3, 4].map(width => ({ value: width, label: `${width}×` }));

interface ColumnInspectorProps {
  table: Field;
  column: TableColumn;
}

export function ColumnInspector({ table, column }: ColumnInspectorProps): React.JSX.Element {
  const { template, selectItem, editDefinition } = useBuilder(state => state);
  const path = { fieldId: table.id, columnId: column.id };
  const { setProperties } = useInputEditor(path);
  const tableEditor = useInputEditor({ fieldId: table.id });
  const tableSelection: Selection = { kind: 'field', fieldId: table.id };
  const { label: typeLabel, icon } = FIELD_TYPE_APPEARANCES[column.type];
  const columns = table.columns ?? [];
  const index = columns.indexOf(column);

  return (
    <InspectorFrame
      icon={icon}
      title={getInputName(column)}
      subtitle={`${typeLabel} column`}
      back={{ label: 'Back to the table', onPress: () => selectItem(tableSelection) }}
      actions={
        <DeleteButton
          name={getInputName(column)}
          getUsages={() => findUsages(template.definition, [path])}
          onDelete={() =>
            editDefinition(definition => deleteInput(definition, path), {
              selection: tableSelection,
            })
          }
        />
      }
    >
      <InputSettings input={column} path={path} />
      {column.type !== 'calculated' && (
        <SwitchRow
          label="Required in every row"
          value={column.required ?? false}
          onChange={required => setProperties({ required })}
        />
      )}
      {isNumericField(template, table.id, column.id) && (
        <SwitchRow
          label="Show the column’s total"
          value={column.showTotal ?? false}
          onChange={showTotal => setProperties({ showTotal })}
        />
      )}
      <DefaultValueField input={column} path={path} />
      <ChoiceField
        label="Width"
        options={WIDTH_OPTIONS}
        value={column.width ?? 1}
        onChange={width => setProperties({ width })}
      />
      <MoveButtons
        labels={['Move left', 'Move right']}
        index={index}
        itemCount={columns.length}
        onMove={newIndex =>
          tableEditor.setProperties({ columns: moveItem(columns, index, newIndex) })
        }
      />
    </InspectorFrame>
  );
}
