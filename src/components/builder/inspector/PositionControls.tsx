import { areValuesEqual, type Field, type TemplateDefinition } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import {
  findAdjacentSlot,
  findNextSlot,
  placeField,
  setRowHeight,
  stepFieldWidth,
  type Direction,
} from '../../../utils/templateEdits/layoutEdits';
import { findSectionOfField, getSectionName } from '../../../utils/templateEdits/selection';
import { AppText, IconButton, SelectField, type IconName } from '../../base';
import { useBuilder } from '../BuilderContext';

const MOVES: [Direction, IconName][] = [
  ['left', 'arrow-back'],
  ['up', 'arrow-upward'],
  ['down', 'arrow-downward'],
  ['right', 'arrow-forward'],
];

/** Buttons that do what dragging and resizing do. */
export function PositionControls({ field }: { field: Field }): React.JSX.Element {
  const definition = useBuilder(state => state.draft.definition);
  const editDraft = useBuilder(state => state.editDraft);
  const { id, layout } = field;

  const renderButton = (
    label: string,
    icon: IconName,
    result: TemplateDefinition,
  ): React.JSX.Element => (
    <IconButton
      key={label}
      label={label}
      icon={icon}
      background="tint"
      disabled={areValuesEqual(result, definition)}
      onPress={() => editDraft({ definition: result })}
    />
  );

  function moveToSection(sectionId: string): void {
    const section = definition.sections.find(other => other.id === sectionId);
    if (section && !section.fields.includes(field)) {
      editDraft({ definition: placeField(definition, field, findNextSlot(section, field)) });
    }
  }

  return (
    <>
      <View style={styles.row}>
        <AppText style={styles.label}>Move</AppText>
        {MOVES.map(([direction, icon]) => {
          const slot = findAdjacentSlot(definition, id, direction);
          return renderButton(
            `Move ${direction}`,
            icon,
            slot ? placeField(definition, field, slot) : definition,
          );
        })}
      </View>
      {field.type !== 'table' && (
        <>
          <View style={styles.row}>
            <AppText style={styles.label}>Width: {layout.w} of 12</AppText>
            {renderButton('Narrower', 'remove', stepFieldWidth(definition, id, -1))}
            {renderButton('Wider', 'add', stepFieldWidth(definition, id, 1))}
          </View>
          <View style={styles.row}>
            <AppText style={styles.label}>Row height: {layout.h}</AppText>
            {renderButton('Shorter', 'remove', setRowHeight(definition, id, layout.h - 1))}
            {renderButton('Taller', 'add', setRowHeight(definition, id, layout.h + 1))}
          </View>
        </>
      )}
      <SelectField
        label="Section"
        options={definition.sections
          .filter(section => !section.page)
          .map(section => ({ value: section.id, label: getSectionName(section) }))}
        value={findSectionOfField(definition, id)?.id ?? null}
        onChange={moveToSection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
