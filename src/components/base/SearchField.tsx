import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Also the label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField(props: SearchFieldProps): React.JSX.Element {
  const { placeholder, value, onChangeText } = props;
  return (
    <TextField
      label={placeholder}
      isLabelHidden
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            color="muted"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
