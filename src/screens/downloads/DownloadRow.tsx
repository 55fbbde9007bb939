import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { NoticeStrip } from '../../components/NoticeStrip';
import { PressableArea } from '../../components/PressableArea';
import { Typography } from '../../components/Typography';
import { isPending } from '../../domain/download';
import { useAccount } from '../../hooks/useAccount';
import { useLessonLocation } from '../../hooks/useCourses';
import { useDownloadSummary } from '../../hooks/useDownloadSummary';
import { SPACING } from '../../theme/spacing';
import { TONES } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { formatBytes } from '../../utils/formatBytes';
import { describeDownload } from './describeDownload';
import { DownloadBar } from './DownloadBar';
import { runDownloadAction } from './runDownloadAction';

interface DownloadRowProps {
  lessonId: string;
  /** Asks before a finished download is deleted. */
  onDelete: (lessonId: string) => void;
}

const DownloadRowContent = ({ lessonId, onDelete }: DownloadRowProps): ReactElement => {
  const { colors } = useTheme();
  const { downloads } = useAccount();
  const navigation = useNavigation();
  const lessonIds = [lessonId];
  const location = useLessonLocation(lessonId);
  const summary = useDownloadSummary(lessonIds);
  const { state, bytesDone, bytesTotal } = summary;
  const { label, explanation, icon: Icon, tone } = describeDownload(summary);
  const { foreground } = TONES[tone];
  const title = location?.lesson.title ?? 'Lesson';
  const isDone = state === 'done';

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.row}>
        <PressableArea
          isDisabled={!location}
          onPress={() => navigation.navigate('Lesson', { lessonId })}
          style={styles.texts}
        >
          {location && <Typography variant="caption">{location.module.title}</Typography>}
          <Typography variant="row">{title}</Typography>
          <View style={styles.status}>
            <View style={styles.state}>
              <View>
                <Icon size={14} color={colors[foreground]} />
              </View>
              <Typography variant="secondary" color={foreground} style={styles.stateLabel}>
                {label}
              </Typography>
            </View>
            {bytesTotal > 0 && (
              <Typography variant="secondary" color="textMuted">
                {formatBytes(bytesTotal)}
              </Typography>
            )}
          </View>
        </PressableArea>
        <IconButton
          icon={isDone ? Trash : X}
          label={`${isDone ? 'Delete' : 'Cancel'} download: ${title}`}
          variant="muted"
          color={isDone ? 'danger' : 'textBody'}
          iconSize={18}
          onPress={() =>
            isDone ? onDelete(lessonId) : runDownloadAction(downloads.remove(lessonIds))
          }
        />
      </View>
      {(state === 'downloading' || (isPending(summary) && bytesDone > 0)) && (
        <DownloadBar lessonIds={lessonIds} state={state} />
      )}
      {state === 'failed' && (
        <NoticeStrip
          tone="danger"
          message={explanation}
          actionLabel="Try again"
          onAction={() => runDownloadAction(downloads.enqueue(lessonIds))}
        />
      )}
    </Card>
  );
};

export const DownloadRow = memo(DownloadRowContent);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  // The size wraps below the state where both do not fit on one line.
  status: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  state: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  stateLabel: { flexShrink: 1 },
});
