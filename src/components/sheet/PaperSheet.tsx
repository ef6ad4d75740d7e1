import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../config/theme';
import { AppText } from '../base';

export const SHEET_PADDING = 28;
export const SECTION_GAP = 14;

interface SheetTitleProps {
  title: string;
  subtitle?: string | null;
  workOrder?: string | null;
}

export function SheetTitle({ title, subtitle, workOrder }: SheetTitleProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      <View style={styles.names}>
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(workOrder) && (
        <View style={styles.workOrder}>
          <AppText variant="caption" color="muted">
            Work order
          </AppText>
          <AppText variant="heading" numberOfLines={1}>
            {workOrder}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The white page that holds a form's sections. */
export const sheetStyles = StyleSheet.create({
  sheet: {
    paddingHorizontal: SHEET_PADDING,
    paddingTop: spacing.xl,
    paddingBottom: SHEET_PADDING,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
});

const styles = StyleSheet.create({
  row: { minHeight: 44, flexDirection: 'row', gap: spacing.lg },
  names: { flex: 1 },
  title: { fontSize: 20, fontWeight: '800' },
  workOrder: { maxWidth: '45%', alignItems: 'flex-end' },
});
