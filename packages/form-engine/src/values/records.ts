/** Reads an own property, so that a key such as `constructor` never reaches the prototype. */
export function getOwnValue<T>(record: Readonly<Record<string, T>>, key: string): T | undefined {
  return Object.prototype.hasOwnProperty.call(record, key) ? record[key] : undefined;
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Serialises JSON with sorted keys, because PostgreSQL's jsonb does not keep key order. */
export function toCanonicalJson(value: unknown): string {
  if (Array.isArray(value)) {
    return `[${value.map(toCanonicalJson).join(',')}]`;
  }
  if (isRecord(value)) {
    const members = Object.keys(value)
      .filter(key => value[key] !== undefined)
      .sort()
      .map(key => `${JSON.stringify(key)}:${toCanonicalJson(value[key])}`);
    return `{${members.join(',')}}`;
  }
  return JSON.stringify(value ?? null);
}

export function areArraysEqual<T>(left: readonly T[], right: readonly T[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

/** Compares JSON values structurally. Key order is ignored, and `undefined` equals `null`. */
export function areValuesEqual(left: unknown, right: unknown): boolean {
  if ((left ?? null) === (right ?? null)) {
    return true;
  }
  if (Array.isArray(left) && Array.isArray(right)) {
    return (
      left.length === right.length &&
      left.every((item, index) => areValuesEqual(item, right[index]))
    );
  }
  if (isRecord(left) && isRecord(right)) {
    return (
      Object.keys(left).every(key => areValuesEqual(left[key], getOwnValue(right, key))) &&
      Object.keys(right).every(
        key => getOwnValue(left, key) !== undefined || (right[key] ?? null) === null,
      )
    );
  }
  return false;
}
