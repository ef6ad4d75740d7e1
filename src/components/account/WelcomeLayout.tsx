import { KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText, Logo } from '../base';

/** The frame of the signed-out screens: the logo on navy, above or beside a white panel. */
export function WelcomeLayout({
  title,
  children,
}: React.PropsWithChildren<{ title: string }>): React.JSX.Element {
  const { isPhone, hasPermanentDrawer: isWide } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !isPhone && styles.centered,
          isWide && styles.columns,
          { paddingTop: insets.top + (isWide ? spacing.xxl : 0) },
        ]}
      >
        <View style={[styles.brand, isPhone && styles.phoneBrand, isWide && styles.wideBrand]}>
          <Logo size={isWide ? 132 : 84} />
          <AppText variant="display" color="onPrimary">
            Triplicate
          </AppText>
          <AppText variant="value" color="onDrawerMuted" style={styles.tagline}>
            Your forms, with or without signal
          </AppText>
        </View>
        <View
          style={[
            styles.panel,
            isPhone ? { paddingBottom: insets.bottom + spacing.lg } : styles.card,
          ]}
        >
          <AppText variant="screenTitle" color="primary" role="heading">
            {title}
          </AppText>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.drawer },
  content: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.xxl },
  columns: { flexDirection: 'row', gap: spacing.xxl },
  brand: { alignItems: 'center', justifyContent: 'center', gap: 6, padding: spacing.xxl },
  phoneBrand: { flexGrow: 1 },
  wideBrand: { width: 440 },
  tagline: { textAlign: 'center' },
  panel: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  card: { width: 440, maxWidth: '100%', borderRadius: radii.dialog },
});
