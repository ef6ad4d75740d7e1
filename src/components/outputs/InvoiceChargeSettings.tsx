import type { Field } from '@triplicate/form-engine';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { EMPTY_LINE_DRAFT, type FormatDraft } from '../../utils/outputs/formatDraft';
import {
  isNumberInput,
  isTextInput,
  suggestTableLine,
} from '../../utils/outputs/suggestInvoiceMapping';
import { AppText, Button, Card } from '../base';
import { DraftSelect, DraftText, RemovableGroup, toInputOptions } from './DraftControls';
import { styles } from './formatSettings.styles';

const MAX_LINE_SOURCE_COUNT = 50;

interface LineProps {
  path: `invoice.lines.${number}`;
  fields: Field[];
}

function TableLine({
  path,
  fields,
  onTableChange,
}: LineProps & { onTableChange: (table: Field | undefined) => void }): React.JSX.Element {
  const tableFieldId = useWatch<FormatDraft>({ name: `${path}.tableFieldId` });
  const tables = fields.filter(field => field.type === 'table');
  const columns = tables.find(table => table.id === tableFieldId)?.columns ?? [];
  const numberOptions = toInputOptions(columns.filter(isNumberInput));
  return (
    <>
      <DraftSelect
        name={`${path}.tableFieldId`}
        label="One line for each row of"
        options={toInputOptions(tables)}
        onSelect={id => id !== tableFieldId && onTableChange(tables.find(table => table.id === id))}
      />
      <DraftSelect
        name={`${path}.descriptionColumnId`}
        label="Description"
        options={toInputOptions(columns.filter(isTextInput))}
      />
      <View style={styles.row}>
        <DraftSelect
          name={`${path}.quantityColumnId`}
          label="Quantity"
          noneLabel="Always 1"
          options={numberOptions}
          style={styles.rowItem}
        />
        <DraftSelect
          name={`${path}.unitPriceColumnId`}
          label="Unit price"
          options={numberOptions}
          style={styles.rowItem}
        />
      </View>
    </>
  );
}

function FieldLine({ path, fields }: LineProps): React.JSX.Element {
  const hasFixedPrice = useWatch<FormatDraft>({ name: `${path}.unitPriceFieldId` }) === '';
  const numberOptions = toInputOptions(fields.filter(isNumberInput));
  return (
    <>
      <DraftText
        name={`${path}.description`}
        label="Description"
        placeholder="Call-out fee"
        maxLength={200}
      />
      <View style={styles.row}>
        <DraftSelect
          name={`${path}.quantityFieldId`}
          label="Quantity"
          noneLabel="Always 1"
          options={numberOptions}
          style={styles.rowItem}
        />
        <DraftSelect
          name={`${path}.unitPriceFieldId`}
          label="Unit price"
          noneLabel="A fixed price"
          options={numberOptions}
          style={styles.rowItem}
        />
      </View>
      {hasFixedPrice && (
        <DraftText
          name={`${path}.fixedUnitPrice`}
          label="Fixed price"
          keyboardType="numbers-and-punctuation"
        />
      )}
    </>
  );
}

export function InvoiceChargeSettings({ fields }: { fields: Field[] }): React.JSX.Element {
  const lines = useFieldArray<FormatDraft, 'invoice.lines'>({ name: 'invoice.lines' });
  const linesError = useFormState<FormatDraft>().errors.invoice?.lines;
  const errorMessage = (linesError?.root ?? linesError)?.message;
  const firstTable = fields.find(field => field.type === 'table');
  const isFull = lines.fields.length >= MAX_LINE_SOURCE_COUNT;
  return (
    <Card title="Charges">
      {lines.fields.map(({ id, kind }, index) => (
        <RemovableGroup key={id} title={`Charge ${index + 1}`} onRemove={() => lines.remove(index)}>
          {kind === 'table' ? (
            <TableLine
              path={`invoice.lines.${index}`}
              fields={fields}
              onTableChange={table => lines.update(index, suggestTableLine(table))}
            />
          ) : (
            <FieldLine path={`invoice.lines.${index}`} fields={fields} />
          )}
        </RemovableGroup>
      ))}
      {lines.fields.length === 0 && (
        <AppText
          color={errorMessage ? 'danger' : 'muted'}
          role={errorMessage ? 'alert' : undefined}
        >
          {errorMessage ?? 'Choose what the invoice bills.'}
        </AppText>
      )}
      <View style={styles.row}>
        {firstTable && (
          <Button
            label="Add table"
            icon="add"
            variant="secondary"
            disabled={isFull}
            onPress={() => lines.append(suggestTableLine(firstTable))}
          />
        )}
        <Button
          label="Add single line"
          icon="add"
          variant="secondary"
          disabled={isFull}
          onPress={() => lines.append(EMPTY_LINE_DRAFT)}
        />
      </View>
    </Card>
  );
}
