import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { NoticeStrip } from '../../components/NoticeStrip';
import { Toggle } from '../../components/Toggle';
import { useAccount } from '../../hooks/useAccount';
import { SPACING } from '../../theme/spacing';

const TITLE = 'Hide me from the ranking';

export const RankingVisibilityRow = (): ReactElement => {
  const { ranking } = useAccount();
  const { isHidden, isPending } = useStore(ranking.visibility);

  return (
    <Card isPadded={false}>
      <ListRow
        title={TITLE}
        description="While hidden, you keep earning points and only you see them."
        trailing={<Toggle label={TITLE} value={isHidden} onValueChange={ranking.setHidden} />}
      />
      {isPending && (
        <NoticeStrip
          icon={Clock}
          message={
            isHidden
              ? 'Waiting to sync. Others can still see you until then.'
              : 'Waiting to sync. Others will see you again after that.'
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
