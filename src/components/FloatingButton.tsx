import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { RADII } from '../theme/radii';
import { SHADOWS } from '../theme/shadows';
import { GUTTER } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';
import { GradientView } from './GradientView';
import { PressableArea } from './PressableArea';

interface FloatingButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** For the `floatingButton` of `Screen`. */
export const FloatingButton = ({
  icon: Icon,
  label,
  onPress,
}: FloatingButtonProps): ReactElement => {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();

  return (
    <PressableArea
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { bottom: bottomInset + GUTTER }]}
    >
      <GradientView style={styles.circle}>
        <Icon size={24} color={colors.onFill} />
      </GradientView>
    </PressableArea>
  );
};

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    borderRadius: RADII.round,
    boxShadow: SHADOWS.glow,
  },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
  },
});
