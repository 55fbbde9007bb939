import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button';
import { NoticeStrip } from '../../components/NoticeStrip';
import { Skeleton } from '../../components/Skeleton';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import { Typography } from '../../components/Typography';
import type { LessonNote } from '../../domain/lessonNote';
import { listLessonNotes } from '../../domain/lessonNote';
import { useAccount } from '../../hooks/useAccount';
import { useLessonLocation } from '../../hooks/useCourses';
import { useRecordStore } from '../../hooks/useRecordStore';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { createRecordId } from '../../utils/createRecordId';
import { LessonNoteCard } from './LessonNoteCard';
import { LessonNoteSheet } from './LessonNoteSheet';

interface LessonNotesProps {
  lessonId: string;
}

export const LessonNotes = ({ lessonId }: LessonNotesProps): ReactElement | null => {
  const { stores, playback } = useAccount();
  const styles = useStyles();
  const lesson = useLessonLocation(lessonId)?.lesson;
  const status = useRecordStore(stores.lessonNotes, state => state.status);
  const notes = useRecordStore(
    stores.lessonNotes,
    useShallow(state => listLessonNotes(state.records.values(), lessonId))
  );
  const [editedNote, setEditedNote] = useState<LessonNote>();
  if (!lesson) return null;

  const startNote = (): void =>
    setEditedNote({
      id: createRecordId(),
      lessonId,
      lessonTitle: lesson.title,
      positionSec: lesson.videoUrl
        ? Math.floor(playback.getLessonPositionSec(lessonId))
        : undefined,
      text: '',
      createdAt: Date.now(),
    });

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Typography role="heading" variant="section">
          Your notes
        </Typography>
        {status === 'ready' && (
          <Button
            variant="secondary"
            size="small"
            icon={Plus}
            label="Add note"
            onPress={startNote}
          />
        )}
      </View>
      {!editedNote && <StorageFailureStrip />}
      {status === 'loading' && <Skeleton height={64} radius={RADII.card} />}
      {status === 'error' && (
        <NoticeStrip
          tone="warning"
          message="This phone couldn’t read your notes just now."
          actionLabel="Try again"
          onAction={stores.lessonNotes.load}
        />
      )}
      {status === 'ready' && notes.length === 0 && (
        <NoticeStrip
          icon={StickyNote}
          message={
            lesson.videoUrl
              ? 'Add a note while you watch, and it remembers that second of the video.'
              : 'Notes you add here also appear in your diary.'
          }
        />
      )}
      {notes.map(note => (
        <LessonNoteCard key={note.id} note={note} onEdit={setEditedNote} />
      ))}
      {editedNote && <LessonNoteSheet note={editedNote} onClose={() => setEditedNote(undefined)} />}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  section: {
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
}));
