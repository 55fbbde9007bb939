import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import Award from 'lucide-react-native/icons/award';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { buildGreeting } from '../../domain/greeting';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';

export const HomeHeader = (): ReactElement => {
  const navigation = useNavigation();
  const displayName = useStore(useAccount().profile, profile => profile.displayName);
  const now = useNow();

  return (
    <ScreenHeader
      eyebrow={format(now, 'EEEE d MMMM')}
      title={buildGreeting(displayName)}
      actions={
        <>
          <IconButton
            variant="surface"
            icon={Award}
            label="Progress"
            onPress={() => navigation.navigate('Progress')}
          />
          <IconButton
            variant="surface"
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
};
