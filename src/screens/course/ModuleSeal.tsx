import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { getSealId } from '../../domain/seals';
import { useAccount } from '../../hooks/useAccount';
import { useRecordStore } from '../../hooks/useRecordStore';
import { SEAL_COLORS } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { EDGE_PATHS, STAR_PATH } from '../progress/sealGeometry';

interface ModuleSealProps {
  moduleId: string;
  completedCount: number;
  lessonCount: number;
}

const SIZE = 36;

/** A seal of three flat shapes, because a long course draws many. */
export const ModuleSeal = ({
  moduleId,
  completedCount,
  lessonCount,
}: ModuleSealProps): ReactElement => {
  const { colors } = useTheme();
  const isStored = useRecordStore(useAccount().seals.store, ({ records }) =>
    records.has(getSealId('module', moduleId))
  );
  // The counts cover the moment before the stored seals are loaded.
  const isEarned = isStored || (lessonCount > 0 && completedCount === lessonCount);
  const { highlight, base, shade, emblem } = SEAL_COLORS.module;

  return (
    <View accessible role="img" aria-label={isEarned ? 'Seal earned' : 'Seal not earned yet'}>
      <Svg width={SIZE} height={SIZE} viewBox="-2 -2 104 104">
        {isEarned ? (
          <>
            <Path d={EDGE_PATHS.module} fill={base} />
            <Circle cx={50} cy={50} r={33} fill={shade} stroke={highlight} strokeWidth={4} />
          </>
        ) : (
          <Path d={EDGE_PATHS.module} fill="none" stroke={colors.borderStrong} strokeWidth={3} />
        )}
        <Path d={STAR_PATH} fill={isEarned ? emblem : colors.track} />
      </Svg>
    </View>
  );
};
