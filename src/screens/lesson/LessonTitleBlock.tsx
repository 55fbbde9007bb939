import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { GradientView } from '../../components/GradientView';
import { RidgeArtwork } from '../../components/RidgeArtwork';
import { Typography } from '../../components/Typography';
import type { LessonLocation } from '../../domain/course';
import { formatLessonDetails } from '../../domain/lessonLabels';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { DownloadPill } from './DownloadPill';

interface LessonTitleBlockProps {
  location: LessonLocation;
}

export const LessonTitleBlock = ({ location }: LessonTitleBlockProps): ReactElement => {
  const { course, lesson } = location;

  return (
    <View style={styles.block}>
      {!lesson.videoUrl && (
        <GradientView style={styles.artwork}>
          <RidgeArtwork seed={course.id} />
        </GradientView>
      )}
      <Typography variant="caption" weight="semibold" color="primary">
        {formatLessonDetails(location)}
      </Typography>
      <Typography role="heading" variant="statistic" style={styles.title}>
        {lesson.title}
      </Typography>
      <AfterFirstFrame>
        <DownloadPill lessonId={lesson.id} />
      </AfterFirstFrame>
    </View>
  );
};

const styles = StyleSheet.create({
  block: { gap: SPACING.xs },
  title: { marginBottom: SPACING.sm },
  artwork: {
    aspectRatio: 3,
    marginBottom: SPACING.md,
    borderRadius: RADII.group,
    overflow: 'hidden',
  },
});
