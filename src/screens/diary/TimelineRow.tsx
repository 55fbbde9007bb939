import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import type { DiaryItem } from '../../domain/diaryItems';
import { useFormatTime } from '../../hooks/useFormatTime';
import { SPACING } from '../../theme/spacing';
import { DiaryItemCard } from './DiaryItemCard';
import { formatPreview } from './formatDiaryText';

interface TimelineRowProps {
  item: DiaryItem;
  /** Given for the first item of a day. */
  dayLabel: string | undefined;
  onOpen: (item: DiaryItem) => void;
}

export const TimelineRow = memo(function TimelineRow({
  item,
  dayLabel,
  onOpen,
}: TimelineRowProps): ReactElement {
  const formatTime = useFormatTime();

  return (
    <>
      {dayLabel ? (
        <View style={styles.day}>
          <SectionHeader title={dayLabel} />
        </View>
      ) : null}
      <DiaryItemCard item={item} timeLabel={formatTime(item.time)} onOpen={onOpen}>
        {item.title ? (
          <Typography variant="row" numberOfLines={2}>
            {item.title}
          </Typography>
        ) : null}
        <Typography variant="secondary" numberOfLines={3}>
          {formatPreview(item.text)}
        </Typography>
      </DiaryItemCard>
    </>
  );
});

const styles = StyleSheet.create({
  day: { marginTop: SPACING.md },
});
