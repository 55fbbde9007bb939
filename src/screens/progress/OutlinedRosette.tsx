import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { SealKind } from '../../domain/seals';
import { SEAL_COLORS } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { EDGE_PATHS, MIRROR_TRANSFORM, RIBBON_PATH } from './sealGeometry';

interface OutlinedRosetteProps {
  kind: SealKind;
  /** From 0 to 1. */
  progress: number;
}

const RING_RADIUS = 32;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** The SVG content of a seal that is not earned yet, with a ring that fills in the seal's color. */
export const OutlinedRosette = ({ kind, progress }: OutlinedRosetteProps): ReactElement => {
  const { colors } = useTheme();
  const ringProps = { cx: 50, cy: 50, r: RING_RADIUS, fill: 'none', strokeWidth: 5 };

  return (
    <>
      <Path d={RIBBON_PATH} fill={colors.track} />
      <Path d={RIBBON_PATH} fill={colors.track} transform={MIRROR_TRANSFORM} />
      <Path
        d={EDGE_PATHS[kind]}
        fill={colors.surface}
        stroke={colors.borderStrong}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
      <Circle {...ringProps} stroke={colors.track} />
      {progress > 0 && (
        <Circle
          {...ringProps}
          stroke={SEAL_COLORS[kind].base}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH * progress, RING_LENGTH]}
          transform="rotate(-90 50 50)"
        />
      )}
    </>
  );
};
