import { useFocusEffect } from '@react-navigation/native';
import BookX from 'lucide-react-native/icons/book-x';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useLessonLocation } from '../../hooks/useCourses';
import type { ScreenProps } from '../../types/navigation';
import { LessonPlayer } from '../player/LessonPlayer';
import { LessonLayout } from './LessonLayout';

export const LessonScreen = ({ navigation, route }: ScreenProps<'Lesson'>): ReactElement => {
  const { lessonId, startSec, shouldPlay } = route.params;
  const { studyTracker } = useAccount();
  const location = useLessonLocation(lessonId);
  const isAvailable = location !== undefined;

  useFocusEffect(
    useCallback(() => {
      studyTracker.setLessonScreenOpen(isAvailable);
      return () => studyTracker.setLessonScreenOpen(false);
    }, [studyTracker, isAvailable])
  );

  const showLesson = useCallback(
    (nextLessonId: string) => navigation.replaceParams({ lessonId: nextLessonId }),
    [navigation]
  );

  // Declining in the capture phase observes every touch without taking it from a control.
  const observeTouch = (): boolean => {
    studyTracker.reportTouch();
    return false;
  };

  if (!location) {
    return (
      <Screen header={<BackHeader />}>
        <EmptyState
          icon={BookX}
          tone="neutral"
          title="This lesson is no longer available"
          message="The school has removed or replaced it. Your notes on it stay in your diary."
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  const player = location.lesson.videoUrl ? (
    <LessonPlayer
      lessonId={lessonId}
      startSec={startSec}
      shouldPlay={shouldPlay}
      onLessonChange={showLesson}
    />
  ) : undefined;

  return (
    <View style={styles.screen} onStartShouldSetResponderCapture={observeTouch}>
      <LessonLayout location={location} player={player} onLessonChange={showLesson} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
