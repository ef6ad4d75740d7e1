import { getFields, type TemplateDefinition } from '@triplicate/form-engine';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { FormatDraft } from '../../utils/outputs/formatDraft';
import { isNumberInput, isTextInput } from '../../utils/outputs/suggestInvoiceMapping';
import { Card } from '../base';
import { DraftSelect, DraftSwitch, DraftText, toInputOptions } from './DraftControls';
import { styles } from './formatSettings.styles';
import { InvoiceChargeSettings } from './InvoiceChargeSettings';

interface InvoiceSettingsProps {
  definition: TemplateDefinition;
  organisationCurrency: string;
}

export function InvoiceSettings({
  definition,
  organisationCurrency,
}: InvoiceSettingsProps): React.JSX.Element {
  const hasFormTotal = useWatch<FormatDraft>({ name: 'invoice.totalFieldId' }) !== '';
  const fields = getFields(definition);
  const textOptions = toInputOptions(fields.filter(isTextInput));
  return (
    <>
      <Card title="Bill to">
        <View style={styles.row}>
          <DraftSelect
            name="invoice.customerNameFieldId"
            label="Customer name"
            options={textOptions}
            style={styles.rowItem}
          />
          <DraftSelect
            name="invoice.customerAddressFieldId"
            label="Customer address"
            noneLabel="None"
            options={textOptions}
            style={styles.rowItem}
          />
        </View>
      </Card>
      <InvoiceChargeSettings fields={fields} />
      <Card title="Total and tax">
        <View style={styles.row}>
          <DraftText
            name="invoice.taxLabel"
            label="Tax name"
            maxLength={30}
            style={styles.rowItem}
          />
          <DraftText
            name="invoice.taxRate"
            label="Tax rate (%)"
            placeholder="0"
            inputMode="decimal"
            style={styles.rowItem}
          />
        </View>
        <DraftSelect
          name="invoice.totalFieldId"
          label="Total on the form"
          noneLabel="The form has no total"
          hint="If it differs from the charges, an extra line makes up the difference, so the customer is billed what they signed for."
          options={toInputOptions(fields.filter(isNumberInput))}
        />
        {hasFormTotal && (
          <>
            <DraftSwitch name="invoice.totalIncludesTax" label="That total already includes tax" />
            <DraftText
              name="invoice.adjustmentLabel"
              label="Name of the extra line"
              maxLength={100}
            />
          </>
        )}
      </Card>
      <Card title="Number and payment">
        <DraftText
          name="invoice.numberPrefix"
          label="Number prefix"
          hint="All your invoices share one sequence of numbers, without gaps."
          maxLength={20}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <View style={styles.row}>
          <DraftText
            name="invoice.currency"
            label="Currency"
            placeholder={organisationCurrency}
            maxLength={3}
            autoCapitalize="characters"
            autoCorrect={false}
            style={styles.rowItem}
          />
          <DraftText
            name="invoice.paymentTermDays"
            label="Days to pay"
            placeholder="No due date"
            inputMode="numeric"
            style={styles.rowItem}
          />
        </View>
        <DraftText
          name="invoice.paymentNote"
          label="How to pay"
          placeholder="Bank details or other instructions"
          multiline
          maxLength={2000}
        />
      </Card>
    </>
  );
}
