import { sql, type SQL } from 'drizzle-orm';

/** Named parameters that bypass drizzle's column encoders, which fail on null. */
export function createPlaceholders<const Name extends string>(
  names: readonly Name[],
): Record<Name, SQL> {
  const entries = names.map(name => [name, sql`${sql.placeholder(name)}`]);
  return Object.fromEntries(entries);
}
