import HardDrive from 'lucide-react-native/icons/hard-drive';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ToggleRow } from '../../components/ToggleRow';
import { Typography } from '../../components/Typography';
import type { Download } from '../../domain/download';
import { useAccount } from '../../hooks/useAccount';
import { useRecordStore } from '../../hooks/useRecordStore';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { formatBytes } from '../../utils/formatBytes';
import { formatCount } from '../../utils/formatText';
import { SpaceUsedText } from './SpaceUsedText';

interface SpaceUsedCardProps {
  /** Keyed by lesson id. */
  records: ReadonlyMap<string, Download>;
  onRemoveCompleted: (lessonIds: string[]) => void;
}

export const SpaceUsedCard = ({ records, onRemoveCompleted }: SpaceUsedCardProps): ReactElement => {
  const { downloads, services, stores } = useAccount();
  const { isNarrow } = useTheme();
  const wifiOnly = useSettings(settings => settings.wifiOnly);
  const changeSettings = useChangeSettings();
  const completedIds = useRecordStore(
    stores.progress,
    useShallow(progress =>
      [...records.keys()].filter(
        id => records.get(id)?.state === 'done' && progress.records.get(id)?.completed
      )
    )
  );
  const availableBytes = services.mediaFiles.getAvailableBytes();
  const completedSize = formatBytes(downloads.getBytesDone(completedIds));

  return (
    <ListGroup hasIcons={false}>
      <View style={styles.summary}>
        {!isNarrow && <IconTile icon={HardDrive} size={52} />}
        <View style={styles.texts}>
          <SpaceUsedText lessonIds={[...records.keys()]} />
          {availableBytes !== undefined && (
            <Typography variant="secondary" color="textMuted">
              {formatBytes(availableBytes)} free on this phone
            </Typography>
          )}
        </View>
      </View>
      <ToggleRow
        title="Wi-Fi only"
        icon={Wifi}
        tone="neutral"
        value={wifiOnly}
        onValueChange={value => changeSettings({ wifiOnly: value })}
      />
      {completedIds.length > 0 && (
        <ListRow
          title="Remove completed lessons"
          description={`${formatCount(completedIds.length, 'lesson')} · ${completedSize}`}
          icon={ListChecks}
          tone="neutral"
          onPress={() => onRemoveCompleted(completedIds)}
        />
      )}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  texts: { flex: 1, gap: 2 },
});
