import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { isActiveDay } from '../../domain/rhythm';
import { BRAND_GRADIENT, DARK_COLORS } from '../../theme/colors';

interface MonthlyCardBackdropProps {
  studiedSecByDay: number[];
  scale: number;
}

/** The card is laid out at this size and multiplied by a scale. 4:5 is the usual portrait post. */
export const CARD_SIZE = { width: 360, height: 450, padding: 26 };

const CHART = { bottom: 300, height: 70, barWidth: 6, minAxisMaxSec: 30 * 60 };
const [CYAN, BLUE, INDIGO] = BRAND_GRADIENT;

/** The card's glow, and a chart with one bar per day. */
export const MonthlyCardBackdrop = ({
  studiedSecByDay,
  scale,
}: MonthlyCardBackdropProps): ReactElement => {
  const id = useId();
  const { width, height, padding } = CARD_SIZE;
  const axisMaxSec = Math.max(CHART.minAxisMaxSec, ...studiedSecByDay);
  const barStep = (width - 2 * padding - CHART.barWidth) / (studiedSecByDay.length - 1);

  return (
    <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      <Defs>
        {Object.entries({ upperGlow: INDIGO, lowerGlow: CYAN }).map(([name, color]) => (
          <RadialGradient key={name} id={`${id}${name}`}>
            <Stop offset={0} stopColor={color} stopOpacity={1} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
        <LinearGradient id={`${id}bar`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={CYAN} />
          <Stop offset={1} stopColor={BLUE} />
        </LinearGradient>
      </Defs>
      <Circle cx={350} cy={10} r={310} fill={`url(#${id}upperGlow)`} opacity={0.62} />
      <Circle cx={-10} cy={470} r={260} fill={`url(#${id}lowerGlow)`} opacity={0.26} />
      {[70, 110, 150, 190].map(radius => (
        <Circle
          key={radius}
          cx={350}
          cy={10}
          r={radius}
          fill="none"
          stroke={DARK_COLORS.text}
          strokeOpacity={0.07}
        />
      ))}
      {studiedSecByDay.map((studiedSec, index) => {
        const barHeight =
          CHART.barWidth + ((CHART.height - CHART.barWidth) * studiedSec) / axisMaxSec;
        return (
          <Rect
            key={index}
            x={padding + index * barStep}
            y={CHART.bottom - barHeight}
            width={CHART.barWidth}
            height={barHeight}
            rx={CHART.barWidth / 2}
            fill={isActiveDay(studiedSec) ? `url(#${id}bar)` : DARK_COLORS.border}
          />
        );
      })}
    </Svg>
  );
};
