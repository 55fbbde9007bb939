import { useNavigation, useRoute } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useNow } from '../../hooks/useNow';
import { toDateKey } from '../../utils/dateKeys';
import { DiaryReadError } from './DiaryReadError';
import { DiarySkeleton } from './DiarySkeleton';
import { Timeline } from './Timeline';
import { useDiaryRecords } from './useDiaryRecords';

export const DiaryScreen = (): ReactElement => {
  const navigation = useNavigation();
  const Header = useRoute().name === 'StandaloneDiary' ? BackHeader : ScreenHeader;
  const records = useDiaryRecords();
  const todayKey = toDateKey(useNow());

  if (records === 'error') {
    return (
      <Screen header={<Header title="Diary" />}>
        <DiaryReadError />
      </Screen>
    );
  }

  const searchButton = (
    <IconButton
      icon={Search}
      variant="surface"
      label="Search the diary"
      onPress={() => navigation.navigate('DiarySearch')}
    />
  );

  return (
    <Screen
      header={<Header title="Diary" actions={searchButton} />}
      floatingButton={
        <FloatingButton
          icon={Plus}
          label="New entry"
          onPress={() => navigation.navigate('DiaryEntry', {})}
        />
      }
      isScrollable={false}
      isPadded={false}
    >
      {records === 'loading' ? (
        <DiarySkeleton />
      ) : (
        <Timeline records={records} todayKey={todayKey} />
      )}
    </Screen>
  );
};
