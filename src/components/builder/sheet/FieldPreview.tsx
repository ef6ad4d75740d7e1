import { hasValue, type Field } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { FIELD_TYPE_APPEARANCES } from '../../../config/fieldTypes';
import { colors, radii, spacing, tones } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';
import { getInputName } from '../../../utils/templateEdits/selection';
import { AppText } from '../../base';
import { fitsButtons } from '../../fields/fitsButtons';
import { ruleStyles } from '../../sheet/GridRow';
import { useBuilder } from '../BuilderContext';
import { describeInputType } from '../describeField';

/** Stands in for a field's input on the builder's sheet. */
export function FieldPreview({ field }: { field: Field }): React.JSX.Element {
  const { hasPermanentDrawer: isWide } = useLayout();
  const selectedColumnId = useBuilder(({ selection }) =>
    selection?.kind === 'field' && selection.fieldId === field.id ? selection.columnId : undefined,
  );
  const options = field.type === 'option' && !field.lookup ? (field.options ?? []) : [];
  if (field.type === 'table' && field.columns?.length) {
    return (
      <View style={styles.table}>
        {field.columns.map((column, index) => (
          <View
            key={column.id}
            style={[
              styles.column,
              { flex: column.width ?? 1 },
              index > 0 && ruleStyles.left,
              column.id === selectedColumnId && styles.selectedColumn,
            ]}
          >
            <AppText variant="label" color="label" numberOfLines={1}>
              {getInputName(column)}
            </AppText>
            <AppText variant="caption" color="muted" numberOfLines={1}>
              {FIELD_TYPE_APPEARANCES[column.type].label}
            </AppText>
          </View>
        ))}
      </View>
    );
  }
  if (isWide && fitsButtons(options)) {
    return (
      <View style={styles.options}>
        {options.map(option => (
          <View key={option.value} style={styles.option}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {option.label}
            </AppText>
          </View>
        ))}
      </View>
    );
  }
  return hasValue(field) ? (
    <AppText
      variant={isWide ? 'value' : 'body'}
      color="muted"
      numberOfLines={2}
      style={styles.type}
    >
      {describeInputType(field)}
    </AppText>
  ) : (
    <AppText numberOfLines={4} style={styles.type}>
      {field.staticText}
    </AppText>
  );
}

const styles = StyleSheet.create({
  type: { marginTop: 2 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
  option: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
  },
  table: {
    flexDirection: 'row',
    marginVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surfaceMuted,
  },
  column: { minWidth: 0, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  selectedColumn: { backgroundColor: tones.info.background },
});
