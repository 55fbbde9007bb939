import type { ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import { Button } from './Button';
import { useOpenUrl } from './useOpenUrl';

export const ForgotPasswordButton = (): ReactElement => {
  const { passwordResetUrl } = useServices().config;
  const openUrl = useOpenUrl();

  return (
    <Button
      label="Forgot password?"
      variant="ghost"
      size="small"
      onPress={() => openUrl(passwordResetUrl)}
    />
  );
};
