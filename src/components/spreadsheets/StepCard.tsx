import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { AppText, Card } from '../base';

interface StepCardProps {
  stepNumber: number;
  title: string;
  description?: string;
}

/** One numbered step of an import. */
export function StepCard({
  stepNumber,
  title,
  description,
  children,
}: React.PropsWithChildren<StepCardProps>): React.JSX.Element {
  return (
    <Card>
      <View style={styles.header}>
        <View aria-hidden style={styles.number}>
          <AppText variant="bodyStrong" color="onPrimary" allowFontScaling={false}>
            {stepNumber}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="cardTitle" role="heading">
            {title}
          </AppText>
          {description !== undefined && <AppText color="muted">{description}</AppText>}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  text: { flex: 1, gap: 2, paddingTop: spacing.xs },
});
