import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import type { FormatDraft } from '../../utils/outputs/formatDraft';
import { AppText, Button, Card } from '../base';
import { DraftText, RemovableGroup } from './DraftControls';
import { styles } from './formatSettings.styles';

const MAX_ITEM_COUNT = 100;

export function ExtraDataSettings(): React.JSX.Element {
  const { fields, append, remove } = useFieldArray<FormatDraft, 'extraData'>({ name: 'extraData' });
  return (
    <Card title="Extra data">
      <AppText color="muted">
        Fixed details that go with every form, such as a licence number or an account code.
      </AppText>
      {fields.map(({ id }, index) => (
        <RemovableGroup key={id} title={`Detail ${index + 1}`} onRemove={() => remove(index)}>
          <View style={styles.row}>
            <DraftText
              name={`extraData.${index}.name`}
              label="Name"
              maxLength={100}
              style={styles.rowItem}
            />
            <DraftText
              name={`extraData.${index}.value`}
              label="Value"
              maxLength={2000}
              style={styles.rowItem}
            />
          </View>
        </RemovableGroup>
      ))}
      <Button
        label="Add detail"
        icon="add"
        variant="secondary"
        disabled={fields.length >= MAX_ITEM_COUNT}
        style={styles.inlineButton}
        onPress={() => append({ name: '', value: '' })}
      />
    </Card>
  );
}
