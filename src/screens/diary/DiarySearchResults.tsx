import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { getDiaryItemKey } from '../../domain/diaryItems';
import { type DiarySearchDocument, searchDiary } from '../../domain/diarySearch';
import { parseSearchTerms } from '../../domain/textSearch';
import { useListScrollReset } from '../../hooks/useListScrollReset';
import { useNow } from '../../hooks/useNow';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { formatCount } from '../../utils/formatText';
import { DiaryReadError } from './DiaryReadError';
import { DiarySearchRow } from './DiarySearchRow';
import { useDiaryRecords } from './useDiaryRecords';
import { useOpenDiaryItem } from './useOpenDiaryItem';
import { useSearchDocuments } from './useSearchDocuments';

interface DiarySearchResultsProps {
  query: string;
}

export const DiarySearchResults = memo(function DiarySearchResults({
  query,
}: DiarySearchResultsProps): ReactElement {
  const padding = useScreenPadding();
  const listRef = useListScrollReset<DiarySearchDocument>(query);
  const now = useNow();
  const openItem = useOpenDiaryItem();
  const records = useDiaryRecords();
  const documents = useSearchDocuments(typeof records === 'string' ? undefined : records);
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const results = useMemo(
    () => (documents && terms.length > 0 ? searchDiary(documents, terms) : []),
    [documents, terms]
  );

  const renderEmptyState = (): ReactElement => {
    if (records === 'error') return <DiaryReadError />;
    if (terms.length === 0) {
      return (
        <EmptyState
          icon={Search}
          title="Find what you wrote"
          message="Search your entries, reviews, answers, and your lesson and session notes."
        />
      );
    }
    if (!documents) {
      return (
        <View role="progressbar" aria-label="Searching" style={styles.skeletons}>
          <Skeleton width={72} />
          <Skeleton height={96} radius={RADII.card} />
          <Skeleton height={96} radius={RADII.card} />
        </View>
      );
    }
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing found"
        message="Check the spelling, or try fewer words."
      />
    );
  };

  return (
    <FlatList
      ref={listRef}
      data={results}
      keyExtractor={({ item }) => getDiaryItemKey(item)}
      renderItem={({ item }) => (
        <DiarySearchRow document={item} terms={terms} now={now} onOpen={openItem} />
      )}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
      ListHeaderComponent={
        results.length > 0 ? (
          <Typography
            role="status"
            aria-live="polite"
            variant="secondary"
            weight="medium"
            color="textMuted"
            style={styles.count}
          >
            {formatCount(results.length, 'result')}
          </Typography>
        ) : null
      }
      ListEmptyComponent={renderEmptyState()}
    />
  );
});

const styles = StyleSheet.create({
  skeletons: { gap: SPACING.md },
  count: { marginTop: SPACING.sm },
});
