import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/radii';
import { SPACING } from '../theme/spacing';
import { Skeleton } from './Skeleton';

interface DetailSkeletonProps {
  /** For screen readers, as in "Loading the event". */
  label: string;
}

/** The loading state of a caption, a title and a block of content. */
export const DetailSkeleton = ({ label }: DetailSkeletonProps): ReactElement => (
  <View role="progressbar" aria-label={label} style={styles.skeleton}>
    <Skeleton width="35%" />
    <Skeleton width="85%" height={28} />
    <Skeleton height={112} radius={RADII.card} />
  </View>
);

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
});
