import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

interface LogoMarkProps {
  size: number;
  color?: ColorToken;
}

/** A trail in the shape of a W that climbs to a marker. The files in assets/source repeat these paths. */
export const LogoMark = ({ size, color = 'primary' }: LogoMarkProps): ReactElement => {
  const { colors } = useTheme();
  const strokeProps = {
    stroke: colors[color],
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path {...strokeProps} d="M12 38 29 76 46 46 63 76 75 48" fill="none" strokeWidth={12} />
      <Path {...strokeProps} d="m84 15 9 10-9 10-9-10Z" fill={colors[color]} strokeWidth={4} />
    </Svg>
  );
};
