import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { MIN_TOUCH_SIZE } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';
import { PressableArea } from './PressableArea';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `surface` is a bordered circle, for headers; `muted` is a gray circle, for use on cards. */
  variant?: 'plain' | 'surface' | 'muted';
  color?: ColorToken;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  iconSize = 22,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <PressableArea
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon size={iconSize} color={colors[color]} />
    </PressableArea>
  );
};

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  plain: {},
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  muted: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: 0.3 },
}));
