import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { AppText, Button } from '../../components/base';
import { colors, radii, spacing } from '../../config/theme';
import type { DateRequest } from '../createDateRequestStore';
import { parseInitialDate, toDateValue } from '../dateValues';

/** An overlay and not a Modal, because iOS cannot present a Modal beside one that is open. */
export function IosDateOverlay({
  title,
  initialDate,
  resolveDate,
}: DateRequest): React.JSX.Element {
  const [date, setDate] = useState(() => parseInitialDate(initialDate));
  return (
    <FullWindowOverlay>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <View aria-modal onAccessibilityEscape={() => resolveDate(null)} style={styles.panel}>
          <AppText variant="heading" color="primary" role="heading">
            {title}
          </AppText>
          <DateTimePicker
            mode="date"
            display="inline"
            themeVariant="light"
            accentColor={colors.primary}
            value={date}
            onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          />
          <View style={styles.actions}>
            <Button label="Cancel" variant="secondary" onPress={() => resolveDate(null)} />
            <Button label="Set date" onPress={() => resolveDate(toDateValue(date))} />
          </View>
        </View>
      </ScrollView>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
  panel: {
    maxWidth: 380,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.md },
});
