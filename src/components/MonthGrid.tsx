import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/spacing';
import { Typography } from './Typography';

interface MonthGridProps {
  /** Any date in the month. */
  month: Date;
  /** Called with the local midnight of each day of the month. Other cells stay empty. */
  renderDay: (date: Date) => ReactNode;
}

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

export const MonthGrid = ({ month, renderDay }: MonthGridProps): ReactElement => {
  const weekStarts = eachWeekOfInterval(
    { start: startOfMonth(month), end: endOfMonth(month) },
    { weekStartsOn: 1 }
  );

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_LABELS.map(label => (
          <Typography
            key={label}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.heading}
          >
            {label}
          </Typography>
        ))}
      </View>
      {weekStarts.map(weekStart => (
        <View key={weekStart.getTime()} style={styles.week}>
          {WEEKDAY_LABELS.map((label, index) => {
            const date = addDays(weekStart, index);
            return (
              <View key={label} style={styles.cell}>
                {isSameMonth(date, month) && renderDay(date)}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { gap: 2 },
  week: { flexDirection: 'row' },
  heading: { flex: 1, paddingBottom: SPACING.xs },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
