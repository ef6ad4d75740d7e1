import { type Field, GRID_COLUMN_COUNT, type LayoutRow } from '@triplicate/form-engine';
import { Fragment } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../../config/theme';

/** A full-width band of the sheet, ruled on every side but the top. */
export function RuledRow({ style, ...viewProps }: ViewProps): React.JSX.Element {
  return <View style={[styles.row, style]} {...viewProps} />;
}

interface GridRowProps {
  row: Pick<LayoutRow, 'columns'>;
  /** Returns the field's `RuledBox`. */
  renderField: (field: Field) => React.ReactNode;
  /** The least height of a box per unit of its `layout.h`. */
  unitHeight?: number;
}

function getColumnWidth(columnCount: number): { width: `${number}%` } {
  return { width: `${(100 * columnCount) / GRID_COLUMN_COUNT}%` };
}

/** Lays out one row of `getLayoutRows` on the 12-column grid. */
export function GridRow({ row, renderField, unitHeight = 0 }: GridRowProps): React.JSX.Element {
  const columnEnds = row.columns.map(({ x, w }) => x + w);
  return (
    <RuledRow>
      {row.columns.map(({ x, w, fields }, columnIndex) => {
        const gapWidth = x - (columnEnds[columnIndex - 1] ?? 0);
        return (
          <Fragment key={x}>
            {gapWidth > 0 && <View style={[getColumnWidth(gapWidth), ruleStyles.right]} />}
            <View style={[getColumnWidth(w), x + w < GRID_COLUMN_COUNT && ruleStyles.right]}>
              {fields.map((field, fieldIndex) => (
                <View
                  key={field.id}
                  style={[
                    styles.field,
                    { minHeight: field.layout.h * unitHeight },
                    fieldIndex > 0 && ruleStyles.top,
                  ]}
                >
                  {renderField(field)}
                </View>
              ))}
            </View>
          </Fragment>
        );
      })}
    </RuledRow>
  );
}

export const ruleStyles = StyleSheet.create({
  top: { borderTopWidth: 1, borderColor: colors.rule },
  left: { borderLeftWidth: 1, borderColor: colors.rule },
  right: { borderRightWidth: 1, borderColor: colors.rule },
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  field: { flexGrow: 1 },
});
