import { useController, type Control } from 'react-hook-form';
import { useRecipientFields } from '../../hooks/workflow/useDeliveryTargets';
import type { Schemas } from '../../services/api/apiTypes';
import { describeError } from '../../utils/describeError';
import type { TargetFormValues } from '../../utils/workflow/targetForm';
import { Card, ControlledTextField, SelectField, type Option } from '../base';

/** One option per field id, since templates that share an id can share a target. */
function getFieldOptions(fields: Schemas['RecipientField'][]): Option<string | null>[] {
  const sortedFields = [...fields].sort((a, b) => Number(b.isEmailField) - Number(a.isEmailField));
  const optionsById = new Map<string, Option>();
  for (const { fieldId, label, templateName, isEmailField } of sortedFields) {
    const option = optionsById.get(fieldId);
    optionsById.set(
      fieldId,
      option
        ? { ...option, description: `${option.description}, ${templateName}` }
        : {
            value: fieldId,
            label,
            description: templateName,
            icon: isEmailField ? 'alternate-email' : 'short-text',
          },
    );
  }
  return [{ value: null, label: 'None' }, ...optionsById.values()];
}

interface EmailTargetFieldsProps {
  control: Control<TargetFormValues>;
  /** Offers only this template's fields. */
  templateId?: string;
}

export function EmailTargetFields({
  control,
  templateId,
}: EmailTargetFieldsProps): React.JSX.Element {
  const { data: fields = [], error } = useRecipientFields();
  const { field: recipientField } = useController({ control, name: 'recipientFieldId' });
  return (
    <>
      <Card title="Recipients">
        <ControlledTextField
          control={control}
          name="addresses"
          label="Email addresses"
          hint="One on each line. Each person gets their own email."
          multiline
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <SelectField
          label="Address from a form field"
          hint="For example, to send the customer their own copy."
          options={getFieldOptions(
            fields.filter(field => !templateId || field.templateId === templateId),
          )}
          value={recipientField.value}
          onChange={recipientField.onChange}
          error={error && describeError(error)}
        />
      </Card>
      <Card title="Wording (optional)">
        <ControlledTextField
          control={control}
          name="subject"
          label="Subject"
          placeholder="{form} · {title} · {work order}"
          maxLength={200}
        />
        <ControlledTextField
          control={control}
          name="message"
          label="Message"
          hint="{form}, {title}, {work order}, {document} and {organisation} are filled in for you."
          multiline
        />
      </Card>
    </>
  );
}
