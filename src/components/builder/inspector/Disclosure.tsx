import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../config/theme';
import { AppText, Icon, Touchable } from '../../base';

interface DisclosureProps {
  title: string;
  /** Shown while the group is closed. */
  summary?: string;
  isInitiallyOpen?: boolean;
}

/** A group of settings that opens on a press. */
export function Disclosure({
  title,
  summary,
  isInitiallyOpen = false,
  children,
}: React.PropsWithChildren<DisclosureProps>): React.JSX.Element {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <View style={styles.group}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{title}</AppText>
          {!isOpen && Boolean(summary) && (
            <AppText variant="caption" color="muted" numberOfLines={2}>
              {summary}
            </AppText>
          )}
        </View>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} color={colors.muted} />
      </Touchable>
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
  header: { minHeight: sizes.minTouchTarget, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.xs },
});
