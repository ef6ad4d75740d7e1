import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useStoredDraft, type DraftKey, type StoredDraft } from '../../hooks/drafts/useStoredDraft';
import { QueryView, Screen } from '../base';

interface DraftLoaderProps<Values> {
  draftKey: DraftKey;
  screenTitle: string;
  /** A draft equal to these values is not restored: its save arrived before the process ended. */
  savedValues: Values;
  children: (restoredDraft: StoredDraft<Values> | null) => React.ReactNode;
}

/** Mounts an editor once its draft has been read from the device. */
export function DraftLoader<Values>({
  draftKey,
  screenTitle,
  savedValues,
  children,
}: DraftLoaderProps<Values>): React.ReactNode {
  const { goBack } = useNavigation();
  const query = useStoredDraft<Values>(draftKey);
  if (query.data === undefined) {
    return (
      <Screen title={screenTitle} onBack={goBack}>
        <QueryView query={query} skeleton="sheet">
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return children(isEqual(query.data?.values, savedValues) ? null : query.data);
}
