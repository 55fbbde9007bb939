import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import type { SealKind } from '../../domain/seals';
import { SEAL_COLORS } from '../../theme/colors';
import {
  EDGE_PATHS,
  LAUREL_PATH,
  MIRROR_TRANSFORM,
  RIBBON_PATH,
  RIBBON_STRIPE_PATH,
} from './sealGeometry';

interface EmbossedRosetteProps {
  kind: SealKind;
}

/** The SVG content of an earned seal. Opposite gradients make the rim look raised. */
export const EmbossedRosette = ({ kind }: EmbossedRosetteProps): ReactElement => {
  const { highlight, base, shade, emblem } = SEAL_COLORS[kind];
  const id = useId();
  const isTraining = kind === 'training';
  const gradients = {
    raised: [highlight, base, shade],
    sunken: [shade, base, highlight],
    face: isTraining ? [highlight, base, base] : [base, base, shade],
  };

  return (
    <>
      <Defs>
        {Object.entries(gradients).map(([name, stops]) => (
          <LinearGradient key={name} id={`${id}${name}`} x1="0.15" y1="0" x2="0.85" y2="1">
            {stops.map((color, index) => (
              <Stop key={index} offset={index / 2} stopColor={color} />
            ))}
          </LinearGradient>
        ))}
      </Defs>
      {[undefined, MIRROR_TRANSFORM].map((transform, index) => (
        <G key={index} transform={transform}>
          <Path d={RIBBON_PATH} fill={shade} />
          <Path d={RIBBON_STRIPE_PATH} stroke={base} strokeWidth={5} />
        </G>
      ))}
      <Path d={EDGE_PATHS[kind]} fill={shade} transform="translate(0 1.5)" />
      <Path d={EDGE_PATHS[kind]} fill={`url(#${id}raised)`} />
      <Circle cx={50} cy={50} r={38} fill={`url(#${id}sunken)`} />
      <Circle cx={50} cy={50} r={35.5} fill={`url(#${id}raised)`} />
      <Circle cx={50} cy={50} r={32.5} fill={`url(#${id}face)`} stroke={shade} strokeWidth={0.8} />
      {isTraining ? (
        <G fill={shade}>
          <Path d={LAUREL_PATH} />
          <Path d={LAUREL_PATH} transform={MIRROR_TRANSFORM} />
        </G>
      ) : (
        <Circle
          cx={50}
          cy={50}
          r={28}
          fill="none"
          stroke={emblem}
          strokeOpacity={0.7}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeDasharray={[0.01, 4.388]}
        />
      )}
    </>
  );
};
