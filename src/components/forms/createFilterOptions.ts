import type { Option } from '../base';

/** Returns one sorted option per value, after the option that removes the filter. */
export function createFilterOptions(
  allLabel: string,
  labelsByValue: [string, string][],
): Option<string | null>[] {
  const options = Array.from(new Map(labelsByValue), ([value, label]) => ({ value, label }));
  options.sort((first, second) => (first.label < second.label ? -1 : 1));
  return [{ value: null, label: allLabel }, ...options];
}
