import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones, type Tone } from '../../config/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = sizes.touchTarget,
}: IconTileProps): React.JSX.Element {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
});
