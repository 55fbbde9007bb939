import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import type { Course } from '../../domain/course';
import {
  buildCourseGoals,
  buildPracticeGoals,
  listArchivedGoals,
  type SealGoal,
} from '../../domain/seals';
import { useCourses } from '../../hooks/useCourses';
import { createStyles } from '../../theme/createStyles';
import { SealCarousel } from './SealCarousel';
import { SealDetailSheet } from './SealDetailSheet';
import { SealSummaryRow } from './SealSummaryRow';
import type { ProgressRecords } from './useProgressRecords';

interface SealsSectionProps {
  course: Course | undefined;
  records: ProgressRecords;
}

const TRAINING_SEAL_WIDTH = 88;
const PRACTICE_SEAL_WIDTH = 62;
/** More earned practice seals than this go in a row that scrolls sideways. */
const MAX_PRACTICE_ROW_COUNT = 2;

export const SealsSection = ({ course, records }: SealsSectionProps): ReactElement => {
  const styles = useStyles();
  const { progress, sessions, seals } = records;
  const { items: courses } = useCourses();
  const [selectedGoal, setSelectedGoal] = useState<SealGoal>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const courseGoals = useMemo(
    () => course && buildCourseGoals(course, progress, seals),
    [course, progress, seals]
  );
  const practiceGoals = useMemo(
    () => buildPracticeGoals([...sessions.values()], seals).reverse(),
    [sessions, seals]
  );
  const archivedGoals = useMemo(() => listArchivedGoals(courses ?? [], seals), [courses, seals]);
  const [nextPracticeGoal, ...earnedPracticeGoals] = practiceGoals;

  const openDetail = (goal: SealGoal): void => {
    setSelectedGoal(goal);
    setIsSheetVisible(true);
  };

  const renderCarousel = (title: string, goals: SealGoal[]): ReactElement | null =>
    goals.length > 0 ? (
      <View style={styles.divided}>
        <SealCarousel title={title} goals={goals} onSelect={openDetail} />
      </View>
    ) : null;

  return (
    <>
      <SectionHeader title="Seals" />
      {courseGoals && (
        <Card key={courseGoals.training.id} isPadded={false}>
          <SealSummaryRow
            heading="Training seal"
            goal={courseGoals.training}
            sealWidth={TRAINING_SEAL_WIDTH}
            onSelect={openDetail}
          />
          {renderCarousel('Module seals', courseGoals.modules)}
        </Card>
      )}
      <Card isPadded={false}>
        {nextPracticeGoal && (
          <SealSummaryRow
            heading="Next practice seal"
            goal={nextPracticeGoal}
            sealWidth={PRACTICE_SEAL_WIDTH}
            onSelect={openDetail}
          />
        )}
        {earnedPracticeGoals.length > MAX_PRACTICE_ROW_COUNT
          ? renderCarousel('Practice seals', earnedPracticeGoals)
          : earnedPracticeGoals.map(goal => (
              <View key={goal.id} style={styles.divided}>
                <SealSummaryRow
                  heading="Practice seal"
                  goal={goal}
                  sealWidth={PRACTICE_SEAL_WIDTH}
                  onSelect={openDetail}
                />
              </View>
            ))}
      </Card>
      {archivedGoals.length > 0 && (
        <Card isPadded={false}>
          <SealCarousel title="From earlier study" goals={archivedGoals} onSelect={openDetail} />
        </Card>
      )}
      {selectedGoal && (
        <SealDetailSheet
          goal={selectedGoal}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
};

const useStyles = createStyles(({ colors }) => ({
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
