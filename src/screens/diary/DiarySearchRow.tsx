import { memo, type ReactElement } from 'react';
import { HighlightedText } from '../../components/HighlightedText';
import type { DiaryItem } from '../../domain/diaryItems';
import type { DiarySearchDocument } from '../../domain/diarySearch';
import { buildSnippet, findMatchRanges } from '../../domain/textSearch';
import { formatDay } from '../../utils/formatDates';
import { DiaryItemCard } from './DiaryItemCard';

interface DiarySearchRowProps {
  document: DiarySearchDocument;
  terms: string[];
  now: number;
  onOpen: (item: DiaryItem) => void;
}

export const DiarySearchRow = memo(function DiarySearchRow({
  document: { item, normalizedText },
  terms,
  now,
  onOpen,
}: DiarySearchRowProps): ReactElement {
  const snippet = buildSnippet(item.text, terms, normalizedText);

  return (
    <DiaryItemCard item={item} timeLabel={formatDay(item.time, now)} onOpen={onOpen}>
      {item.title ? (
        <HighlightedText
          variant="row"
          text={item.title}
          ranges={findMatchRanges(item.title, terms)}
        />
      ) : null}
      <HighlightedText variant="secondary" numberOfLines={4} {...snippet} />
    </DiaryItemCard>
  );
});
