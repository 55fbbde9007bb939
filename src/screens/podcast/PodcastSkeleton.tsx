import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';

export const PodcastSkeleton = (): ReactElement => (
  <View accessible role="progressbar" aria-label="Loading episodes" style={styles.container}>
    <Card style={styles.featured}>
      <Skeleton width={128} height={128} radius={28} />
      <Skeleton width="75%" height={22} />
      <Skeleton width="30%" />
      <Skeleton height={48} radius={RADII.card} />
    </Card>
    {[0, 1, 2].map(index => (
      <Card key={index}>
        <Skeleton width="70%" />
        <Skeleton width="30%" height={12} />
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  featured: { alignItems: 'center', paddingTop: SPACING.xxl },
});
