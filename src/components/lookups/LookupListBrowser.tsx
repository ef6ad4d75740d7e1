import { useDeferredValue, useMemo, useState } from 'react';
import { useLookupListUsages } from '../../hooks/office/useLookupListActions';
import { useLookupContent } from '../../hooks/useLookupLists';
import type { Schemas } from '../../services/api/apiTypes';
import type { LookupContent } from '../../services/lookups/lookupCache';
import { formatCount } from '../../utils/format';
import { searchLookupRows } from '../../utils/searchLookupRows';
import { AppText, Banner, Card, EmptyState, QueryView, SearchField } from '../base';
import { LookupTable } from './LookupTable';

const MAX_ROW_COUNT = 50;

function MatchingRows({
  content: { columns, rows },
  query,
}: {
  content: LookupContent;
  query: string;
}): React.JSX.Element {
  const { rowIndexes, matchCount } = useMemo(
    () => searchLookupRows(rows, query, MAX_ROW_COUNT),
    [rows, query],
  );
  if (matchCount === 0) {
    return <EmptyState icon="search-off" title="No rows match" message="Try other words." />;
  }
  return (
    <Card>
      <LookupTable columns={columns} rows={rowIndexes.map(rowIndex => rows[rowIndex])} />
      {matchCount > MAX_ROW_COUNT && (
        <AppText color="muted">{`The first ${MAX_ROW_COUNT} of ${formatCount(matchCount, 'row')}. Search to find the others.`}</AppText>
      )}
    </Card>
  );
}

export function LookupListBrowser({ list }: { list: Schemas['LookupList'] }): React.JSX.Element {
  const contentQuery = useLookupContent(list.id, list.contentHash);
  const templateNames = useLookupListUsages(list.id).data?.map(usage => usage.templateName);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <>
      {templateNames?.length === 0 && (
        <Banner
          isInline
          tone="info"
          icon="info"
          title="No template uses this list yet."
          message="An administrator connects it to an option field or a table column in the template builder."
        />
      )}
      {Boolean(templateNames?.length) && (
        <Banner
          isInline
          tone="primary"
          icon="link"
          message={`Used by ${templateNames?.join(', ')}`}
        />
      )}
      <SearchField placeholder="Search the list" value={query} onChangeText={setQuery} />
      <QueryView query={contentQuery} isInline>
        {content => <MatchingRows content={content} query={deferredQuery} />}
      </QueryView>
    </>
  );
}
