import { addDays, addMonths, isSameDay, isSameMonth, startOfMonth, startOfWeek } from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Touchable } from '../../../src/components/base';
import { colors, radii, sizes } from '../../../src/config/theme';
import { toDateValue } from '../../../src/platform/dateValues';

const DAYS_PER_WEEK = 7;
/** Every month gets six rows, so that the dialog keeps its height. */
const DAY_COUNT = 6 * DAYS_PER_WEEK;

const monthFormat = new Intl.DateTimeFormat(undefined, { month: 'long', year: 'numeric' });
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const dayLabelFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'full' });

interface MonthGridProps {
  selectedDate: Date | null;
  onSelect: (date: string) => void;
}

export function MonthGrid({ selectedDate, onSelect }: MonthGridProps): React.JSX.Element {
  const today = new Date();
  const [month, setMonth] = useState(startOfMonth(selectedDate ?? today));
  const firstDay = startOfWeek(month, { weekStartsOn: 1 });
  const days = Array.from({ length: DAY_COUNT }, (_, index) => addDays(firstDay, index));

  function renderDay(day: Date): React.ReactNode {
    const isSelected = selectedDate !== null && isSameDay(day, selectedDate);
    return (
      <Touchable
        aria-label={dayLabelFormat.format(day)}
        tabIndex={-1}
        onPress={() => onSelect(toDateValue(day))}
        style={[styles.day, isSameDay(day, today) && styles.today, isSelected && styles.selected]}
      >
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}
        >
          {day.getDate()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="cardTitle" aria-live="polite">
          {monthFormat.format(month)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map(day => (
          <View key={`weekday-${day.getDay()}`} aria-hidden style={styles.cell}>
            <AppText variant="label" color="muted">
              {weekdayFormat.format(day)}
            </AppText>
          </View>
        ))}
        {days.map(day => (
          <View key={day.getTime()} style={styles.cell}>
            {isSameMonth(day, month) && renderDay(day)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: `${100 / DAYS_PER_WEEK}%`,
    height: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { borderWidth: 1, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
});
