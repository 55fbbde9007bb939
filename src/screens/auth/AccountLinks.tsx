import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SignOutRow } from '../../components/SignOutRow';

/** What stays reachable without the tabs. */
export const AccountLinks = (): ReactElement => {
  const navigation = useNavigation();

  return (
    <ListGroup title="On this phone">
      <ListRow
        icon={NotebookPen}
        title="Diary"
        onPress={() => navigation.navigate('StandaloneDiary')}
      />
      <ListRow
        icon={History}
        title="Practice log"
        onPress={() => navigation.navigate('SessionHistory')}
      />
      <ListRow icon={Settings} title="Settings" onPress={() => navigation.navigate('Settings')} />
      <SignOutRow />
    </ListGroup>
  );
};
