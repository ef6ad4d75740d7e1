import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../config/theme';
import { AppText } from './AppText';

function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap(word => Array.from(word).slice(0, 1));
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): React.JSX.Element {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText
        variant="cardTitle"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.logoYellow,
  },
});
