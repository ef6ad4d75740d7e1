import DataLoader from 'dataloader';
import { groupBy } from '../groupBy';
import { memoizeByIdentity, type Database } from './connection';

/**
 * Answers the lookups of one turn of the event loop with one query, which saves round trips under
 * load. Nothing is cached: the query starts after every call that it answers. Callers share the
 * rows and must not change them, and a key that fails the query fails the whole batch.
 */
export function defineBatchedLookup<Row>(
  selectRows: (db: Database, keys: string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): (db: Database, key: string) => Promise<Row[]> {
  const getLoader = memoizeByIdentity(
    (db: Database) =>
      new DataLoader<string, Row[]>(
        async keys => {
          const rowsByKey = groupBy(await selectRows(db, [...new Set(keys)]), getKey);
          return keys.map(key => rowsByKey.get(key) ?? []);
        },
        { cache: false, batchScheduleFn: setImmediate },
      ),
  );
  return (db, key) => getLoader(db).load(key);
}
