import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { CardHeadline } from '../../components/CardHeadline';
import { MonthGrid } from '../../components/MonthGrid';
import { PeriodStepper } from '../../components/PeriodStepper';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import { getStudiedSec, type StudyDaysByDate, summarizeRhythm } from '../../domain/rhythm';
import { useNow } from '../../hooks/useNow';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { toDateKey } from '../../utils/dateKeys';
import { RhythmDay } from './RhythmDay';
import { RHYTHM_LEVELS } from './rhythmLevels';
import { useMonthStepper } from './useMonthStepper';

interface RhythmSectionProps {
  studyDays: StudyDaysByDate;
}

export const RhythmSection = ({ studyDays }: RhythmSectionProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();
  const now = useNow();
  const { monthStart, stepperProps } = useMonthStepper(now);
  const todayKey = toDateKey(now);

  return (
    <>
      <SectionHeader title="Study rhythm" />
      <Card role="group" aria-label="Rhythm calendar">
        <CardHeadline icon={Sprout} {...summarizeRhythm(studyDays, now)} />
        <View style={styles.calendar}>
          <PeriodStepper {...stepperProps} />
          <MonthGrid
            month={monthStart}
            renderDay={date => (
              <RhythmDay
                dayOfMonth={date.getDate()}
                monthLabel={stepperProps.label}
                studiedMin={Math.floor(getStudiedSec(studyDays, date) / 60)}
                isToday={toDateKey(date) === todayKey}
              />
            )}
          />
        </View>
        <View aria-hidden style={styles.legend}>
          {RHYTHM_LEVELS.map(({ minMinutes, fillColor, opacity }) => (
            <View key={minMinutes} style={styles.legendItem}>
              <View style={[styles.swatch, { backgroundColor: colors[fillColor], opacity }]} />
              <Typography variant="caption">{minMinutes}+ min</Typography>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
};

const useStyles = createStyles(({ colors }) => ({
  calendar: { borderTopWidth: 1, borderTopColor: colors.border, paddingTop: SPACING.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: RADII.round },
}));
