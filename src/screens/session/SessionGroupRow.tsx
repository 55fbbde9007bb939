import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import type { SessionGroup } from '../../domain/practiceLog';
import { SPACING } from '../../theme/spacing';
import { describeGroup, formatDuration, getGroupTitle, type Grouping } from './formatSession';

interface SessionGroupRowProps {
  group: SessionGroup;
  grouping: Grouping;
  /** The total that fills the bar. */
  maxSec: number;
  onPress: () => void;
}

export const SessionGroupRow = ({
  group,
  grouping,
  maxSec,
  onPress,
}: SessionGroupRowProps): ReactElement => (
  <Card isPadded={false}>
    <ListRow
      title={getGroupTitle(group, grouping)}
      value={formatDuration(group.totalSec)}
      description={describeGroup(group, grouping)}
      onPress={onPress}
    />
    <View aria-hidden style={styles.bar}>
      <ProgressBar progress={group.totalSec / maxSec} label="Time coached" color="brand" />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
