import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../types/navigation';
import { RecordStoreGate } from './RecordStoreGate';
import { ReviewForm } from './ReviewForm';

export const WeeklyReviewScreen = ({ route }: ScreenProps<'WeeklyReview'>): ReactElement => {
  const { stores } = useAccount();
  const { weekStart } = route.params;

  return (
    <RecordStoreGate store={stores.diaryEntries}>
      <ReviewForm key={weekStart} weekStart={weekStart} />
    </RecordStoreGate>
  );
};
