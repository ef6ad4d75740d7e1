import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { ErrorTexts } from '../../utils/describeError';
import { ErrorState } from './ErrorState';
import { SheetSkeleton, Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  errorTexts?: ErrorTexts;
  /** For use inside content that already has padding. */
  isInline?: boolean;
  /** The shape of the content, which the loading state imitates. */
  skeleton?: 'list' | 'sheet';
  children: (data: Data) => React.ReactNode;
}

/** Shows a query's loading, offline or error state until it has data. */
export function QueryView<Data>({
  query,
  errorTexts,
  isInline = false,
  skeleton = 'list',
  children,
}: QueryViewProps<Data>): React.ReactNode {
  const { gutter, topGutter } = useLayout();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} errorTexts={errorTexts} onRetry={query.refetch} />;
  }
  return (
    <View style={!isInline && { padding: gutter, paddingTop: topGutter }}>
      {skeleton === 'sheet' ? <SheetSkeleton /> : <Skeleton rowCount={isInline ? 2 : 4} />}
    </View>
  );
}
