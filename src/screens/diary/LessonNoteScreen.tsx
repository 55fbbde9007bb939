import { type ReactElement, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { saveLessonNote } from '../../services/diary/saveDiaryRecords';
import type { ScreenProps } from '../../types/navigation';
import { formatClock } from '../../utils/formatText';
import { TextEditorPage } from './TextEditorPage';
import { useDeleteAndGoBack } from './useDeleteAndGoBack';

/** A note whose lesson is no longer available. It opens from the diary, which has loaded it. */
export const LessonNoteScreen = ({ route }: ScreenProps<'LessonNote'>): ReactElement => {
  const { stores } = useAccount();
  const { noteId } = route.params;
  const [note] = useState(() => stores.lessonNotes.get(noteId));
  const deleteNote = useDeleteAndGoBack(stores.lessonNotes, noteId);
  if (!note) throw new Error(`No lesson note is loaded for noteId "${noteId}"`);

  const position = note.positionSec === undefined ? '' : `${formatClock(note.positionSec)} · `;

  return (
    <TextEditorPage
      recordName="note"
      label="Lesson note"
      caption={position + note.lessonTitle}
      initialText={note.text}
      onSave={text => saveLessonNote(stores, { ...note, text })}
      onDelete={deleteNote}
    />
  );
};
