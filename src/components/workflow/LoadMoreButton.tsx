import { Button } from '../base';

interface LoadMoreButtonProps {
  label: string;
  query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

export function LoadMoreButton({ label, query }: LoadMoreButtonProps): React.ReactNode {
  return (
    query.hasNextPage && (
      <Button
        label={label}
        variant="secondary"
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    )
  );
}
