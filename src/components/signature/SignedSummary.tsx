import {
  type Field,
  type FieldValue,
  type FormState,
  getColumnTotal,
  getFieldState,
  getLayoutRows,
  isLockingSignature,
  type PhotoValue,
  type TableRow,
} from '@triplicate/form-engine';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText } from '../base';
import { useFormViewContext, useSessionSelector } from '../form/FormViewContext';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { RowSummaryView } from '../tables/RowSummaryView';
import { summarizeRow } from '../tables/summarizeRow';

interface SummaryItem {
  field: Field;
  value: FieldValue | null;
}

/** The answers that the signature locks, then the static text of its section, as a declaration. */
function listSummaryItems(formState: FormState, signatureField: Field): SummaryItem[] {
  const { definition, lockedFieldIds } = formState.template;
  return definition.sections.flatMap(section =>
    getLayoutRows(section)
      .flatMap(row => row.fields)
      .map(field => ({ field, value: getFieldState(formState, field.id).value }))
      .filter(({ field, value }) =>
        field.staticText
          ? section.fields.includes(signatureField)
          : isLockingSignature(signatureField) && lockedFieldIds.has(field.id) && value !== null,
      ),
  );
}

/** What the signer is agreeing to. */
export function SignedSummary({ field }: { field: Field }): React.JSX.Element {
  const formState = useSessionSelector(state => state.formState);
  const items = listSummaryItems(formState, field);
  return (
    <FlatList
      data={items}
      keyExtractor={item => item.field.id}
      initialNumToRender={20}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <SummaryEntry {...item} formState={formState} />}
      ListHeaderComponent={
        items.length > 0 ? (
          <AppText variant="overline" color="primary" role="heading" style={styles.heading}>
            Please check before you sign
          </AppText>
        ) : null
      }
    />
  );
}

function SummaryEntry({
  field,
  value,
  formState,
}: SummaryItem & { formState: FormState }): React.JSX.Element {
  const { session, formatValue } = useFormViewContext();
  if (field.staticText) {
    return (
      <View style={styles.entry}>
        <AppText color="label">{field.staticText}</AppText>
      </View>
    );
  }
  if (field.type === 'table') {
    return (
      <View style={[styles.entry, styles.block]}>
        <AppText color="muted">{field.label}</AppText>
        {(value as TableRow[]).map((row, index) => (
          <RowSummaryView
            key={row.id}
            summary={summarizeRow(field, row, formatValue)}
            rowNumber={index + 1}
          />
        ))}
        {field.columns
          ?.filter(column => column.showTotal)
          .map((column, _index, totalledColumns) => (
            <AppText key={column.id} variant="cardTitle" style={styles.total}>
              {totalledColumns.length === 1 ? 'Total' : `${column.label}, total`}{' '}
              {formatValue(
                { ...column, type: 'number' },
                getColumnTotal(formState, field.id, column.id),
              )}
            </AppText>
          ))}
      </View>
    );
  }
  return (
    <View style={[styles.entry, styles.pair]}>
      <AppText color="muted" style={styles.shrinking}>
        {field.label}
      </AppText>
      {field.type === 'photo' ? (
        <View style={styles.photos}>
          {(value as PhotoValue[]).map(photo => (
            <PhotoThumbnail key={photo.id} source={session} photo={photo} />
          ))}
        </View>
      ) : (
        <AppText
          variant={field.type === 'calculated' ? 'cardTitle' : 'value'}
          style={styles.shrinking}
        >
          {formatValue(field, value)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  heading: { paddingVertical: spacing.sm },
  entry: { paddingVertical: 10, borderTopWidth: 1, borderColor: colors.border },
  block: { gap: spacing.sm },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  shrinking: { flexShrink: 1, minWidth: 0 },
  total: { textAlign: 'right' },
  photos: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
