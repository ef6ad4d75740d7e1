/** At three bytes per UTF-16 unit, a part stays under the 2 MB that Android can read back. */
const MAX_PART_LENGTH = 500_000;

/** No JSON text starts with this character. */
const PART_COUNT_MARKER = '#';

export function getPartKey(key: string, partIndex: number): string {
  return `${key}#${partIndex}`;
}

export function isPartKey(key: string): boolean {
  return key.includes('#');
}

function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_PART_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** Returns the entries that store `json`: itself, or a part count followed by the parts. */
export function createEntries(key: string, json: string): Record<string, string> {
  if (json.length <= MAX_PART_LENGTH) {
    return { [key]: json };
  }
  const parts = splitText(json);
  return {
    [key]: `${PART_COUNT_MARKER}${parts.length}`,
    ...Object.fromEntries(parts.map((part, index) => [getPartKey(key, index), part])),
  };
}

/** Returns the keys of the parts that `storedText` announces, or null if it is the value. */
export function getPartKeys(key: string, storedText: string): string[] | null {
  if (!storedText.startsWith(PART_COUNT_MARKER)) {
    return null;
  }
  const partCount = Number(storedText.slice(PART_COUNT_MARKER.length));
  return Array.from({ length: partCount }, (_item, index) => getPartKey(key, index));
}
