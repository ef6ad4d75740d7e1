import { StyleSheet, View } from 'react-native';
import { OUTPUT_KIND_APPEARANCES, OUTPUT_KINDS, type OutputKind } from '../../config/outputKinds';
import { spacing } from '../../config/theme';
import { IconTile, ListCard } from '../base';

export function OutputKindList({
  onSelect,
}: {
  onSelect: (kind: OutputKind) => void;
}): React.JSX.Element {
  return (
    <View style={styles.list}>
      {OUTPUT_KINDS.map(kind => {
        const { label, description, icon } = OUTPUT_KIND_APPEARANCES[kind];
        return (
          <ListCard
            key={kind}
            title={label}
            subtitle={description}
            leading={<IconTile icon={icon} />}
            onPress={() => onSelect(kind)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
