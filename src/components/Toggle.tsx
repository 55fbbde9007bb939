import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { SPACING } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';

interface ToggleProps {
  /** The name for screen readers; the surrounding row shows the visible text. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export const Toggle = ({
  label,
  value,
  onValueChange,
  isDisabled = false,
}: ToggleProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onValueChange}
      disabled={isDisabled}
      hitSlop={SPACING.md}
      trackColor={{ false: colors.borderStrong, true: colors.primary }}
      ios_backgroundColor={colors.borderStrong}
      thumbColor={colors.switchThumb}
    />
  );
};
