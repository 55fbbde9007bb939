import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

type PasswordFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export const PasswordField = (props: PasswordFieldProps): ReactElement => {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      {...props}
      label="Password"
      icon={Lock}
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          iconSize={20}
          color="textMuted"
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
};
