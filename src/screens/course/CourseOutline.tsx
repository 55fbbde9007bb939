import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';
import { CourseSwitcher } from '../../components/CourseSwitcher';
import { EmptyState } from '../../components/EmptyState';
import { FreshnessStrip } from '../../components/FreshnessStrip';
import { ThemedRefreshControl } from '../../components/ThemedRefreshControl';
import type { Course } from '../../domain/course';
import type { OutlineExpansion, OutlineRow } from '../../domain/courseOutline';
import { buildOutlineRows } from '../../domain/courseOutline';
import { useAccount } from '../../hooks/useAccount';
import { useCourses } from '../../hooks/useCourses';
import { useCurrentLesson } from '../../hooks/useLessonProgress';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { SPACING } from '../../theme/spacing';
import { CourseSummaryCard } from './CourseSummaryCard';
import { FoldedRow } from './FoldedRow';
import { LessonRow } from './LessonRow';
import { ModuleFooterRow } from './ModuleFooterRow';
import { ModuleHeaderRow } from './ModuleHeaderRow';
import { UnpublishedModulesRow } from './UnpublishedModulesRow';

interface CourseOutlineProps {
  course: Course;
}

export const CourseOutline = ({ course }: CourseOutlineProps): ReactElement => {
  const { catalog } = useAccount();
  const padding = useScreenPadding();
  const { fetchedAt, hasFailed } = useCourses();
  const { isRefreshing, onRefresh } = useRefreshControl(catalog.refreshLessons);
  const currentLesson = useCurrentLesson([course]);
  const [expansion, setExpansion] = useState<OutlineExpansion>({});
  const rows = useMemo(
    () => (course.modules.length > 0 ? buildOutlineRows(course, currentLesson, expansion) : []),
    [course, currentLesson, expansion]
  );

  const setExpanded = useCallback(
    (rowKey: string, isExpanded: boolean) =>
      setExpansion(previous => ({ ...previous, [rowKey]: isExpanded })),
    []
  );

  const renderRow = useCallback<ListRenderItem<OutlineRow>>(
    ({ item: { key, ...row } }) => {
      switch (row.type) {
        case 'module':
          return <ModuleHeaderRow {...row} rowKey={key} onExpandedChange={setExpanded} />;
        case 'lesson':
          return <LessonRow {...row} />;
        case 'moduleFooter':
          return <ModuleFooterRow module={row.module} />;
        case 'unpublishedModules':
          return <UnpublishedModulesRow count={row.count} />;
        case 'foldedModules':
        case 'foldedLessons':
          return (
            <FoldedRow
              unit={row.type === 'foldedModules' ? 'module' : 'lesson'}
              count={row.count}
              onPress={() => setExpanded(key, true)}
            />
          );
      }
    },
    [setExpanded]
  );

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={3}
      contentContainerStyle={padding}
      refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <CourseSwitcher />
          <FreshnessStrip fetchedAt={fetchedAt} hasFailed={hasFailed} onRetry={onRefresh} />
          <CourseSummaryCard course={course} currentLesson={currentLesson} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={BookOpen}
          title="Lessons are on their way"
          message="The school hasn’t published the first module yet. It will appear here."
          actionLabel="Check again"
          onAction={onRefresh}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
