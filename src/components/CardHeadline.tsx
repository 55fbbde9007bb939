import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

interface CardHeadlineProps {
  title: string;
  message: string;
  icon?: LucideIcon;
}

export const CardHeadline = ({ title, message, icon }: CardHeadlineProps): ReactElement => {
  const { isNarrow } = useTheme();

  return (
    <View style={styles.row}>
      {icon && !isNarrow && <IconTile icon={icon} size={44} />}
      <View style={styles.texts}>
        <Typography variant="cardTitle">{title}</Typography>
        <Typography variant="secondary">{message}</Typography>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
