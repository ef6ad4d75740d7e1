import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import type { Schemas } from '../../services/api/apiTypes';
import { formatRelativeDateTime } from '../../utils/format';
import { AppText, Banner } from '../base';

export function AccountCodeDetails({
  accountCode,
}: {
  accountCode: Schemas['AccountCode'];
}): React.JSX.Element {
  const { user, code, link, expiresAt } = accountCode;
  return (
    <>
      <Banner
        tone="success"
        icon="mark-email-read"
        isInline
        message={`An email is on its way to ${user.email}.`}
      />
      <AppText color="label">
        You can also pass on this code or link. In the app, {user.displayName} taps “I have an
        invitation” and enters the code.
      </AppText>
      <View style={styles.panel}>
        <AppText selectable variant="screenTitle" color="primary" style={styles.code}>
          {code}
        </AppText>
        <AppText selectable variant="caption" color="label" style={styles.link}>
          {link}
        </AppText>
      </View>
      <AppText variant="caption" color="muted">
        It works once and expires {formatRelativeDateTime(expiresAt)}. It is not shown again.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  code: { textAlign: 'center', letterSpacing: 2 },
  link: { textAlign: 'center' },
});
