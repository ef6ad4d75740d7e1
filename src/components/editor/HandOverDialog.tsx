import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ROLE_LABELS } from '../../config/labels';
import { spacing } from '../../config/theme';
import type { Coworker } from '../../services/api/apiTypes';
import { joinDetails } from '../../utils/format';
import { filterBySearch } from '../../utils/search';
import { AppText, Avatar, Button, Dialog, OptionRow, SearchField } from '../base';
import { NoteField, toNote } from './NoteField';

interface HandOverDialogProps {
  coworkers: Coworker[];
  isSending: boolean;
  onSend: (recipient: Coworker, note: string | null) => void;
  onClose: () => void;
}

/** Asks for the recipient, then for an optional note, so that each step fits above the keyboard. */
export function HandOverDialog({
  coworkers,
  isSending,
  onSend,
  onClose,
}: HandOverDialogProps): React.JSX.Element {
  const [recipientId, setRecipientId] = useState<string | null>(null);
  const [query, setQuery] = useState('');
  const [note, setNote] = useState('');
  const recipient = coworkers.find(({ id }) => id === recipientId);

  if (recipient) {
    return (
      <Dialog
        title={`Send to ${recipient.displayName}`}
        message="The form moves from your Inbox to theirs, with your answers so far."
        onClose={onClose}
        actions={
          <>
            <Button label="Someone else" variant="secondary" onPress={() => setRecipientId(null)} />
            <Button
              label="Send form"
              isLoading={isSending}
              onPress={() => onSend(recipient, toNote(note))}
            />
          </>
        }
      >
        <NoteField value={note} onChangeText={setNote} />
      </Dialog>
    );
  }

  return (
    <Dialog title="Send to co-worker" onClose={onClose} isScrollable={false}>
      <SearchField placeholder="Search by name or email" value={query} onChangeText={setQuery} />
      <FlatList
        data={filterBySearch(coworkers, query, user => `${user.displayName} ${user.email}`)}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <OptionRow
            label={item.displayName}
            description={joinDetails(ROLE_LABELS[item.role], item.email)}
            leading={<Avatar name={item.displayName} />}
            onPress={() => setRecipientId(item.id)}
          />
        )}
        ListEmptyComponent={
          <AppText color="muted" style={styles.empty}>
            {coworkers.length === 0
              ? 'You have no co-workers yet. An administrator can invite them.'
              : 'Nobody matches your search.'}
          </AppText>
        }
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  empty: { padding: spacing.lg, textAlign: 'center' },
});
