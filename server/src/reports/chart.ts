import {
  differenceInCalendarDays,
  eachDayOfInterval,
  eachMonthOfInterval,
  eachWeekOfInterval,
  eachYearOfInterval,
  type Interval,
  parseISO,
} from 'date-fns';
import { type DayRange, formatDay } from './period';
import type { ReportChart } from './schemas';

interface ChartUnit {
  unit: ReportChart['unit'];
  maxDayCount: number;
  getBucketStarts: (interval: Interval) => Date[];
}

const CHART_UNITS: ChartUnit[] = [
  { unit: 'day', maxDayCount: 31, getBucketStarts: eachDayOfInterval },
  {
    unit: 'week',
    maxDayCount: 200,
    getBucketStarts: interval => eachWeekOfInterval(interval, { weekStartsOn: 1 }),
  },
  { unit: 'month', maxDayCount: 1100, getBucketStarts: eachMonthOfInterval },
];
const LARGEST_UNIT = { unit: 'year', getBucketStarts: eachYearOfInterval } as const;

/** Groups `dayCounts`, which are in day order, into at most a few dozen buckets without gaps. */
export function buildChart(
  dayCounts: { day: string; formCount: number }[],
  range: DayRange,
): ReportChart {
  if (dayCounts.length === 0) {
    return { unit: 'day', buckets: [] };
  }
  const start = parseISO(range.from ?? dayCounts[0].day);
  const end = parseISO(range.to ?? dayCounts[dayCounts.length - 1].day);
  const dayCount = differenceInCalendarDays(end, start) + 1;
  const { unit, getBucketStarts } =
    CHART_UNITS.find(candidate => dayCount <= candidate.maxDayCount) ?? LARGEST_UNIT;

  const buckets = getBucketStarts({ start, end }).map(date => ({
    firstDay: formatDay(date),
    formCount: 0,
  }));
  for (const { day, formCount } of dayCounts) {
    buckets[buckets.findLastIndex(bucket => bucket.firstDay <= day)].formCount += formCount;
  }
  return { unit, buckets };
}
