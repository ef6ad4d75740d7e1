import { not, sql, type SQL } from 'drizzle-orm';
import { FORMS_KEY, matchesFilters } from './archiveFilters';
import type { ArchiveQuery } from './schemas';
import { formParticipants, forms, isOpenForm } from './tables';

// The SQL functions and their index are defined in the migration `archive_search`.

/** The window sizes that `get_search_keys` indexes, then null for the whole archive. */
const WINDOW_DAY_COUNTS = sql`array[1, 8, 64, null]`;

const { orgId, userId, templateId, submittedAt, searchText } = formParticipants;
const searchKeys = sql`get_search_keys(${orgId}, ${userId}, ${templateId}, ${submittedAt}, ${searchText})`;

interface TextSearch {
  orgId: string;
  /** Null searches the forms of every user. */
  handlerId: string | null;
  query: ArchiveQuery;
  maxCount: number;
}

/** Selects the ids of the newest matches among the forms that have `windowKeys`. */
function selectMatchesInWindow(search: TextSearch, windowKeys: SQL): SQL {
  const { query } = search;
  const queryText = sql`get_search_text(${query.search})`;
  const queryKeys = sql`get_query_keys(${search.orgId}, ${search.handlerId}, ${query.templateId ?? null}, ${queryText})`;
  return sql`
    select match.form_id
    from (
      select distinct submitted_at, form_id from ${formParticipants}
      where ${searchText} is not null and ${searchKeys} @> ${queryKeys} and ${searchKeys} @> ${windowKeys}
        and strpos(${searchText}, ${queryText}) > 0
        and ${matchesFilters(formParticipants, query)}
      order by submitted_at desc, form_id desc
    ) match join ${forms} on ${forms.id} = match.form_id
    where ${forms.orgId} = ${search.orgId} and ${not(isOpenForm)}
    order by match.submitted_at desc, match.form_id desc
    limit ${search.maxCount}`;
}

/**
 * Selects an array with the ids of the newest forms whose title or work order contains `query.search`.
 *
 * An inverted index returns its matches unordered, so a common text would have to be read in full.
 * The search therefore tries ever longer windows that end at the newest form, and stops at the
 * first that fills a page or spans the requested dates. Only a rare text reaches the whole archive.
 */
export function selectTextMatches(search: TextSearch): SQL {
  const { query, maxCount } = search;
  const windowKey = sql`get_window_key(${search.orgId}, day_count, newest.submitted_at)`;
  // `offset 0` keeps PostgreSQL from running the search once for each use of `form_ids`.
  return sql`
    select form_ids
    from (
      select submitted_at from ${forms}
      where ${forms.orgId} = ${search.orgId} and ${matchesFilters(FORMS_KEY, query)}
      order by submitted_at desc limit 1
    ) newest,
      unnest(${WINDOW_DAY_COUNTS}) day_count,
      lateral (
        select array(${selectMatchesInWindow(search, sql`array_remove(array[${windowKey}], null)`)}) as form_ids
        offset 0
      ) page
    where day_count is null or cardinality(form_ids) = ${maxCount}
      or newest.submitted_at - day_count * interval '24 hours' <= ${query.submittedFrom ?? null}
    limit 1`;
}
