import type { PageRect } from '@triplicate/form-engine';
import { StyleSheet, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';

export function getRectStyle({ x, y, width, height }: PageRect, scale: number): ViewStyle {
  return { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
}

export const styles = StyleSheet.create({
  designer: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.rule },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surfaceMuted,
  },
  hint: { flexGrow: 1, flexBasis: 0, minWidth: 72 },
  box: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.focus,
    backgroundColor: colors.pageField,
  },
  invalidBox: { borderWidth: 2, borderColor: colors.dangerMarker, borderStyle: 'dashed' },
  anchor: { position: 'absolute', pointerEvents: 'none' },
  selectedBox: { borderWidth: 2 },
  label: { overflow: 'hidden', flex: 1, paddingHorizontal: 2, fontSize: 10, lineHeight: 12 },
  handle: { position: 'absolute', width: sizes.minTouchTarget, height: sizes.minTouchTarget },
  knob: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.focus,
  },
});
