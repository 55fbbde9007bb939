import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';

export const ProgressSkeleton = (): ReactElement => (
  <View accessible role="progressbar" aria-label="Loading your progress" style={styles.container}>
    <Skeleton width={72} height={24} style={styles.heading} />
    <Skeleton height={330} radius={RADII.card} />
    <Skeleton height={106} radius={RADII.card} />
    <Skeleton width={128} height={24} style={styles.heading} />
    <Skeleton height={360} radius={RADII.card} />
  </View>
);

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  heading: { marginTop: SPACING.md },
});
