import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { PressableArea } from '../../components/PressableArea';
import { RADII } from '../../theme/radii';
import { MIN_TOUCH_SIZE } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { CONTROL_COLORS, type ControlAppearance } from './controlAppearance';

interface PlayButtonProps {
  label: string;
  isPlaying: boolean;
  /** Shows a spinner in place of the icon. The button still works. */
  isWaiting?: boolean;
  appearance?: ControlAppearance;
  size?: number;
  onPress: () => void;
}

export const PlayButton = ({
  label,
  isPlaying,
  isWaiting = false,
  appearance = 'surface',
  size = MIN_TOUCH_SIZE,
  onPress,
}: PlayButtonProps): ReactElement => {
  const { colors } = useTheme();
  const { fill, onFill } = CONTROL_COLORS[appearance];
  const Icon = isPlaying ? Pause : Play;

  return (
    <PressableArea
      aria-label={label}
      aria-busy={isWaiting}
      onPress={onPress}
      style={[styles.button, { width: size, height: size, backgroundColor: colors[fill] }]}
    >
      {isWaiting ? (
        <ActivityIndicator aria-hidden color={colors[onFill]} />
      ) : (
        <Icon size={Math.round(size * 0.42)} color={colors[onFill]} fill={colors[onFill]} />
      )}
    </PressableArea>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
