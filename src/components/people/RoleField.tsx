import { View } from 'react-native';
import { ROLE_LABELS } from '../../config/labels';
import type { User } from '../../services/api/apiTypes';
import { FieldFrame, OptionRow, type IconName } from '../base';

type Role = User['role'];

const ROLE_CHOICES: { role: Role; icon: IconName; description: string }[] = [
  { role: 'field', icon: 'engineering', description: 'Fills in forms and sees their own' },
  { role: 'office', icon: 'support-agent', description: 'Assigns jobs and sees everyone’s forms' },
  { role: 'manager', icon: 'verified', description: 'Approves forms, and does what Office does' },
  {
    role: 'admin',
    icon: 'admin-panel-settings',
    description: 'Sets up templates, workflows and users',
  },
];

export function RoleField({
  value,
  onChange,
}: {
  value: Role;
  onChange: (role: Role) => void;
}): React.JSX.Element {
  return (
    <FieldFrame label="Role">
      <View role="radiogroup" aria-label="Role">
        {ROLE_CHOICES.map(({ role, ...choice }) => (
          <OptionRow
            key={role}
            {...choice}
            role="radio"
            label={ROLE_LABELS[role]}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
