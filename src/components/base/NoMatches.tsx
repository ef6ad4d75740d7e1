import { EmptyState } from './EmptyState';

interface NoMatchesProps {
  /** What the list holds, in the plural. */
  subject: string;
  onClear: () => void;
}

/** The state of a list whose search and filters match nothing. */
export function NoMatches({ subject, onClear }: NoMatchesProps): React.JSX.Element {
  return (
    <EmptyState
      icon="search-off"
      title={`No ${subject} match`}
      message="Try other words, or clear the filters."
      action={{ label: 'Clear filters', variant: 'secondary', onPress: onClear }}
    />
  );
}
