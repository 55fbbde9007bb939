import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { SealKind } from '../../domain/seals';
import { SEAL_COLORS } from '../../theme/colors';
import { FONT_FAMILIES } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { EmbossedRosette } from './EmbossedRosette';
import { OutlinedRosette } from './OutlinedRosette';
import { MARKER_PATH, SEAL_HEIGHT_RATIO, TRAIL_PATH } from './sealGeometry';

interface SealArtworkProps {
  kind: SealKind;
  /** Without it the seal carries the logo. */
  numeral?: number;
  width: number;
  /** From 0 to 1 for a seal that is not earned yet; undefined for an earned one. */
  progress?: number;
}

/** The numeral's font size relative to the seal's width, by digit count. */
const getNumeralRatio = (numeral: number): number =>
  [0.34, 0.29, 0.22][String(numeral).length - 1] ?? 0.17;

/** Decorative: its parent names the seal for screen readers. */
export const SealArtwork = ({ kind, numeral, width, progress }: SealArtworkProps): ReactElement => {
  const { colors } = useTheme();
  const height = width * SEAL_HEIGHT_RATIO;
  const emblemColor = progress === undefined ? SEAL_COLORS[kind].emblem : colors.textMuted;

  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox={`0 0 100 ${100 * SEAL_HEIGHT_RATIO}`}>
        {progress === undefined ? (
          <EmbossedRosette kind={kind} />
        ) : (
          <OutlinedRosette kind={kind} progress={progress} />
        )}
        {numeral === undefined && (
          <>
            <Path
              d={TRAIL_PATH}
              fill="none"
              stroke={emblemColor}
              strokeWidth={3.6}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Path d={MARKER_PATH} fill={emblemColor} />
          </>
        )}
      </Svg>
      {numeral !== undefined && (
        <View style={[styles.face, { width, height: width }]}>
          {/* Part of the drawing, so it follows neither the app's nor the system's font scale. */}
          <Text
            allowFontScaling={false}
            style={[
              styles.numeral,
              { color: emblemColor, fontSize: width * getNumeralRatio(numeral) },
            ]}
          >
            {numeral}
          </Text>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  face: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  numeral: { fontFamily: FONT_FAMILIES.bold, includeFontPadding: false },
});
