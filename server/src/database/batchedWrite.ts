import DataLoader from 'dataloader';
import type { Pool } from 'pg';
import { memoizeByIdentity, type Database, type LazyTransaction } from './connection';

const MAX_BATCH_SIZE = 8;

interface PendingWrite<Item> {
  db: Database;
  item: Item;
}

/**
 * Stores the items of one turn of the event loop together, which saves round trips and commits under
 * load. `writeItems` must be one statement. If it fails, each item is written alone, so that a caller
 * gets only its own error. An item that is part of a transaction is always written alone.
 */
export function defineBatchedWrite<Item>(
  writeItems: (db: Database, items: Item[]) => Promise<void>,
): (transaction: LazyTransaction, item: Item) => Promise<void> {
  function writeAlone({ db, item }: PendingWrite<Item>): Promise<void | Error> {
    return writeItems(db, [item]).catch((error: Error) => error);
  }

  async function writeBatch(writes: readonly PendingWrite<Item>[]): Promise<(void | Error)[]> {
    if (writes.length === 1) {
      return [await writeAlone(writes[0])];
    }
    const items = writes.map(write => write.item);
    try {
      // Every caller holds a connection, so asking the pool for another could wait for ever.
      await writeItems(writes[0].db, items);
      return writes.map(() => undefined);
    } catch {
      return Promise.all(writes.map(writeAlone));
    }
  }

  const getLoader = memoizeByIdentity<Pool, DataLoader<PendingWrite<Item>, void>>(
    () =>
      new DataLoader(writeBatch, {
        cache: false,
        batchScheduleFn: setImmediate,
        maxBatchSize: MAX_BATCH_SIZE,
      }),
  );
  return ({ pool, db, hasBegun }, item) =>
    hasBegun() ? writeItems(db, [item]) : getLoader(pool).load({ db, item });
}
