import { hasValue, type Field } from '@triplicate/form-engine';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIELD_TYPE_APPEARANCES } from '../../../config/fieldTypes';
import { spacing } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';
import { placeField } from '../../../utils/templateEdits/layoutEdits';
import { getInputName, type Selection } from '../../../utils/templateEdits/selection';
import { AppText } from '../../base';
import { BoxLabel, RuledBox } from '../../sheet/RuledBox';
import { useBuilder } from '../BuilderContext';

import { Draggable } from '../drag/Draggable';
import { FieldPreview } from './FieldPreview';
import { ResizeFrame } from './ResizeFrame';
import { useReveal } from './useReveal';

const FIRST_GRID_ROW_HEIGHT = 56;
const FURTHER_GRID_ROW_HEIGHT = 28;

/** A field on the builder's sheet: press to select it, drag to move it. */
export const FieldBox = memo(function FieldBoxContent({
  field,
}: {
  field: Field;
}): React.JSX.Element {
  const { hasPermanentDrawer: isWide } = useLayout();
  const selectItem = useBuilder(state => state.selectItem);
  const editDefinition = useBuilder(state => state.editDefinition);
  const isSelected = useBuilder(
    ({ selection }) => selection?.kind === 'field' && selection.fieldId === field.id,
  );
  const isLocked = useBuilder(state => state.template.lockedFieldIds.has(field.id));
  const hasProblem = useBuilder(state => state.issues.some(issue => issue.fieldId === field.id));
  const viewRef = useReveal(isSelected, field.layout.y);
  const selection: Selection = { kind: 'field', fieldId: field.id };
  const label = getInputName(field);
  const minHeight = FIRST_GRID_ROW_HEIGHT + (field.layout.h - 1) * FURTHER_GRID_ROW_HEIGHT;

  return (
    <View ref={viewRef} collapsable={false} style={styles.fill}>
      <Draggable
        accessibilityHint="Opens the settings of this field"
        isGrabbed={isSelected}
        item={{
          kind: 'field',
          field,
          label,
          icon: FIELD_TYPE_APPEARANCES[field.type].icon,
          onDrop: slot =>
            editDefinition(definition => placeField(definition, field, slot), { selection }),
        }}
        onPress={() => selectItem(selection)}
        containerStyle={styles.fill}
        style={styles.fill}
      >
        <RuledBox
          appearance={hasProblem ? 'error' : 'plain'}
          style={[styles.box, { minHeight }, !isWide && styles.narrowBox]}
        >
          {(hasValue(field) || field.label !== '') && (
            <BoxLabel
              label={label}
              isRequired={field.required}
              isLocked={isLocked}
              hasError={hasProblem}
            />
          )}
          <FieldPreview field={field} />
          {hasProblem && (
            <AppText variant="caption" color="danger">
              Has a problem
            </AppText>
          )}
        </RuledBox>
      </Draggable>
      {isSelected && field.type !== 'table' && <ResizeFrame field={field} />}
      {isSelected && field.type === 'table' && <RuledBox isFocused style={styles.outline} />}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  box: { overflow: 'hidden' },
  narrowBox: { paddingHorizontal: spacing.sm },
  outline: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
