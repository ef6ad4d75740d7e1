import { z } from '@hono/zod-openapi';
import type { FieldValue } from '@triplicate/form-engine';
import { boundedArray, boundedRecord } from '../http/schemas';

// These schemas check structure. The engine checks each value against its field and the limits.
const MAX_ITEM_COUNT = 5000;

/** Coordinates are most of a form's numbers, so they are checked in one plain loop. */
export const pointsSchema = z
  .custom<number[]>(points => Array.isArray(points) && points.every(Number.isFinite))
  .openapi({ type: 'array', items: { type: 'number' } });

const colorSchema = z.enum(['red', 'yellow', 'blue']);

const annotationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('stroke'), color: colorSchema, points: pointsSchema }),
  z.object({
    kind: z.literal('label'),
    color: colorSchema,
    x: z.number(),
    y: z.number(),
    text: z.string(),
  }),
]);

const photoSchema = z
  .object({
    id: z.uuid(),
    width: z.number(),
    height: z.number(),
    byteCount: z.number(),
    annotations: boundedArray(annotationSchema, MAX_ITEM_COUNT),
  })
  .openapi('PhotoValue');

const signatureSchema = z
  .object({
    id: z.uuid(),
    signedAt: z.string(),
    signerName: z.string().nullable(),
    lockedValuesHash: z.string().nullable(),
  })
  .openapi('SignatureValue');

const gpsSchema = z
  .object({
    lat: z.number(),
    lon: z.number(),
    accuracyM: z.number().nullable(),
    capturedAt: z.string(),
  })
  .openapi('GpsValue');

const cellSchemas = [z.string(), z.boolean(), z.object({ invalidText: z.string() })] as const;

const tableRowSchema = z
  .object({ id: z.string(), cells: boundedRecord(z.union(cellSchemas), MAX_ITEM_COUNT) })
  .openapi('TableRow');

export const fieldValueSchema = z
  .union([
    ...cellSchemas,
    boundedArray(z.string(), MAX_ITEM_COUNT),
    boundedArray(tableRowSchema, MAX_ITEM_COUNT),
    boundedArray(photoSchema, MAX_ITEM_COUNT),
    signatureSchema,
    gpsSchema,
  ])
  .openapi('FieldValue') satisfies z.ZodType<FieldValue>;

export const formValuesSchema = boundedRecord(fieldValueSchema, MAX_ITEM_COUNT).openapi(
  'FormValues',
);
