import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { PressableArea } from '../../components/PressableArea';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import type { CourseModule } from '../../domain/course';
import { useCompletedLessonCount } from '../../hooks/useLessonProgress';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { formatCount } from '../../utils/formatText';
import { ModuleSeal } from './ModuleSeal';

interface ModuleHeaderRowProps {
  rowKey: string;
  module: CourseModule;
  moduleNumber: number;
  isExpanded: boolean;
  onExpandedChange: (rowKey: string, isExpanded: boolean) => void;
}

export const ModuleHeaderRow = memo(function ModuleHeaderRow({
  rowKey,
  module,
  moduleNumber,
  isExpanded,
  onExpandedChange,
}: ModuleHeaderRowProps): ReactElement {
  const { colors } = useTheme();
  const completedCount = useCompletedLessonCount(module.lessons);
  const lessonCount = module.lessons.length;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  const titles = (
    <View style={styles.titles}>
      <Typography variant="overline">Module {moduleNumber}</Typography>
      <Typography variant="cardTitle">{module.title}</Typography>
    </View>
  );

  if (lessonCount === 0) {
    return (
      <Card style={styles.emptyCard}>
        <View style={styles.line}>{titles}</View>
        <Typography variant="secondary" color="textMuted">
          Lessons coming soon
        </Typography>
      </Card>
    );
  }

  return (
    <Card isPadded={false} style={[styles.card, isExpanded && styles.expandedCard]}>
      <ModuleSeal moduleId={module.id} completedCount={completedCount} lessonCount={lessonCount} />
      <PressableArea
        aria-label={`Module ${moduleNumber}: ${module.title}, ${completedCount} of ${formatCount(lessonCount, 'lesson')} completed`}
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(rowKey, !isExpanded)}
        style={styles.button}
      >
        <View style={styles.line}>
          {titles}
          <Chevron size={20} color={colors.textMuted} />
        </View>
        <View aria-hidden style={styles.line}>
          <ProgressBar
            label="Module progress"
            progress={completedCount / lessonCount}
            color={completedCount === lessonCount ? 'success' : 'primary'}
            style={styles.bar}
          />
          <Typography variant="caption" isTabular>
            {completedCount} of {lessonCount}
          </Typography>
        </View>
      </PressableArea>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.md,
    paddingLeft: SPACING.md,
  },
  // The lesson rows continue the card.
  expandedCard: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  emptyCard: { marginTop: SPACING.md, gap: SPACING.xs },
  button: { flex: 1, gap: 6, paddingVertical: SPACING.md, paddingRight: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  bar: { flex: 1 },
});
