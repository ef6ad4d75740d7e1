import { and, eq, gte, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { InvalidRequestError } from '../http/errors';
import { idSchema, instantSchema } from '../http/schemas';
import type { ArchiveQuery } from './schemas';
import { forms } from './tables';

const CURSOR_SEPARATOR = '_';
const cursorSchema = z.tuple([instantSchema, idSchema]);

/** The columns of the index that a page is read from, newest first. */
export interface IndexKey {
  submittedAt: PgColumn;
  formId: PgColumn;
  templateId: PgColumn;
}

export const FORMS_KEY: IndexKey = {
  submittedAt: forms.submittedAt,
  formId: forms.id,
  templateId: forms.templateId,
};

export function createCursor(lastForm: { submittedAt: string; id: string }): string {
  return [lastForm.submittedAt, lastForm.id].join(CURSOR_SEPARATOR);
}

function isAfterCursor(key: IndexKey, cursor: string): SQL {
  const result = cursorSchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (!result.success) {
    throw new InvalidRequestError(`cursor ${cursor} was not issued by this server`);
  }
  const [submittedAt, formId] = result.data;
  return sql`(${key.submittedAt}, ${key.formId}) < (${submittedAt}::timestamptz, ${formId}::uuid)`;
}

/** Every condition of `query` except its text. */
export function matchesFilters(key: IndexKey, query: ArchiveQuery): SQL | undefined {
  return and(
    isNotNull(key.submittedAt),
    query.templateId ? eq(key.templateId, query.templateId) : undefined,
    query.submittedFrom ? gte(key.submittedAt, new Date(query.submittedFrom)) : undefined,
    query.submittedBefore ? lt(key.submittedAt, new Date(query.submittedBefore)) : undefined,
    query.cursor ? isAfterCursor(key, query.cursor) : undefined,
  );
}
