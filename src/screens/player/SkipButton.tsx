import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { PressableArea } from '../../components/PressableArea';
import { SKIP_SEC } from '../../domain/playback';
import { useAccount } from '../../hooks/useAccount';
import { FONT_FAMILIES } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { CONTROL_COLORS, type ControlAppearance } from './controlAppearance';

interface SkipButtonProps {
  direction: 'back' | 'forward';
  appearance: ControlAppearance;
}

export const SkipButton = ({ direction, appearance }: SkipButtonProps): ReactElement => {
  const { playback } = useAccount();
  const color = useTheme().colors[CONTROL_COLORS[appearance].content];
  const isBack = direction === 'back';
  const Icon = isBack ? RotateCcw : RotateCw;

  return (
    <PressableArea
      aria-label={`${isBack ? 'Back' : 'Forward'} ${SKIP_SEC} seconds`}
      onPress={() => playback.skip(isBack ? -SKIP_SEC : SKIP_SEC)}
      style={styles.button}
    >
      <Icon size={36} strokeWidth={1.5} color={color} />
      {/* The digits are part of the icon, so no font scale applies. */}
      <Text allowFontScaling={false} style={[styles.digits, { color }]}>
        {SKIP_SEC}
      </Text>
    </PressableArea>
  );
};

const styles = StyleSheet.create({
  button: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  digits: { position: 'absolute', fontFamily: FONT_FAMILIES.bold, fontSize: 11 },
});
