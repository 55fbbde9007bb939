import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import { Typography } from '../../components/Typography';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/spacing';
import { AccountGroup } from './AccountGroup';
import { AppearanceGroup } from './AppearanceGroup';
import { LessonsGroup } from './LessonsGroup';
import { NotificationsGroup } from './NotificationsGroup';
import { PrivacyGroup } from './PrivacyGroup';
import { QuietHoursGroup } from './QuietHoursGroup';

export const SettingsScreen = (): ReactElement => {
  const { version } = useServices().config;

  return (
    <Screen header={<BackHeader title="Settings" />} contentStyle={styles.content}>
      <StorageFailureStrip />
      <NotificationsGroup />
      <QuietHoursGroup />
      <AppearanceGroup />
      <LessonsGroup />
      <PrivacyGroup />
      <AccountGroup />
      <Typography variant="caption" align="center">
        Waymark {version}
      </Typography>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: SPACING.xxl } });
