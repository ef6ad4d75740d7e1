import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../config/theme';
import { useIsKeyboardVisible } from '../../hooks/editor/useIsKeyboardVisible';
import { useLayout } from '../../hooks/useLayout';
import type { Schemas } from '../../services/api/apiTypes';
import { AppText, useBottomClearance } from '../base';
import { useBuilder } from './BuilderContext';
import { DragOverlay } from './drag/DragOverlay';
import { Inspector } from './inspector/Inspector';
import { Palette } from './Palette';
import { BuilderSheet } from './sheet/BuilderSheet';

interface BuilderPanesProps {
  record: Schemas['Template'];
  /** Printed under the template's name. */
  sheetSubtitle: string;
}

/** The palette, sheet and inspector side by side; on a phone, the inspector under the sheet. */
export const BuilderPanes = memo(function BuilderPanesContent({
  record,
  sheetSubtitle,
}: BuilderPanesProps): React.JSX.Element {
  const { isPhone, hasPermanentDrawer: isWide } = useLayout();
  const hasSelection = useBuilder(state => state.selection !== null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = useBottomClearance();
  return (
    <View style={isPhone ? styles.stack : styles.row}>
      {isWide && (
        <ScrollView
          style={styles.palette}
          contentContainerStyle={[styles.paletteContent, { paddingBottom }]}
        >
          <AppText variant="overline" color="label" role="heading">
            Add a field
          </AppText>
          <Palette />
          <AppText variant="caption" color="muted">
            Press a tile, or drag it onto the sheet.
          </AppText>
        </ScrollView>
      )}
      <BuilderSheet subtitle={sheetSubtitle} />
      {(!isPhone || hasSelection) && (
        <View
          role="region"
          aria-label="Settings"
          style={
            isPhone
              ? [styles.bottomInspector, isKeyboardVisible && styles.expandedInspector]
              : styles.sideInspector
          }
        >
          <Inspector record={record} />
        </View>
      )}
      <DragOverlay />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1 },
  palette: { width: 228, flexGrow: 0 },
  paletteContent: { gap: spacing.sm, paddingTop: 20, paddingLeft: spacing.lg, paddingRight: 2 },
  sideInspector: {
    width: 352,
    maxWidth: '45%',
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bottomInspector: {
    flex: 2,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.surface,
    boxShadow: shadows.bottomPanel,
  },
  expandedInspector: { flex: 20 },
});
