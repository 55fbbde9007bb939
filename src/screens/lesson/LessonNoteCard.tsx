import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PressableArea } from '../../components/PressableArea';
import { Tag } from '../../components/Tag';
import { Typography } from '../../components/Typography';
import type { LessonNote } from '../../domain/lessonNote';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { formatDay } from '../../utils/formatDates';
import { formatClock } from '../../utils/formatText';
import { DeleteRecordButton } from '../diary/DeleteRecordButton';

interface LessonNoteCardProps {
  note: LessonNote;
  onEdit: (note: LessonNote) => void;
}

export const LessonNoteCard = memo(function LessonNoteCard({
  note,
  onEdit,
}: LessonNoteCardProps): ReactElement {
  const { stores, playback } = useAccount();
  const now = useNow();
  const { positionSec } = note;

  return (
    <Card isPadded={false}>
      <PressableArea
        accessibilityHint={
          positionSec === undefined ? 'Edits the note' : 'Plays the video from here'
        }
        onPress={() =>
          positionSec === undefined
            ? onEdit(note)
            : playback.playLessonFrom(note.lessonId, positionSec)
        }
        style={styles.content}
      >
        <View style={styles.labels}>
          {positionSec !== undefined && (
            <Tag tone="primary" icon={Play} label={formatClock(positionSec)} />
          )}
          <Typography variant="caption">{formatDay(note.createdAt, now)}</Typography>
        </View>
        <Typography color="text">{note.text.trim()}</Typography>
      </PressableArea>
      <View style={styles.actions}>
        <IconButton
          icon={Pencil}
          iconSize={18}
          color="textMuted"
          label="Edit note"
          onPress={() => onEdit(note)}
        />
        <DeleteRecordButton
          recordName="note"
          iconSize={18}
          onDelete={() => stores.lessonNotes.remove(note.id)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg },
  labels: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: 2 * MIN_TOUCH_SIZE,
  },
  // Beside the card's own button instead of inside it, so that screen readers reach both.
  actions: { position: 'absolute', top: SPACING.xs, right: SPACING.xs, flexDirection: 'row' },
});
