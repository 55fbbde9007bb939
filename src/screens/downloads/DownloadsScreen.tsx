import { StackActions, useNavigation } from '@react-navigation/native';
import DownloadIcon from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { ReadErrorState } from '../../components/ReadErrorState';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useRecordStore } from '../../hooks/useRecordStore';
import { DownloadList } from './DownloadList';
import { DownloadsSkeleton } from './DownloadsSkeleton';

export const DownloadsScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { downloads, catalog } = useAccount();
  const { status, records } = useRecordStore(downloads.records, state => state);
  const header = <BackHeader title="Downloads" />;

  if (records.size > 0) {
    return (
      <Screen header={header} isScrollable={false} isPadded={false}>
        <DownloadList records={records} />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {status === 'loading' && <DownloadsSkeleton />}
      {status === 'error' && (
        <ReadErrorState subject="downloads" onRetry={downloads.records.load} />
      )}
      {status === 'ready' && (
        <EmptyState
          icon={DownloadIcon}
          title="No downloads yet"
          message="Download a lesson or a whole module, and study on the train or anywhere without a signal."
          actionLabel={catalog.hasTraining() ? 'Choose lessons' : undefined}
          onAction={() => navigation.dispatch(StackActions.popTo('Main', { screen: 'Course' }))}
        />
      )}
    </Screen>
  );
};
