import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useLessonLocation } from '../../hooks/useCourses';
import { usePlayback } from '../../hooks/usePlayback';
import { isCurrentItem } from '../../services/playback/playbackState';
import { createStyles } from '../../theme/createStyles';
import { runAfterPaint } from '../../utils/runAfterPaint';
import { LessonPoster } from './LessonPoster';
import { VideoSurface } from './VideoSurface';

interface LessonPlayerProps {
  lessonId: string;
  /** Replaces the resume position. */
  startSec?: number;
  shouldPlay?: boolean;
  /** Called when this lesson ended and the next one began to play. */
  onLessonChange: (lessonId: string) => void;
}

export const LessonPlayer = ({
  lessonId,
  startSec,
  shouldPlay,
  onLessonChange,
}: LessonPlayerProps): ReactElement | null => {
  const { playback } = useAccount();
  const styles = useStyles();
  const lesson = useLessonLocation(lessonId)?.lesson;
  const hasVideo = Boolean(lesson?.videoUrl);
  const isFocused = useIsFocused();
  const [openedLessonId, setOpenedLessonId] = useState<string>();
  const isFirstOpen = useRef(true);
  const isInPlayer = usePlayback(state => isCurrentItem(state, 'lesson', lessonId));
  const isFullscreen = usePlayback(state => state.isFullscreen);

  useEffect(() => {
    if (!hasVideo) return;
    const openLesson = (): void => {
      isFirstOpen.current = false;
      playback.openLesson(lessonId, { startSec, shouldPlay });
      setOpenedLessonId(lessonId);
    };
    // Only the first lesson waits for the paint, because autoplay can run in the background.
    if (isFirstOpen.current) return runAfterPaint(openLesson);
    openLesson();
  }, [playback, hasVideo, lessonId, startSec, shouldPlay]);

  useEffect(() => () => playback.releaseLesson(lessonId), [playback, lessonId]);

  useEffect(
    () =>
      playback.subscribeToAutoplay(({ previousLessonId, nextLessonId }) => {
        if (previousLessonId === lessonId) onLessonChange(nextLessonId);
      }),
    [playback, lessonId, onLessonChange]
  );

  // A tapped notification can open another screen beneath the full-screen video.
  useEffect(() => {
    if (!isFocused) playback.setFullscreen(false);
  }, [playback, isFocused]);

  if (!lesson || !hasVideo) return null;

  // Before `openLesson`, the poster would flash. The video stays mounted from lesson to lesson.
  const isPosterVisible = !isInPlayer && openedLessonId === lessonId;
  const isVideoVisible = isInPlayer && openedLessonId !== undefined;

  return (
    <View role="group" aria-label="Video player" style={styles.frame}>
      {isPosterVisible && <LessonPoster lesson={lesson} startSec={startSec} />}
      {/* Mounting the view again is what returns the picture to it on Android. */}
      {isVideoVisible && isFocused && !isFullscreen && <VideoSurface isFullscreen={false} />}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    backgroundColor: colors.videoBackground,
  },
}));
