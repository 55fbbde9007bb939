import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { SHADOWS } from '../theme/shadows';
import { SPACING } from '../theme/spacing';
import { PressableArea } from './PressableArea';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
  /** False for a card whose rows reach its edges. */
  isPadded?: boolean;
}

export const Card = ({
  onPress,
  isPadded = true,
  style,
  ...viewProps
}: CardProps): ReactElement => {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded ? styles.padded : styles.clipped, style];

  return onPress ? (
    <PressableArea {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
};

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  clipped: { overflow: 'hidden' },
}));
