import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/spacing';
import type { Tone } from '../theme/tones';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

interface StatTileProps {
  value: string | number;
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** Fills an equal share of its row. */
export const StatTile = ({ value, label, icon, tone, style }: StatTileProps): ReactElement => (
  <Card accessible role="group" aria-label={`${label}: ${value}`} style={[styles.tile, style]}>
    <Typography variant="caption">{label}</Typography>
    <View style={styles.valueLine}>
      <Typography variant="statistic" isTabular style={styles.value}>
        {value}
      </Typography>
      {icon && <IconTile icon={icon} tone={tone} size={32} />}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'space-between', paddingVertical: SPACING.md, gap: SPACING.xs },
  valueLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { flex: 1 },
});
