import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';

export const DownloadsSkeleton = (): ReactElement => (
  <View accessible role="progressbar" aria-label="Loading downloads" style={styles.container}>
    <Card>
      <Skeleton width="45%" height={24} />
      <Skeleton width="60%" />
      <Skeleton height={44} radius={RADII.card} />
    </Card>
    {[0, 1, 2].map(index => (
      <Card key={index}>
        <Skeleton width="35%" height={12} />
        <Skeleton width="70%" />
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
