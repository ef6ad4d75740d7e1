import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: React.ReactNode;
  /** Shown beside the title, such as a Badge. */
  titleAccessory?: React.ReactNode;
  leading?: React.ReactNode;
  /** Uses a smaller title on a phone. */
  isCompact?: boolean;
  actions?: React.ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  titleAccessory,
  leading,
  isCompact = false,
  actions,
}: ScreenHeaderProps): React.JSX.Element {
  const { isPhone, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.row, isPhone && styles.phoneRow, { paddingHorizontal: gutter }]}>
        {leading}
        <View style={styles.text}>
          <View style={[styles.titleRow, isPhone && styles.phoneTitleRow]}>
            <AppText
              variant={isPhone && isCompact ? 'heading' : 'screenTitle'}
              color="primary"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            {Boolean(titleAccessory) && <View>{titleAccessory}</View>}
          </View>
          {typeof subtitle === 'string' ? (
            <AppText
              variant="caption"
              color="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
        {Boolean(actions) && (
          <View style={[styles.actions, isPhone && styles.phoneActions]}>{actions}</View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  row: {
    minHeight: 76,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  phoneRow: { minHeight: 68 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: 2,
  },
  phoneTitleRow: { flexWrap: 'wrap' },
  title: { flexShrink: 1, fontWeight: '800' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  phoneActions: { gap: spacing.xs },
});
