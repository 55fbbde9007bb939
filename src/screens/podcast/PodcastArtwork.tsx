import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { BRAND_GRADIENT } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

interface PodcastArtworkProps {
  size: number;
}

/** A waveform whose bars trace the W of the logo. */
const WAVEFORM_PATH = 'M26 38v14M38 46v24M50 34v26M62 46v24M74 28v24';

export const PodcastArtwork = ({ size }: PodcastArtworkProps): ReactElement => {
  const { logoMark } = useTheme().colors;

  return (
    <LinearGradient
      aria-hidden
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * 0.22, overflow: 'hidden' }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={40} fill={logoMark} opacity={0.1} />
        <Circle cx={50} cy={50} r={56} fill={logoMark} opacity={0.08} />
        <Path d={WAVEFORM_PATH} stroke={logoMark} strokeWidth={7} strokeLinecap="round" />
      </Svg>
    </LinearGradient>
  );
};
