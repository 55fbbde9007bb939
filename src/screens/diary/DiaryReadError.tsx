import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { useAccount } from '../../hooks/useAccount';
import { loadDiaryStores } from '../../services/diary/preloadDiaryStores';

export const DiaryReadError = (): ReactElement => {
  const { stores } = useAccount();

  return (
    <ErrorState
      title="Can’t open your diary"
      message="This phone couldn’t read it just now. Nothing has been changed or deleted."
      onRetry={() => loadDiaryStores(stores)}
    />
  );
};
