import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { PASSWORD_RULES, SIGN_IN_FAILURE_MESSAGES } from '../domain/signIn';
import { SPACING } from '../theme/spacing';
import type { SignInResult } from '../types/backend';
import { Button } from './Button';
import { Card } from './Card';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { PasswordField } from './PasswordField';
import { Typography } from './Typography';

interface PasswordCheckCardProps {
  actionLabel: string;
  onSubmit: (password: string) => Promise<SignInResult>;
}

const FAILURE_MESSAGES = {
  ...SIGN_IN_FAILURE_MESSAGES,
  wrongCredentials: 'That password is incorrect.',
};

/** Stands in for the biometric prompt on a phone without a passcode. */
export const PasswordCheckCard = ({
  actionLabel,
  onSubmit,
}: PasswordCheckCardProps): ReactElement => {
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { password: '' },
  });
  const { field, fieldState } = useController({ control, name: 'password', rules: PASSWORD_RULES });

  const submitForm = handleSubmit(async ({ password }) => {
    const result = await onSubmit(password);
    if (result !== 'success') setError('password', { message: FAILURE_MESSAGES[result] });
  });

  return (
    <Card style={styles.card}>
      <Typography variant="secondary" color="textBody">
        This phone has no passcode, so Waymark asks for your account’s password instead.
      </Typography>
      <PasswordField
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        onSubmitEditing={() => submitForm()}
      />
      <Button label={actionLabel} isLoading={formState.isSubmitting} onPress={() => submitForm()} />
      <ForgotPasswordButton />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
