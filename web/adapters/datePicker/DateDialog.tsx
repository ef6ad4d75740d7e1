import { isValid, parseISO } from 'date-fns';
import { useState } from 'react';
import { Button, Dialog } from '../../../src/components/base';
import { colors, radii, sizes, spacing, typography } from '../../../src/config/theme';
import type { DateRequest } from '../../../src/platform/createDateRequestStore';
import { toDateValue } from '../../../src/platform/dateValues';
import { MonthGrid } from './MonthGrid';

const MIN_DATE = '1000-01-01';
const MAX_DATE = '9999-12-31';

/** A calendar for the pointer, and a date input for the keyboard. */
export function DateDialog({ title, initialDate, resolveDate }: DateRequest): React.JSX.Element {
  const [date, setDate] = useState(initialDate ?? toDateValue(new Date()));
  const isComplete = date >= MIN_DATE && isValid(parseISO(date));

  function confirmDate(): void {
    if (isComplete) {
      resolveDate(date);
    }
  }

  return (
    <Dialog
      title={title}
      maxWidth={380}
      onClose={() => resolveDate(null)}
      actions={
        <>
          <Button
            label="Today"
            variant="secondary"
            onPress={() => resolveDate(toDateValue(new Date()))}
          />
          <Button label="Set date" disabled={!isComplete} onPress={confirmDate} />
        </>
      }
    >
      <input
        type="date"
        aria-label="Day, month and year"
        value={date}
        min={MIN_DATE}
        max={MAX_DATE}
        onChange={event => setDate(event.target.value)}
        onKeyDown={event => event.key === 'Enter' && confirmDate()}
        style={inputStyle}
      />
      <MonthGrid
        key={date}
        selectedDate={isComplete ? parseISO(date) : null}
        onSelect={resolveDate}
      />
    </Dialog>
  );
}

const inputStyle: React.CSSProperties = {
  boxSizing: 'border-box',
  minHeight: sizes.touchTarget,
  paddingInline: spacing.md,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.input,
  outlineColor: colors.focus,
  background: colors.surface,
  color: colors.text,
  font: `${typography.value.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};
