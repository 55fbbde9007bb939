import type { ReactElement } from 'react';
import { ReadErrorState } from '../../components/ReadErrorState';
import { useAccount } from '../../hooks/useAccount';
import { loadDiaryStores } from '../../services/diary/preloadDiaryStores';

export const DiaryReadError = (): ReactElement => {
  const { stores } = useAccount();

  return <ReadErrorState subject="diary" onRetry={() => loadDiaryStores(stores)} />;
};
