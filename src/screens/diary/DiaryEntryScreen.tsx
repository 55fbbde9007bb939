import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../types/navigation';
import { EntryEditor } from './EntryEditor';
import { RecordStoreGate } from './RecordStoreGate';

export const DiaryEntryScreen = ({ route }: ScreenProps<'DiaryEntry'>): ReactElement => {
  const { stores } = useAccount();
  const { entryId } = route.params;

  return (
    <RecordStoreGate store={stores.diaryEntries}>
      <EntryEditor key={entryId} entryId={entryId} />
    </RecordStoreGate>
  );
};
