import { differenceInCalendarDays, differenceInMinutes, parseISO } from 'date-fns';

// Constructing a formatter is slow on Hermes, so each is created once.
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: '2-digit', minute: '2-digit' });
/** Created on first use, because the Inbox starts without it. */
let countFormat: Intl.NumberFormat | undefined;

export const deviceLocale = timeFormat.resolvedOptions().locale;

/** Formats the local calendar day of a `YYYY-MM-DD` date or an ISO 8601 timestamp. */
export function formatDate(isoText: string): string {
  const date = parseISO(isoText);
  return dateFormat.format(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

function formatTime(timestamp: string): string {
  // Hermes fixes a formatter's time zone at construction; a traveller's zone can change.
  return parseISO(timestamp).toLocaleTimeString(undefined, { hour: '2-digit', minute: '2-digit' });
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** Returns "today", "yesterday", "tomorrow" or the date. */
export function formatRelativeDay(isoText: string, now: Date = new Date()): string {
  switch (differenceInCalendarDays(parseISO(isoText), now)) {
    case -1:
      return 'yesterday';
    case 0:
      return 'today';
    case 1:
      return 'tomorrow';
    default:
      return formatDate(isoText);
  }
}

/** Returns, for example, "today at 08:12". */
export function formatRelativeDateTime(timestamp: string, now: Date = new Date()): string {
  return `${formatRelativeDay(timestamp, now)} at ${formatTime(timestamp)}`;
}

/** Returns the time for today, and otherwise the day, for the end of a list row. */
export function formatListTime(timestamp: string, now: Date = new Date()): string {
  const day = formatRelativeDay(timestamp, now);
  return day === 'today' ? formatTime(timestamp) : capitalize(day);
}

/** Returns the elapsed time as "12 min", "2 h" or "3 days". */
export function formatAge(timestamp: string, now: Date = new Date()): string {
  const minuteCount = differenceInMinutes(now, parseISO(timestamp));
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min`;
  }
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount < 24 ? `${hourCount} h` : formatCount(Math.floor(hourCount / 24), 'day');
}

/** Returns, for example, "1 form" or "1,200 forms". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  countFormat ??= new Intl.NumberFormat();
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
