import { IconButton } from '../base';
import { InputBox } from '../fields/InputBox';
import { useFormViewContext, useScopedSelector } from '../form/FormViewContext';
import { getInputAccess } from '../form/inputs';
import { RuledRow } from '../sheet/GridRow';
import { RowActionColumn, TableColumns } from './TableColumns';
import { requestRowRemoval } from './tableEdits';

export interface TableRowProps {
  fieldId: string;
  rowId: string;
  rowNumber: number;
}

export function TableGridRow({ fieldId, rowId, rowNumber }: TableRowProps): React.JSX.Element {
  const context = useFormViewContext();
  const isEditable = useScopedSelector(
    'structure',
    state => getInputAccess(state, fieldId) === 'editable',
  );
  return (
    <RuledRow>
      <TableColumns
        fieldId={fieldId}
        renderColumn={(column, widthFraction) => (
          <InputBox
            fieldId={fieldId}
            rowId={rowId}
            columnId={column.id}
            rowNumber={rowNumber}
            widthFraction={widthFraction}
            isGridCell
          />
        )}
      />
      {isEditable && (
        <RowActionColumn>
          <IconButton
            icon="delete-outline"
            label={`Remove row ${rowNumber}`}
            color="muted"
            onPress={() => requestRowRemoval(context, fieldId, rowId)}
          />
        </RowActionColumn>
      )}
    </RuledRow>
  );
}
