import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/spacing';
import { Typography } from './Typography';

interface MonthGridProps {
  /** Any date in the month. */
  month: Date;
  /** Called with the local midnight of each day of the month. The cell needs `flex: 1`. */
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
              <Fragment key={label}>
                {isSameMonth(date, month) ? renderDay(date) : <View style={styles.emptyCell} />}
              </Fragment>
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
  emptyCell: { flex: 1 },
});
