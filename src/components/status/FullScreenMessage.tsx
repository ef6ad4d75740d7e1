import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../../config/theme';
import { EmptyState } from '../base';

/** An EmptyState that fills the window, for use outside the navigators. */
export function FullScreenMessage(
  props: React.ComponentProps<typeof EmptyState>,
): React.JSX.Element {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
});
