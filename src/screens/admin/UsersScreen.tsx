import { useState } from 'react';
import {
  EmptyState,
  NoMatches,
  PillGroup,
  QueryView,
  Screen,
  ScreenList,
  SearchBar,
  showToast,
} from '../../components/base';
import { UserCard, type UserAction } from '../../components/people/UserCard';
import { OfflineBanner } from '../../components/status/OfflineBanner';
import { ROLE_LABELS } from '../../config/labels';
import { useReactivateUser, useUsers } from '../../hooks/people/useUsers';
import { useAccount } from '../../hooks/useWorkspaceState';
import type { Schemas } from '../../services/api/apiTypes';
import { describeError } from '../../utils/describeError';
import { formatCount } from '../../utils/format';
import { filterBySearch } from '../../utils/search';
import { AccountCodeDialog } from './users/AccountCodeDialog';
import { DeactivateUserDialog } from './users/DeactivateUserDialog';
import { EditUserDialog } from './users/EditUserDialog';
import { InviteUserDialog } from './users/InviteUserDialog';

type ManagedUser = Schemas['ManagedUser'];
type StatusFilter = ManagedUser['status'] | 'all';

const USER_DIALOGS = {
  edit: EditUserDialog,
  issueCode: AccountCodeDialog,
  deactivate: DeactivateUserDialog,
};

const STATUS_FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'active', label: 'Active' },
  { value: 'invited', label: 'Invited' },
  { value: 'deactivated', label: 'Deactivated' },
] as const;

function isCurrentMember(user: ManagedUser): boolean {
  return user.status !== 'deactivated';
}

/** Lists deactivated users last. */
function filterUsers(
  users: ManagedUser[],
  status: StatusFilter,
  query: string,
): readonly ManagedUser[] {
  return filterBySearch(
    [...users.filter(isCurrentMember), ...users.filter(user => !isCurrentMember(user))].filter(
      user => status === 'all' || user.status === status,
    ),
    query,
    user => `${user.displayName} ${user.email} ${ROLE_LABELS[user.role]}`,
  );
}

export function UsersScreen(): React.JSX.Element {
  const currentUserId = useAccount().user.id;
  const usersQuery = useUsers();
  const reactivation = useReactivateUser();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  const [isInviting, setIsInviting] = useState(false);
  const [dialog, setDialog] = useState<{
    kind: keyof typeof USER_DIALOGS;
    user: ManagedUser;
  } | null>(null);
  const members = usersQuery.data?.filter(isCurrentMember);
  const UserDialog = dialog && USER_DIALOGS[dialog.kind];

  function runAction(action: UserAction, user: ManagedUser): void {
    if (action !== 'reactivate') {
      setDialog({ kind: action, user });
      return;
    }
    reactivation.mutate(user.id, {
      onSuccess: () => showToast('success', `${user.displayName} is reactivated`),
      onError: error => showToast('danger', 'Could not reactivate', describeError(error)),
    });
  }

  function clearFilters(): void {
    setQuery('');
    setStatus('all');
  }

  return (
    <Screen
      title="Users"
      subtitle={members && formatCount(members.length, 'person', 'people')}
      primaryAction={
        members !== undefined && {
          label: 'Invite user',
          icon: 'person-add',
          onPress: () => setIsInviting(true),
        }
      }
      banner={<OfflineBanner message="Changing users needs a connection." />}
    >
      <QueryView query={usersQuery}>
        {users => (
          <ScreenList
            data={filterUsers(users, status, query)}
            keyExtractor={user => user.id}
            renderItem={({ item }) => (
              <UserCard
                user={item}
                isCurrentUser={item.id === currentUserId}
                onAction={action => runAction(action, item)}
              />
            )}
            ListHeaderComponent={
              users.length > 1 ? (
                <SearchBar
                  placeholder="Search name, email or role"
                  value={query}
                  onChangeText={setQuery}
                >
                  <PillGroup
                    label="Status"
                    options={STATUS_FILTERS}
                    value={status}
                    onChange={setStatus}
                  />
                </SearchBar>
              ) : null
            }
            ListEmptyComponent={<NoMatches subject="users" onClear={clearFilters} />}
            ListFooterComponent={
              users.length === 1 ? (
                <EmptyState
                  icon="group-add"
                  title="It’s just you so far"
                  message="Invite the people who fill in, assign or approve forms. Each gets an email to choose a password."
                />
              ) : null
            }
          />
        )}
      </QueryView>
      {isInviting && <InviteUserDialog onClose={() => setIsInviting(false)} />}
      {dialog && UserDialog && (
        <UserDialog
          user={dialog.user}
          candidates={members?.filter(user => user.id !== dialog.user.id) ?? []}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
