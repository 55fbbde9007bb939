import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';

interface ComparisonChartProps {
  rows: { name: string; value: number; target?: number }[];
  valueLabel: string;
  targetLabel: string;
  formatValue: (value: number) => string;
}

/** A bar per row with a marker at its target. All rows share one scale. */
export const ComparisonChart = ({
  rows,
  valueLabel,
  targetLabel,
  formatValue,
}: ComparisonChartProps): ReactElement => {
  const styles = useStyles();
  const maxValue = Math.max(...rows.flatMap(row => [row.value, row.target ?? 0])) || 1;
  const toPercentage = (value: number): DimensionValue => `${(value / maxValue) * 100}%`;

  return (
    <Card style={styles.card}>
      {rows.map(({ name, value, target }, index) => {
        const targetText = target === undefined ? '' : formatValue(target);
        const targetDescription = targetText && `, ${targetLabel} ${targetText}`;
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${name}: ${valueLabel} ${formatValue(value)}${targetDescription}`}
            style={styles.row}
          >
            <View style={styles.labels}>
              <Typography variant="row" style={styles.name}>
                {name}
              </Typography>
              <Typography variant="row" isTabular>
                {formatValue(value)}
                <Typography variant="secondary" color="textMuted" isTabular>
                  {targetText && ` / ${targetText}`}
                </Typography>
              </Typography>
            </View>
            <View style={styles.track}>
              <View style={[styles.bar, { width: toPercentage(value) }]} />
              {target !== undefined && (
                <View style={[styles.marker, styles.onTrack, { left: toPercentage(target) }]} />
              )}
            </View>
          </View>
        );
      })}
      <View aria-hidden style={styles.legend}>
        <View style={[styles.bar, styles.legendBar]} />
        <Typography variant="caption">{valueLabel}</Typography>
        {rows.some(row => row.target !== undefined) && (
          <>
            <View style={[styles.marker, styles.legendMarker]} />
            <Typography variant="caption">{targetLabel}</Typography>
          </>
        )}
      </View>
    </Card>
  );
};

const useStyles = createStyles(({ colors }) => ({
  card: { gap: SPACING.lg },
  row: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  name: { flexShrink: 1 },
  track: { height: 8, borderRadius: RADII.round, backgroundColor: colors.track },
  bar: { height: 8, borderRadius: RADII.round, backgroundColor: colors.brand },
  marker: { width: 3, height: 14, borderRadius: RADII.round, backgroundColor: colors.text },
  onTrack: { position: 'absolute', top: -3, marginLeft: -2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  legendBar: { width: 16 },
  legendMarker: { marginLeft: SPACING.md },
}));
