import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { NoticeStrip } from '../../components/NoticeStrip';
import { ToggleRow } from '../../components/ToggleRow';
import { useAccount } from '../../hooks/useAccount';
import { SPACING } from '../../theme/spacing';

export const RankingVisibilityRow = (): ReactElement => {
  const { ranking } = useAccount();
  const { isHidden, isPending } = useStore(ranking.visibility);

  return (
    <Card isPadded={false}>
      <ToggleRow
        title="Hide me from the ranking"
        description="You still earn points while hidden."
        value={isHidden}
        onValueChange={ranking.setHidden}
      />
      {isPending && (
        <NoticeStrip
          icon={Clock}
          message={
            isHidden
              ? 'Waiting to sync. Others can still see you.'
              : 'Waiting to sync. Others can’t see you yet.'
          }
          style={styles.notice}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
