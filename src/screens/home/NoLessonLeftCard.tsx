import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { GradientView } from '../../components/GradientView';
import { RidgeArtwork } from '../../components/RidgeArtwork';
import { Typography } from '../../components/Typography';
import type { Course } from '../../domain/course';
import { isFullyPublished } from '../../domain/courseProgress';
import { SPACING } from '../../theme/spacing';

interface NoLessonLeftCardProps {
  courses: Course[];
}

const getTexts = (courses: Course[]): { title: string; message: string } => {
  if (!courses.some(course => course.modules.some(module => module.lessons.length > 0))) {
    return {
      title: 'Your training starts soon',
      message: 'The first lesson will appear here once the school publishes it.',
    };
  }
  return courses.every(isFullyPublished)
    ? {
        title: 'Every lesson completed',
        message: 'Well done. Your lessons stay open, so revisit any of them when you like.',
      }
    : {
        title: 'You’re all caught up',
        message: 'The next lesson will appear here once the school publishes it.',
      };
};

export const NoLessonLeftCard = ({ courses }: NoLessonLeftCardProps): ReactElement => {
  const navigation = useNavigation();
  const { title, message } = getTexts(courses);

  return (
    <Card isPadded={false} onPress={() => navigation.navigate('Main', { screen: 'Course' })}>
      <GradientView style={styles.artwork}>
        <RidgeArtwork seed={courses[0]?.id ?? ''} />
      </GradientView>
      <View style={styles.texts}>
        <Typography variant="section">{title}</Typography>
        <Typography variant="secondary">{message}</Typography>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  artwork: { aspectRatio: 360 / 92 },
  texts: { gap: SPACING.xs, padding: SPACING.lg },
});
