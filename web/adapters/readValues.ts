import { promisifyRequest } from 'idb-keyval';

/**
 * Returns the value of each key, or null. One range request costs far less than a request per key,
 * and keys that are read together are usually adjacent. Any that it does not reach are read singly.
 */
export async function readValues(
  objectStore: IDBObjectStore,
  keys: string[],
): Promise<Record<string, string | null>> {
  if (keys.length === 0) {
    return {};
  }
  const sortedKeys = [...keys].sort();
  const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
  const [rangeKeys, rangeValues] = await Promise.all([
    promisifyRequest(objectStore.getAllKeys(range, keys.length)),
    promisifyRequest<string[]>(objectStore.getAll(range, keys.length)),
  ]);
  const valuesByKey = new Map(rangeKeys.map((key, index) => [key, rangeValues[index]]));
  const remainingKeys = keys.filter(key => !valuesByKey.has(key));
  await Promise.all(
    remainingKeys.map(async key =>
      valuesByKey.set(key, await promisifyRequest(objectStore.get(key))),
    ),
  );
  return Object.fromEntries(keys.map(key => [key, valuesByKey.get(key) ?? null]));
}
