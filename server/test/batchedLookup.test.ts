import { expect, test, vi } from 'vitest';
import { defineBatchedLookup } from '../src/database/batchedLookup';
import type { Database } from '../src/database/connection';

const db = {} as Database;

function createLookup(rows: { key: string; value: number }[]) {
  const selectRows = vi.fn(async (_db: Database, keys: string[]) =>
    rows.filter(row => keys.includes(row.key)),
  );
  return { selectRows, lookUp: defineBatchedLookup(selectRows, row => row.key) };
}

test('gives each concurrent caller only the rows of its key, from one query', async () => {
  const rows = [
    { key: 'a', value: 1 },
    { key: 'b', value: 2 },
    { key: 'a', value: 3 },
  ];
  const { selectRows, lookUp } = createLookup(rows);

  const results = await Promise.all(['b', 'missing', 'a'].map(key => lookUp(db, key)));

  expect(results).toEqual([[rows[1]], [], [rows[0], rows[2]]]);
  expect(selectRows).toHaveBeenCalledOnce();
});

test('does not answer a later call from an earlier query', async () => {
  const rows = [{ key: 'a', value: 1 }];
  const { lookUp } = createLookup(rows);
  await lookUp(db, 'a');

  rows.pop();

  expect(await lookUp(db, 'a')).toEqual([]);
});

test("runs a transaction's lookup on that transaction", async () => {
  const transaction = {} as Database;
  const { selectRows, lookUp } = createLookup([]);

  await Promise.all([lookUp(db, 'a'), lookUp(transaction, 'b')]);

  expect(selectRows.mock.calls[1][0]).toBe(transaction);
});
