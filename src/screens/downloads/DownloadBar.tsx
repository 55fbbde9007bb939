import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import type { DownloadSummary } from '../../domain/download';
import { useDownloadPercent } from '../../hooks/useDownloadPercent';
import { SPACING } from '../../theme/spacing';

interface DownloadBarProps {
  lessonIds: string[];
  state: DownloadSummary['state'];
}

export const DownloadBar = ({ lessonIds, state }: DownloadBarProps): ReactElement => {
  const percent = useDownloadPercent(lessonIds);

  return (
    <View style={styles.row}>
      <ProgressBar
        progress={percent / 100}
        label="Download progress"
        height={4}
        color={state === 'downloading' ? 'primary' : 'borderStrong'}
        style={styles.bar}
      />
      <Typography aria-hidden variant="caption" align="right" isTabular style={styles.percent}>
        {percent}%
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
  percent: { minWidth: 32 },
});
