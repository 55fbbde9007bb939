import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';
import { RADII } from '../theme/radii';
import { SHADOWS } from '../theme/shadows';
import { type Tone, TONES } from '../theme/tones';
import { useTheme } from '../theme/useTheme';

interface TrailIllustrationProps {
  icon: LucideIcon;
  tone: Tone;
}

const WIDTH = 216;
const HEIGHT = 164;
const SIGN_SIZE = 60;

/** A hill landscape with a signpost that carries `icon`. */
export const TrailIllustration = ({ icon: Icon, tone }: TrailIllustrationProps): ReactElement => {
  const { colors } = useTheme();
  const clipId = useId();
  const color = colors[TONES[tone].foreground];

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={108} cy={84} r={78} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={WIDTH} height={HEIGHT} fill={colors.primaryTint} />
          <Circle cx={152} cy={54} r={15} fill={colors.brand} opacity={0.45} />
          <Path
            d="M20 118 58 76q4-4 8 0l30 32 52-24q5-2 9 1l43 32v47H20Z"
            fill={colors.accent}
            opacity={0.22}
          />
          <Path d="M20 112q40-8 84 6t96-8v54H20Z" fill={colors.brand} opacity={0.35} />
          <Path d="M20 140q56-22 108-12t72 6v30H20Z" fill={colors.primary} opacity={0.35} />
          <Path
            d="M70 164c8-14 58-12 60-24 1-7 6-12 22-14-10 4-10 8-8 14 4 14-26 14-30 24Z"
            fill={colors.surface}
            opacity={0.85}
          />
        </G>
        <Ellipse cx={108} cy={135} rx={12} ry={3} fill={colors.onBrand} opacity={0.18} />
        <Rect x={105} y={90} width={6} height={46} rx={3} fill={color} />
        <Path
          d="M18 58a8 8 0 0 1 3-15 12 12 0 0 1 23-2 9 9 0 0 1 4 17Z"
          fill={colors.surface}
          stroke={colors.track}
        />
        <Path d="M196 70q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8Z" fill={colors.accent} opacity={0.7} />
        <Circle cx={182} cy={26} r={3} fill={colors.brand} />
        <Circle cx={18} cy={104} r={2.5} fill={colors.accent} opacity={0.5} />
      </Svg>
      <View style={[styles.sign, { backgroundColor: colors.surface, borderColor: color }]}>
        <Icon size={28} color={color} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT },
  sign: {
    position: 'absolute',
    top: 40,
    left: (WIDTH - SIGN_SIZE) / 2,
    width: SIGN_SIZE,
    height: SIGN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderRadius: RADII.group,
    boxShadow: SHADOWS.dialog,
  },
});
