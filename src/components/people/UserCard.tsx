import { StyleSheet, View } from 'react-native';
import { ROLE_LABELS } from '../../config/labels';
import { useLayout } from '../../hooks/useLayout';
import type { Schemas } from '../../services/api/apiTypes';
import { describeLastSync } from '../../utils/describeUser';
import { joinDetails } from '../../utils/format';
import { ActionMenu, AppText, Avatar, Badge, ListCard } from '../base';

export type UserAction = 'edit' | 'issueCode' | 'deactivate' | 'reactivate';

const STATUS_BADGES = {
  active: { label: 'Active', tone: 'success', icon: 'check' },
  invited: { label: 'Invited', tone: 'warning', icon: 'mail-outline' },
  deactivated: { label: 'Deactivated', tone: 'neutral', icon: 'block' },
} as const;

interface UserCardProps {
  user: Schemas['ManagedUser'];
  isCurrentUser: boolean;
  onAction: (action: UserAction) => void;
}

export function UserCard({ user, isCurrentUser, onAction }: UserCardProps): React.JSX.Element {
  const { isPhone } = useLayout();
  const isDeactivated = user.status === 'deactivated';
  const canChangeAccess = !isDeactivated && !isCurrentUser;
  const badge = <Badge {...STATUS_BADGES[user.status]} />;
  return (
    <ListCard
      title={isCurrentUser ? `${user.displayName} (you)` : user.displayName}
      subtitle={user.email}
      leading={<Avatar name={user.displayName} size={44} />}
      detail={
        isPhone ? (
          <AppText variant="caption" color="muted">
            {joinDetails(ROLE_LABELS[user.role], describeLastSync(user))}
          </AppText>
        ) : (
          <>
            <AppText variant="bodyStrong">{ROLE_LABELS[user.role]}</AppText>
            <AppText variant="caption" color="muted">
              {describeLastSync(user)}
            </AppText>
          </>
        )
      }
      trailing={
        isPhone ? user.status !== 'active' && badge : <View style={styles.status}>{badge}</View>
      }
      onPress={() => onAction('edit')}
      action={
        <ActionMenu
          title={user.displayName}
          actions={[
            { label: 'Change name or role', icon: 'edit', onPress: () => onAction('edit') },
            canChangeAccess && {
              label: user.status === 'invited' ? 'Send a new invitation' : 'Reset password',
              icon: user.status === 'invited' ? 'forward-to-inbox' : 'lock-reset',
              onPress: () => onAction('issueCode'),
            },
            canChangeAccess && {
              label: 'Deactivate',
              icon: 'person-off',
              isDestructive: true,
              onPress: () => onAction('deactivate'),
            },
            isDeactivated && {
              label: 'Reactivate',
              icon: 'how-to-reg',
              onPress: () => onAction('reactivate'),
            },
          ]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { minWidth: 120, flexDirection: 'row', justifyContent: 'flex-end' },
});
