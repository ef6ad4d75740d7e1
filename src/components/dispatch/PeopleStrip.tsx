import { FlatList, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import type { Schemas } from '../../services/api/apiTypes';
import { describeLastSync, describeWorkload } from '../../utils/describeDispatch';
import { AppText, Avatar, Touchable } from '../base';

interface PeopleStripProps {
  people: Schemas['DispatchPerson'][];
  selectedId: string | undefined;
  onSelect: (userId: string | undefined) => void;
}

/** Each person's workload and last sync, busiest first. A tap filters by that person. */
export function PeopleStrip({ people, selectedId, onSelect }: PeopleStripProps): React.JSX.Element {
  const { gutter } = useLayout();
  return (
    <FlatList
      horizontal
      data={[...people].sort((first, second) => second.openCount - first.openCount)}
      extraData={selectedId}
      windowSize={3}
      keyExtractor={person => person.id}
      style={[styles.list, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.strip, { paddingHorizontal: gutter }]}
      renderItem={({ item: person }) => (
        <Touchable
          role="checkbox"
          aria-checked={person.id === selectedId}
          onPress={() => onSelect(person.id === selectedId ? undefined : person.id)}
          style={[styles.card, person.id === selectedId && styles.selected]}
        >
          <Avatar name={person.displayName} />
          <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {person.displayName}
            </AppText>
            <AppText variant="label" color={person.overdueCount > 0 ? 'danger' : 'label'}>
              {describeWorkload(person)}
            </AppText>
            <AppText variant="caption" color="muted">
              {describeLastSync(person.lastSyncAt)}
            </AppText>
          </View>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -spacing.xs },
  strip: { gap: 10, paddingVertical: spacing.xs },
  card: {
    minWidth: 190,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { backgroundColor: colors.tint, boxShadow: `0px 0px 0px 2px ${colors.primary}` },
  text: { flexShrink: 1 },
});
