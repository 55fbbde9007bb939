import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useRecordStore } from '../../hooks/useRecordStore';
import type { RecordStore } from '../../store/createRecordStore';
import { SPACING } from '../../theme/spacing';
import { DiaryReadError } from './DiaryReadError';

interface RecordStoreGateProps<Data> {
  store: RecordStore<Data>;
  children: ReactElement;
}

/** Mounts a screen only once `store` is read, so that an editor never starts from a false blank. */
export const RecordStoreGate = <Data,>({
  store,
  children,
}: RecordStoreGateProps<Data>): ReactElement => {
  const status = useRecordStore(store, state => state.status);
  if (status === 'ready') return children;

  return (
    <Screen header={<BackHeader />}>
      {status === 'error' ? (
        <DiaryReadError />
      ) : (
        <View role="progressbar" aria-label="Opening your diary" style={styles.lines}>
          <Skeleton />
          <Skeleton />
          <Skeleton width="60%" />
        </View>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  lines: { gap: SPACING.md },
});
