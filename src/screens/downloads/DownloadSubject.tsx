import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Typography } from '../../components/Typography';
import { SPACING } from '../../theme/spacing';
import type { Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';

interface DownloadSubjectProps {
  title: string;
  detail: string;
  icon: LucideIcon;
  tone: Tone;
}

/** Names the lesson or module at the top of a download sheet. */
export const DownloadSubject = ({
  title,
  detail,
  icon,
  tone,
}: DownloadSubjectProps): ReactElement => {
  const { isNarrow } = useTheme();

  return (
    <View style={styles.row}>
      {!isNarrow && <IconTile icon={icon} tone={tone} size={48} />}
      <View style={styles.texts}>
        <Typography variant="cardTitle">{title}</Typography>
        <Typography variant="secondary" color="textMuted">
          {detail}
        </Typography>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
