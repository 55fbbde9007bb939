import { type ReactElement, useState } from 'react';
import { createFreeEntry } from '../../domain/diaryEntry';
import { useAccount } from '../../hooks/useAccount';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useNow } from '../../hooks/useNow';
import { saveDiaryEntry } from '../../services/diary/saveDiaryRecords';
import { createRecordId } from '../../utils/createRecordId';
import { formatDay } from '../../utils/formatDates';
import { TextEditorPage } from './TextEditorPage';
import { useDeleteAndGoBack } from './useDeleteAndGoBack';

interface EntryEditorProps {
  /** Undefined for a new entry. */
  entryId: string | undefined;
}

export const EntryEditor = ({ entryId }: EntryEditorProps): ReactElement => {
  const { stores } = useAccount();
  const formatTime = useFormatTime();
  const now = useNow();
  const [entry] = useState(() => {
    const id = entryId ?? createRecordId();
    return stores.diaryEntries.get(id) ?? createFreeEntry(id, now);
  });
  const deleteEntry = useDeleteAndGoBack(stores.diaryEntries, entry.id);

  return (
    <TextEditorPage
      recordName="entry"
      label="Diary entry"
      caption={`${formatDay(entry.createdAt, now)} · ${formatTime(entry.createdAt)}`}
      initialText={entry.body}
      onSave={body => saveDiaryEntry(stores, { ...entry, body })}
      onDelete={deleteEntry}
    />
  );
};
