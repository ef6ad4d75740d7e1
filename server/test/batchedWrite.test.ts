import { expect, test } from 'vitest';
import { defineBatchedWrite } from '../src/database/batchedWrite';

function createWriter() {
  const pool = {};
  const statements = [];
  const write = defineBatchedWrite(async (db, items) => {
    statements.push({ db, items });
    if (items.includes('invalid')) {
      throw new Error('Refused');
    }
  });
  const writeItem = (item, { hasBegun = false } = {}) =>
    write({ pool, db: `connection of ${item}`, hasBegun: () => hasBegun }, item);
  return { statements, writeItem };
}

test('writes simultaneous items with one statement', async () => {
  const { statements, writeItem } = createWriter();

  await Promise.all([writeItem('a'), writeItem('b')]);

  expect(statements).toEqual([{ db: 'connection of a', items: ['a', 'b'] }]);
});

test("writes a transaction's item alone, on its own connection", async () => {
  const { statements, writeItem } = createWriter();

  await Promise.all([writeItem('a', { hasBegun: true }), writeItem('b')]);

  expect(statements).toEqual([
    { db: 'connection of a', items: ['a'] },
    { db: 'connection of b', items: ['b'] },
  ]);
});

test('fails only the caller whose item is refused', async () => {
  const { writeItem } = createWriter();

  const results = await Promise.allSettled(['a', 'invalid', 'b'].map(item => writeItem(item)));

  expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

test('does not repeat a single refused item', async () => {
  const { statements, writeItem } = createWriter();

  await expect(writeItem('invalid')).rejects.toThrow('Refused');

  expect(statements).toHaveLength(1);
});
