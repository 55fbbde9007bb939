import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';
import { Typography } from './Typography';

interface CardLabelProps {
  icon: LucideIcon;
  label: string;
  trailing?: ReactNode;
}

/** The first line of a card, which names what the card shows. */
export const CardLabel = ({ icon: Icon, label, trailing }: CardLabelProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <Icon size={16} color={colors.primary} />
      <Typography role="heading" variant="overline" style={styles.label}>
        {label}
      </Typography>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
