import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { HighlightedText } from '../../components/HighlightedText';
import { IconTile } from '../../components/IconTile';
import { Typography } from '../../components/Typography';
import { formatLessonDetails } from '../../domain/lessonLabels';
import type { LessonSearchEntry } from '../../domain/lessonSearch';
import { buildSnippet, findMatchRanges } from '../../domain/textSearch';
import { useLessonLocation } from '../../hooks/useCourses';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

interface LessonResultCardProps {
  entry: LessonSearchEntry;
  terms: string[];
  isCourseShown: boolean;
}

// Constant elements are skipped when a keystroke renders the card again.
const VIDEO_TILE = <IconTile icon={CirclePlay} />;
const READING_TILE = <IconTile icon={BookOpen} tone="accent" />;

export const LessonResultCard = memo(function LessonResultCard({
  entry: { lesson, text },
  terms,
  isCourseShown,
}: LessonResultCardProps): ReactElement | null {
  const navigation = useNavigation();
  const { isNarrow } = useTheme();
  const location = useLessonLocation(lesson.id);
  if (!location) return null;

  const snippet = buildSnippet(text, terms);

  return (
    <Card
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      style={styles.card}
    >
      {!isNarrow && (lesson.videoUrl ? VIDEO_TILE : READING_TILE)}
      <View style={styles.texts}>
        <HighlightedText
          variant="row"
          text={lesson.title}
          ranges={findMatchRanges(lesson.title, terms)}
        />
        {snippet.text ? (
          <HighlightedText variant="secondary" numberOfLines={3} {...snippet} />
        ) : null}
        <Typography variant="caption">
          {isCourseShown && `${location.course.title} · `}
          {formatLessonDetails(location)}
        </Typography>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, gap: SPACING.xs },
});
