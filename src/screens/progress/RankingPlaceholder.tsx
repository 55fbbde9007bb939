import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Skeleton } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingAction } from '../../hooks/usePendingAction';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';

interface RankingPlaceholderProps {
  hasFailed: boolean;
  onRetry: () => Promise<unknown>;
}

const SKELETON_NAME_WIDTHS = ['52%', '40%', '58%', '36%', '46%'] as const;

/** Stands in for a ranking that was never loaded on this phone. */
export const RankingPlaceholder = ({
  hasFailed,
  onRetry,
}: RankingPlaceholderProps): ReactElement => {
  const isOnline = useIsOnline();
  const { isPending, runAction } = usePendingAction(onRetry);

  if (!hasFailed) {
    return (
      <View accessible role="progressbar" aria-label="Loading the ranking" style={styles.container}>
        {SKELETON_NAME_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <Skeleton width={36} height={36} radius={RADII.round} />
            <Skeleton width={width} />
            <Skeleton width={32} style={styles.score} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={[styles.container, styles.centered]}>
      <IconTile icon={CloudOff} tone={isOnline ? 'warning' : 'neutral'} size={48} />
      <Typography variant="cardTitle" align="center">
        {isOnline ? 'Can’t load the ranking' : 'You’re offline'}
      </Typography>
      <Typography variant="secondary" align="center">
        {isOnline
          ? 'The school isn’t answering. Your points are safe.'
          : 'The ranking will appear as soon as you’re connected.'}
      </Typography>
      {isOnline && (
        <Button
          variant="secondary"
          label="Try again"
          icon={RotateCw}
          isLoading={isPending}
          onPress={runAction}
          style={styles.button}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { padding: SPACING.lg, gap: SPACING.md },
  centered: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  button: { marginTop: SPACING.xs },
  score: { marginLeft: 'auto' },
});
