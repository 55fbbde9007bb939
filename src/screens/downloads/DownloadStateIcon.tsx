import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DownloadSummary } from '../../domain/download';
import { TONES } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { describeDownload } from './describeDownload';
import { DownloadRing } from './DownloadRing';

interface DownloadStateIconProps {
  lessonIds: string[];
  summary: DownloadSummary;
  size: number;
}

export const DownloadStateIcon = ({
  lessonIds,
  summary,
  size,
}: DownloadStateIconProps): ReactElement => {
  const { colors } = useTheme();
  const { icon: Icon, tone } = describeDownload(summary);

  return summary.state === 'downloading' ? (
    <View aria-hidden>
      <DownloadRing lessonIds={lessonIds} size={size} />
    </View>
  ) : (
    <Icon size={size} color={colors[TONES[tone].foreground]} />
  );
};
