import { type ReactElement, useCallback, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { listLessons } from '../../domain/course';
import type { Download } from '../../domain/download';
import { useCourses } from '../../hooks/useCourses';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { SPACING } from '../../theme/spacing';
import { DeleteDownloadsDialog } from './DeleteDownloadsDialog';
import { DownloadRow } from './DownloadRow';
import { SpaceUsedCard } from './SpaceUsedCard';
import { WaitNotice } from './WaitNotice';

interface DownloadListProps {
  /** Keyed by lesson id. */
  records: ReadonlyMap<string, Download>;
}

/** Unfinished downloads in queue order, then the finished ones in course order. */
export const DownloadList = ({ records }: DownloadListProps): ReactElement => {
  const padding = useScreenPadding();
  const { items: courses = [] } = useCourses();
  const [idsToDelete, setIdsToDelete] = useState<string[]>();
  const requestDeletion = useCallback((lessonId: string) => setIdsToDelete([lessonId]), []);

  const idsInQueueOrder = [...records]
    .sort(([, left], [, right]) => left.queueIndex - right.queueIndex)
    .map(([lessonId]) => lessonId);
  const idsInCourseOrder = courses.flatMap(listLessons).map(lesson => lesson.id);
  const isDone = (lessonId: string): boolean => records.get(lessonId)?.state === 'done';
  const waitingIds = idsInQueueOrder.filter(id => records.get(id)?.state === 'waitingNetwork');
  const sections = [
    { title: 'In progress', action: 'Cancel all', data: idsInQueueOrder.filter(id => !isDone(id)) },
    {
      title: 'On this phone',
      action: 'Delete all',
      data: [...new Set([...idsInCourseOrder, ...idsInQueueOrder])].filter(isDone),
    },
  ].flatMap(section => (section.data.length > 0 ? { ...section, key: section.title } : []));

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={lessonId => lessonId}
        initialNumToRender={8}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <View style={styles.header}>
            <SpaceUsedCard records={records} onRemoveCompleted={setIdsToDelete} />
            {waitingIds.length > 0 && <WaitNotice lessonIds={waitingIds} />}
          </View>
        }
        renderSectionHeader={({ section: { title, action, data } }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader
              title={title}
              actionLabel={data.length > 1 ? action : undefined}
              onAction={() => setIdsToDelete([...data])}
            />
          </View>
        )}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <DownloadRow lessonId={item} onDelete={requestDeletion} />
          </View>
        )}
      />
      {idsToDelete && (
        <DeleteDownloadsDialog lessonIds={idsToDelete} onClose={() => setIdsToDelete(undefined)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  sectionHeader: { paddingBottom: SPACING.md },
  item: { paddingBottom: SPACING.md },
});
