import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import { TextField } from '../../components/TextField';
import type { LessonNote } from '../../domain/lessonNote';
import { useAccount } from '../../hooks/useAccount';
import { useAutosaveText } from '../../hooks/useAutosaveText';
import { useHasFailedWrites } from '../../hooks/useHasFailedWrites';
import { saveLessonNote } from '../../services/diary/saveDiaryRecords';
import { formatClock } from '../../utils/formatText';

interface LessonNoteSheetProps {
  note: LessonNote;
  onClose: () => void;
}

export const LessonNoteSheet = ({ note, onClose }: LessonNoteSheetProps): ReactElement => {
  const { stores, studyTracker } = useAccount();
  const hasFailedWrites = useHasFailedWrites();
  // The text lives above the sheet, whose content the app lock unmounts.
  const textProps = useAutosaveText(note.text, text => {
    studyTracker.reportTouch();
    return saveLessonNote(stores, { ...note, text });
  });
  const title =
    note.positionSec === undefined ? 'Note' : `Note at ${formatClock(note.positionSec)}`;

  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      <StorageFailureStrip />
      <TextField
        label="Lesson note"
        isLabelHidden
        multiline
        autoFocus
        placeholder="What do you want to remember?"
        hint={hasFailedWrites ? undefined : 'Saved on this phone as you type.'}
        style={styles.input}
        {...textProps}
      />
      <Button label="Done" onPress={onClose} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: 128, maxHeight: 200 },
});
