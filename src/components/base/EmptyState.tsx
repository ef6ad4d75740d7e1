import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../config/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: EmptyStateProps): React.JSX.Element {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <AppText variant="heading" role="heading" style={[styles.text, styles.spaced]}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="muted" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.spaced} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  spaced: { marginTop: spacing.sm },
});
