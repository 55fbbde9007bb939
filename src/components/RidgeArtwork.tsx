import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

interface RidgeArtworkProps {
  /** Selects the landscape, so that a course always has the same one. */
  seed: string;
}

const LANDSCAPES = [
  {
    farRidge: 'M0 74 44 46l34 20 52-38 46 36 30-16 42 26 62-30 50 28v48H0Z',
    nearRidge: 'M0 104 70 82l58 14 70-34 26 8 48-42 50 50 38 12v30H0Z',
    trail: 'M120 120c40-14 124-6 128-22s-34-14-22-26 52-10 46-40',
    summit: { x: 272, y: 28 },
    sun: { cx: 62, cy: 24 },
  },
  {
    farRidge: 'M0 66 52 40l50 32 76-20 58-22 44 34 34-14 46 26v44H0Z',
    nearRidge: 'M0 96 52 78l62-50 52 46 30-6 72 30 92-12v34H0Z',
    trail: 'M250 120c-40-14-130-2-134-20s40-12 28-26-36-12-30-42',
    summit: { x: 114, y: 28 },
    sun: { cx: 304, cy: 24 },
  },
] as const;

const hashText = (text: string): number =>
  [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);

/** A trail to a summit, which fills a `GradientView`. It carries no text. */
export const RidgeArtwork = memo(function RidgeArtwork({ seed }: RidgeArtworkProps): ReactElement {
  const { colors } = useTheme();
  const { farRidge, nearRidge, trail, summit, sun } =
    LANDSCAPES[hashText(seed) % LANDSCAPES.length] ?? LANDSCAPES[0];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 360 120" preserveAspectRatio="xMidYMin slice">
        <Circle {...sun} r={20} fill={colors.logoMark} opacity={0.14} />
        <Circle {...sun} r={11} fill={colors.logoMark} opacity={0.75} />
        <Path d={farRidge} fill={colors.logoMark} opacity={0.2} />
        <Path d={nearRidge} fill={colors.onBrand} opacity={0.42} />
        <Path
          d={trail}
          fill="none"
          stroke={colors.logoMark}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray={[0.5, 6.5]}
        />
        <Path
          d={`M${summit.x} ${summit.y}v-18l13 4.5-13 4.5`}
          fill={colors.logoMark}
          stroke={colors.logoMark}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
