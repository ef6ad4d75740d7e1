import { z } from '@hono/zod-openapi';

/** PostgreSQL returns UUIDs in lower case, and ids are compared as strings. */
export const idSchema = z.uuid().toLowerCase();

export const instantSchema = z.iso.datetime({ offset: true });

export const nameSchema = z.string().trim().min(1).max(200);

/** Checks the length before the items, so that an oversized array is refused without parsing it. */
export function boundedArray<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  const schema = z.preprocess((value, context) => {
    if (Array.isArray(value) && value.length > maxLength) {
      context.addIssue({ code: 'too_big', origin: 'array', maximum: maxLength, inclusive: true });
    }
    return value;
  }, z.array(itemSchema).max(maxLength));
  // `preprocess` accepts unknown input, which would make the property optional in the OpenAPI file.
  return schema.nonoptional() as z.ZodType<z.output<Item>[], z.input<Item>[]>;
}
