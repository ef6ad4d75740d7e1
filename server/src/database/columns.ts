import { customType, timestamp } from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Millisecond precision, so that a value survives a round trip through `Date` and a cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
