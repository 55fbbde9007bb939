import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export const FailureScreen = (props: FailureScreenProps): ReactElement => (
  <Screen contentStyle={styles.content}>
    <ErrorState {...props} />
  </Screen>
);

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
