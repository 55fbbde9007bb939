import type { DiaryEntry } from '../../domain/diaryEntry';
import { getEntryText } from '../../domain/diaryEntry';
import type { LessonNote } from '../../domain/lessonNote';
import { isBlankText } from '../../domain/textLimit';
import type { AccountStores } from '../../store/createAccountStores';

// A record without text is removed at once instead of when its editor closes, so that an app kill
// cannot leave an empty one behind.

export const saveDiaryEntry = (
  { diaryEntries }: AccountStores,
  entry: DiaryEntry
): Promise<void> =>
  isBlankText(getEntryText(entry))
    ? diaryEntries.remove(entry.id)
    : diaryEntries.save(entry.id, { ...entry, updatedAt: Date.now() });

export const saveLessonNote = ({ lessonNotes }: AccountStores, note: LessonNote): Promise<void> =>
  isBlankText(note.text) ? lessonNotes.remove(note.id) : lessonNotes.save(note.id, note);
