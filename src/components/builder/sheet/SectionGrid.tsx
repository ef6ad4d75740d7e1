import { getLayoutRows, type Section } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { AppText } from '../../base';
import { GridRow, RuledRow } from '../../sheet/GridRow';
import { useBuilderContext } from '../BuilderContext';
import { FieldBox } from './FieldBox';

/** The body of a section whose fields sit on the 12-column grid. */
export function SectionGrid({ section }: { section: Section }): React.ReactNode {
  const { dragController } = useBuilderContext();
  if (section.fields.length === 0) {
    return (
      <RuledRow style={styles.empty}>
        <AppText color="muted" style={styles.emptyText}>
          No fields yet. Add one, or drag one here.
        </AppText>
      </RuledRow>
    );
  }
  return getLayoutRows(section).map((row, rowIndex) => (
    <View
      key={rowIndex}
      ref={dragController.createViewRef(section.id, rowIndex)}
      collapsable={false}
    >
      <GridRow row={row} renderField={field => <FieldBox field={field} />} />
    </View>
  ));
}

const styles = StyleSheet.create({
  empty: { justifyContent: 'center', padding: spacing.xl },
  emptyText: { textAlign: 'center' },
});
