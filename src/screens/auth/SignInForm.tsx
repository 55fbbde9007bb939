import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ForgotPasswordButton } from '../../components/ForgotPasswordButton';
import { NoticeStrip } from '../../components/NoticeStrip';
import { PasswordField } from '../../components/PasswordField';
import { TextField } from '../../components/TextField';
import { normalizeEmail, PASSWORD_RULES, SIGN_IN_FAILURE_MESSAGES } from '../../domain/signIn';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { SHADOWS } from '../../theme/shadows';
import { SPACING } from '../../theme/spacing';

interface SignInFormProps {
  expiredEmail?: string;
}

export const SignInForm = ({ expiredEmail }: SignInFormProps): ReactElement => {
  const { auth } = useServices();
  const styles = useStyles();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const failureMessage = formState.errors.root?.message;

  const submitForm = handleSubmit(async ({ email, password }) => {
    const result = await auth.signIn(normalizeEmail(email), password);
    if (result !== 'success') setError('root', { message: SIGN_IN_FAILURE_MESSAGES[result] });
  });

  return (
    <View style={styles.card}>
      {failureMessage && <NoticeStrip tone="danger" message={failureMessage} />}
      {!failureMessage && expiredEmail !== undefined && (
        <NoticeStrip message="Please sign in again. Everything on this phone is still here." />
      )}
      <Controller
        control={control}
        name="email"
        rules={{ validate: email => normalizeEmail(email) !== '' || 'Enter your e-mail address.' }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="E-mail"
            icon={Mail}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
        )}
      />
      <Controller
        control={control}
        name="password"
        rules={PASSWORD_RULES}
        render={({ field, fieldState }) => (
          <PasswordField
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      <View style={styles.actions}>
        <Button
          label="Sign in"
          size="large"
          isLoading={formState.isSubmitting}
          onPress={() => submitForm()}
        />
        <ForgotPasswordButton />
      </View>
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: SPACING.lg,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
}));
