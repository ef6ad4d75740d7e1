import { useState } from 'react';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps): React.JSX.Element {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon="lock-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      accessory={
        <IconButton
          icon={isRevealed ? 'visibility-off' : 'visibility'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          color="muted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
