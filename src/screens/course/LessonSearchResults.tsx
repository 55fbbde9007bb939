import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { NoticeStrip } from '../../components/NoticeStrip';
import { Skeleton } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { listLessons } from '../../domain/course';
import type { LessonSearchEntry } from '../../domain/lessonSearch';
import { parseSearchTerms } from '../../domain/textSearch';
import { useCourses, useSelectedCourse } from '../../hooks/useCourses';
import { useListScrollReset } from '../../hooks/useListScrollReset';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { formatCount } from '../../utils/formatText';
import { LessonResultCard } from './LessonResultCard';
import { useLessonSearchIndex } from './useLessonSearchIndex';

interface LessonSearchResultsProps {
  query: string;
}

export const LessonSearchResults = memo(function LessonSearchResults({
  query,
}: LessonSearchResultsProps): ReactElement {
  const padding = useScreenPadding();
  const listRef = useListScrollReset<LessonSearchEntry>(query);
  const { items: courses } = useCourses();
  const selectedCourse = useSelectedCourse();
  const lessons = useMemo(() => {
    const otherCourses = courses?.filter(course => course !== selectedCourse) ?? [];
    return selectedCourse ? [selectedCourse, ...otherCourses].flatMap(listLessons) : [];
  }, [courses, selectedCourse]);
  const searchState = useLessonSearchIndex(lessons);
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const results = useMemo(() => searchState.index.search(terms), [searchState, terms]);
  const isIndexing = searchState.status === 'indexing';

  const renderEmptyState = (): ReactElement => {
    if (terms.length === 0) {
      return (
        <EmptyState
          icon={Search}
          title="Find any lesson"
          message="Search the titles and texts of your lessons. It works offline too."
        />
      );
    }
    if (isIndexing) return <Skeleton height={104} radius={RADII.card} />;
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No lessons found"
        message="Check the spelling, or try fewer words."
      />
    );
  };

  return (
    <FlatList
      ref={listRef}
      data={results}
      renderItem={({ item }) => (
        <LessonResultCard entry={item} terms={terms} isCourseShown={courses?.length !== 1} />
      )}
      // Index keys let a keystroke update the mounted cards instead of replacing them.
      keyExtractor={(_entry, index) => String(index)}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[padding, styles.list]}
      ListHeaderComponent={
        <View style={styles.list}>
          {searchState.status === 'failed' && (
            <NoticeStrip
              tone="warning"
              message="Some lesson texts couldn’t be read, so results may be missing. Open search again to retry."
            />
          )}
          {terms.length > 0 && (isIndexing || results.length > 0) && (
            <Typography
              role="status"
              aria-live="polite"
              variant="secondary"
              weight="medium"
              color="textMuted"
              style={styles.count}
            >
              {isIndexing ? 'Searching…' : formatCount(results.length, 'lesson')}
            </Typography>
          )}
        </View>
      }
      ListEmptyComponent={renderEmptyState()}
    />
  );
});

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  count: { marginTop: SPACING.sm },
});
