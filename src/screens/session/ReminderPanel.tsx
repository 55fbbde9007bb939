import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { type Tone, TONES } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';

interface ReminderPanelProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  items: { label?: string; text: string }[];
}

/** Quotes what the coach wrote in an earlier session. */
export const ReminderPanel = ({
  icon: Icon,
  tone,
  title,
  items,
}: ReminderPanelProps): ReactElement => {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.panel, { backgroundColor: colors[background] }]}>
      <View style={styles.heading}>
        <Icon size={16} color={colors[foreground]} />
        <Typography variant="overline" color={foreground} style={styles.title}>
          {title}
        </Typography>
      </View>
      {items.map(({ label, text }) => (
        <View key={label ?? title}>
          {label && (
            <Typography variant="caption" color="textBody">
              {label}
            </Typography>
          )}
          <Typography variant="row" weight="medium" numberOfLines={6}>
            {text}
          </Typography>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
