import { z } from '@hono/zod-openapi';

/** PostgreSQL returns UUIDs in lower case, and ids are compared as strings. */
export const idSchema = z.uuid().toLowerCase();

export const instantSchema = z.iso.datetime({ offset: true });

export const nameSchema = z.string().trim().min(1).max(200);

// zod reports every invalid item, and a few megabytes of them would take gigabytes to describe.
// These containers check their size first and drop whatever follows the first invalid item.

function truncateAfterInvalid<Item>(
  items: Item[],
  isValid: (item: Item) => boolean,
): Item[] | null {
  const invalidIndex = items.findIndex(item => !isValid(item));
  return invalidIndex === -1 ? null : items.slice(0, invalidIndex + 1);
}

export function boundedArray<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  const compiledSchema = z.compile(itemSchema);
  const schema = z.preprocess((value, context) => {
    if (!Array.isArray(value)) {
      return value;
    }
    if (value.length > maxLength) {
      context.addIssue({ code: 'too_big', origin: 'array', maximum: maxLength, inclusive: true });
      return z.NEVER;
    }
    return truncateAfterInvalid(value, item => z.validate(compiledSchema, item)) ?? value;
  }, z.array(itemSchema).max(maxLength));
  // `preprocess` accepts unknown input, which would make the property optional in the OpenAPI file.
  return schema.nonoptional() as z.ZodType<z.output<Item>[], z.input<Item>[]>;
}

export function boundedRecord<Value extends z.ZodType>(
  valueSchema: Value,
  maxKeyCount: number,
): z.ZodType<Record<string, z.output<Value>>, Record<string, z.input<Value>>> {
  const compiledSchema = z.compile(valueSchema);
  const schema = z.preprocess(
    (value, context) => {
      if (typeof value !== 'object' || value === null || Array.isArray(value)) {
        return value;
      }
      if (Object.keys(value).length > maxKeyCount) {
        context.addIssue(`Too big: expected at most ${maxKeyCount} keys`);
        return z.NEVER;
      }
      // zod skips the key `__proto__`, so truncating there would silently drop the remainder.
      const entries = Object.entries(value).filter(([key]) => key !== '__proto__');
      const keptEntries = truncateAfterInvalid(entries, ([, item]) =>
        z.validate(compiledSchema, item),
      );
      return keptEntries ? Object.fromEntries(keptEntries) : value;
    },
    z.record(z.string(), valueSchema),
  );
  return schema.nonoptional() as z.ZodType<
    Record<string, z.output<Value>>,
    Record<string, z.input<Value>>
  >;
}
