import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADII } from '../theme/radii';
import { SPACING } from '../theme/spacing';
import { type Tone, TONES } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Typography } from './Typography';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export const Tag = ({ label, tone = 'neutral', icon: Icon, style }: TagProps): ReactElement => {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {Icon && <Icon size={12} strokeWidth={2.5} color={colors[foreground]} />}
      <Typography variant="caption" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.tag,
  },
  label: { flexShrink: 1 },
});
