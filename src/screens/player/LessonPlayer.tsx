import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useLessonLocation } from '../../hooks/useCourses';
import { usePlayback } from '../../hooks/usePlayback';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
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
  // The empty frame answers the tap; the controls and the source follow.
  const [isFramePainted, setIsFramePainted] = useState(false);
  // Trails `openLesson` by a frame, so that the poster does not flash before the video.
  const openedLessonId = useValueAfterPaint(isFramePainted ? lessonId : undefined, undefined);
  const isInPlayer = usePlayback(state => isCurrentItem(state, 'lesson', lessonId));
  const isFullscreen = usePlayback(state => state.isFullscreen);

  // Not a transition: the video must not wait for the render of the lesson's text.
  useEffect(() => runAfterPaint(() => setIsFramePainted(true)), []);

  useEffect(() => {
    if (hasVideo && isFramePainted) playback.openLesson(lessonId, { startSec, shouldPlay });
  }, [playback, hasVideo, isFramePainted, lessonId, startSec, shouldPlay]);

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

  return (
    <View role="group" aria-label="Video player" style={styles.frame}>
      {openedLessonId === lessonId && !isInPlayer && (
        <LessonPoster lesson={lesson} startSec={startSec} />
      )}
      {/* Mounting the view again is what returns the picture to it on Android. */}
      {isFramePainted && isInPlayer && isFocused && !isFullscreen && (
        <VideoSurface isFullscreen={false} />
      )}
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
