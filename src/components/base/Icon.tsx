import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import { colors } from '../../config/theme';

export type IconName = React.ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside an icon carries the label. */
export function Icon({ name, size = 22, color = colors.primary }: IconProps): React.JSX.Element {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
}
