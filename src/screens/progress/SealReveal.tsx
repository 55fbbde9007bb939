import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Seal } from '../../domain/seals';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { SEAL_COLORS } from '../../theme/colors';
import { SealArtwork } from './SealArtwork';
import { RAYS_PATH } from './sealGeometry';

interface SealRevealProps {
  seal: Seal;
}

const RAYS_SIZE = 232;
const SEAL_WIDTH = 136;
const SPARKS = [
  [14, 22, 1.5],
  [24, 9, 0.9],
  [83, 15, 1.3],
  [93, 36, 0.9],
  [6, 58, 1],
  [88, 72, 1.5],
  [17, 80, 0.9],
];

/** The seal springs into view over its rays, once. */
export const SealReveal = ({ seal }: SealRevealProps): ReactElement => {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const { base } = SEAL_COLORS[seal.kind];

  useEffect(() => {
    if (isMotionReduced) phase.setValue(1);
    else Animated.spring(phase, { toValue: 1, friction: 6, useNativeDriver: true }).start();
  }, [isMotionReduced, phase]);

  const scale = phase.interpolate({ inputRange: [0, 1], outputRange: [0.4, 1] });
  const rotate = phase.interpolate({ inputRange: [0, 1], outputRange: ['-24deg', '0deg'] });

  return (
    <Animated.View aria-hidden style={{ transform: [{ scale }, { rotate }] }}>
      <Svg width={RAYS_SIZE} height={RAYS_SIZE} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id="sealGlow">
            <Stop offset={0.4} stopColor={base} stopOpacity={0.4} />
            <Stop offset={1} stopColor={base} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill="url(#sealGlow)" />
        <Path d={RAYS_PATH} fill={base} opacity={0.35} />
        {SPARKS.map(([cx, cy, r], index) => (
          <Circle key={index} cx={cx} cy={cy} r={r} fill={base} />
        ))}
      </Svg>
      <View style={styles.seal}>
        <SealArtwork kind={seal.kind} numeral={seal.numeral} width={SEAL_WIDTH} />
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  seal: {
    position: 'absolute',
    top: (RAYS_SIZE - SEAL_WIDTH) / 2,
    left: (RAYS_SIZE - SEAL_WIDTH) / 2,
  },
});
