import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListCardProps {
  title: string;
  subtitle?: string;
  /** An IconTile or Avatar. */
  leading?: React.ReactNode;
  /** A middle column on a tablet, and a further line on a phone. */
  detail?: React.ReactNode;
  /** A Badge or short text at the end of the row. */
  trailing?: React.ReactNode;
  /** A control beside the pressable area, such as an ActionMenu. */
  action?: React.ReactNode;
  onPress?: () => void;
}

/** One row of a list of cards. */
export function ListCard({
  title,
  subtitle,
  leading,
  detail,
  trailing,
  action,
  onPress,
}: ListCardProps): React.JSX.Element {
  const { isPhone } = useLayout();
  const rowStyle = [styles.row, isPhone && styles.phoneRow, Boolean(action) && styles.beforeAction];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {isPhone && trailing}
        </View>
        {Boolean(subtitle) && (
          <AppText color="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        {isPhone && detail}
      </View>
      {!isPhone && Boolean(detail) && <View style={styles.detail}>{detail}</View>}
      {!isPhone && trailing}
      {!isPhone && onPress && !action && <Icon name="chevron-right" color={colors.muted} />}
    </>
  );
  return (
    <Card style={styles.card}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={rowStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {Boolean(action) && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  phoneRow: { gap: spacing.md },
  beforeAction: { paddingRight: 0 },
  text: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  detail: { flex: 1 },
  action: { paddingHorizontal: spacing.xs },
});
