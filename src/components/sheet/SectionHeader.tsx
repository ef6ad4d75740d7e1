import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText } from '../base';
import { SECTION_GAP } from './PaperSheet';

interface SectionHeaderProps {
  title: string;
  accessory?: React.ReactNode;
}

/** The tinted band above a section's rows, with the gap that separates it from the one before. */
export function SectionHeader({ title, accessory }: SectionHeaderProps): React.JSX.Element {
  return (
    <View style={styles.gap}>
      <View style={styles.band}>
        <AppText variant="overline" color="primary" role="heading" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { paddingTop: SECTION_GAP },
  band: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.tint,
  },
  title: { flex: 1, marginVertical: spacing.sm, fontSize: 13, fontWeight: '800' },
});
