import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoticeStrip } from '../../components/NoticeStrip';
import { Skeleton } from '../../components/Skeleton';
import type { LessonLocation } from '../../domain/course';
import { useAccount } from '../../hooks/useAccount';
import { useIsFirstFramePainted } from '../../hooks/useIsFirstFramePainted';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ITALIC_FONT_ASSETS } from '../../theme/italicFonts';
import { SPACING } from '../../theme/spacing';
import { LessonMarkdown } from './markdown/LessonMarkdown';

interface LessonBodyProps {
  location: LessonLocation;
}

export const LessonBody = memo(function LessonBody({
  location: { course, lesson },
}: LessonBodyProps): ReactElement | null {
  const { catalog } = useAccount();
  const isOnline = useIsOnline();
  const [areFontsLoaded, fontError] = useFonts(ITALIC_FONT_ASSETS);
  // A new key reads the text again after a content update, and after reconnecting.
  const query = useQuery({
    queryKey: ['lessonBody', lesson.id, course.lessonsFetchedAt, isOnline],
    queryFn: () => catalog.lessonBodies.load(lesson.id),
    placeholderData: previousText => previousText,
    gcTime: 0,
    retry: false,
  });
  const markdown = areFontsLoaded || fontError ? query.data : undefined;
  // The text is read while the first frame is drawn, and rendered after it.
  const isPainted = useIsFirstFramePainted();
  if (!isPainted) return null;

  if (markdown !== undefined) {
    return markdown.trim() ? <LessonMarkdown lessonId={lesson.id} markdown={markdown} /> : null;
  }

  if (query.isError) {
    return isOnline ? (
      <NoticeStrip
        tone="warning"
        message="The text of this lesson didn’t load."
        actionLabel="Try again"
        onAction={() => query.refetch()}
      />
    ) : (
      <NoticeStrip message="The text of this lesson will load when you’re back online." />
    );
  }

  return (
    <View role="progressbar" aria-label="Loading the lesson text" style={styles.skeleton}>
      <Skeleton />
      <Skeleton />
      <Skeleton width="60%" />
    </View>
  );
});

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md, paddingVertical: SPACING.xs },
});
