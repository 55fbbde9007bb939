import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { AccountLinks } from './AccountLinks';

interface FirstLoadScreenProps {
  hasFailed: boolean;
}

/** Shown until this phone has a first copy of the user's trainings. */
export const FirstLoadScreen = ({ hasFailed }: FirstLoadScreenProps): ReactElement => {
  const { catalog } = useAccount();
  const { isRefreshing, onRefresh } = useRefreshControl(catalog.courses.refresh);

  if (hasFailed || isRefreshing) {
    return (
      <Screen contentStyle={styles.centered}>
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title="Can’t load your trainings"
          message="Waymark needs the internet once to fetch them. Check your connection."
        >
          <Button label="Try again" icon={RotateCw} isLoading={isRefreshing} onPress={onRefresh} />
        </EmptyState>
        <AccountLinks />
      </Screen>
    );
  }

  return (
    <Screen header={<ScreenHeader eyebrow="Fetching your trainings" title="Welcome" />}>
      <View role="progressbar" aria-label="Loading your trainings" style={styles.cards}>
        <Skeleton radius={RADII.card} height={168} />
        <Skeleton radius={RADII.card} height={196} />
        <Skeleton radius={RADII.card} height={96} />
        <Skeleton radius={RADII.card} height={112} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  cards: { gap: SPACING.md },
});
