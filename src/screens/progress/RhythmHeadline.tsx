import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Typography } from '../../components/Typography';
import type { RhythmSummary } from '../../domain/rhythm';
import { SPACING } from '../../theme/spacing';

export const RhythmHeadline = ({ title, message }: RhythmSummary): ReactElement => (
  <View style={styles.row}>
    <IconTile icon={Sprout} size={44} />
    <View style={styles.texts}>
      <Typography variant="cardTitle">{title}</Typography>
      <Typography variant="secondary">{message}</Typography>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
