import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

export const PrivacyNote = (): ReactElement => {
  const { colors } = useTheme();

  return (
    <View style={styles.note}>
      <Lock size={14} color={colors.textMuted} />
      <Typography variant="caption" style={styles.text}>
        What you write here stays on this phone.
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: SPACING.xs },
  text: { flexShrink: 1 },
});
