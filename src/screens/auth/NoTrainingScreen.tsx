import ExternalLink from 'lucide-react-native/icons/external-link';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/showToast';
import { useOpenUrl } from '../../components/useOpenUrl';
import { useAccount } from '../../hooks/useAccount';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { AccountLinks } from './AccountLinks';

export const NoTrainingScreen = (): ReactElement => {
  const { email, catalog, services } = useAccount();
  const openUrl = useOpenUrl();
  const { isRefreshing, onRefresh } = useRefreshControl(async () => {
    if (!(await catalog.courses.refresh())) {
      showToast('Can’t reach the school. Check your connection.');
    } else if (!catalog.hasTraining()) {
      showToast('This account has no training so far.');
    }
  });

  return (
    <Screen contentStyle={styles.centered}>
      <EmptyState
        icon={GraduationCap}
        title="No training yet"
        message={`Once you join a training, it appears here. You’re signed in as\n${email}`}
        actionLabel="Visit the school’s website"
        actionIcon={ExternalLink}
        onAction={() => openUrl(services.config.websiteUrl)}
      >
        <Button label="Check again" variant="ghost" isLoading={isRefreshing} onPress={onRefresh} />
      </EmptyState>
      <AccountLinks />
    </Screen>
  );
};

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
