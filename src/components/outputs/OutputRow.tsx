import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { AppText, IconTile, Touchable, type IconName } from '../base';

interface OutputRowProps {
  icon: IconName;
  title: string;
  description: string;
  hasFailed?: boolean;
  onPreview?: () => void;
}

/** One file in a card. `children` are the buttons at its end. */
export function OutputRow({
  icon,
  title,
  description,
  hasFailed = false,
  onPreview,
  children,
}: React.PropsWithChildren<OutputRowProps>): React.JSX.Element {
  const content = (
    <>
      <IconTile
        icon={hasFailed ? 'error-outline' : icon}
        tone={hasFailed ? 'danger' : 'primary'}
        size={40}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={hasFailed ? 'danger' : 'muted'}>
          {description}
        </AppText>
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPreview ? (
        <Touchable aria-label={`Preview ${title}`} onPress={onPreview} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
