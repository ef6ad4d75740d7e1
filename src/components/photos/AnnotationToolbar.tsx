import { ANNOTATION_COLORS, type AnnotationColor } from '@triplicate/form-engine';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { capitalize } from '../../utils/format';
import { Icon, IconButton, Touchable } from '../base';

const COLOR_NAMES = Object.keys(ANNOTATION_COLORS) as AnnotationColor[];

interface AnnotationToolbarProps {
  color: AnnotationColor;
  canUndo: boolean;
  onColorChange: (color: AnnotationColor) => void;
  onAddLabel: () => void;
  onUndo: () => void;
}

/** The pen is always active, so there is no tool to switch back from. */
export function AnnotationToolbar({
  color,
  canUndo,
  onColorChange,
  onAddLabel,
  onUndo,
}: AnnotationToolbarProps): React.JSX.Element {
  return (
    <View role="toolbar" style={styles.toolbar}>
      <IconButton
        icon="title"
        label="Add a text label"
        color="onPrimary"
        background="darkSurface"
        onPress={onAddLabel}
      />
      <View role="radiogroup" aria-label="Pen colour" style={styles.colors}>
        {COLOR_NAMES.map(name => (
          <Touchable
            key={name}
            role="radio"
            aria-label={capitalize(name)}
            aria-checked={name === color}
            onPress={() => onColorChange(name)}
            style={[styles.colorButton, name === color && styles.selectedColor]}
          >
            <View style={[styles.swatch, { backgroundColor: ANNOTATION_COLORS[name] }]}>
              {name === color && (
                <Icon
                  name="edit"
                  size={20}
                  color={name === 'yellow' ? colors.text : colors.onPrimary}
                />
              )}
            </View>
          </Touchable>
        ))}
      </View>
      <IconButton
        icon="undo"
        label="Undo"
        color="onPrimary"
        background="darkSurface"
        disabled={!canUndo}
        onPress={onUndo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    width: '100%',
    maxWidth: 440,
    flexDirection: 'row',
    alignSelf: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
  colors: { flexDirection: 'row', gap: spacing.sm },
  colorButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
  },
  selectedColor: { borderColor: colors.onPrimary },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
