import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PressableArea } from '../../components/PressableArea';
import { Typography } from '../../components/Typography';
import type { CalendarEvent } from '../../domain/calendarEvent';
import { eventTypeSchema } from '../../domain/contentDocuments';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { MIN_TOUCH_SIZE } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { formatCount } from '../../utils/formatText';
import { EVENT_TYPE_STYLES } from './eventTypeStyles';

interface DayCellProps {
  date: Date;
  /** For screen readers, as in "January 2027". */
  monthLabel: string;
  events: CalendarEvent[];
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export const DayCell = ({
  date,
  monthLabel,
  events,
  isToday,
  isSelected,
  onPress,
}: DayCellProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();
  const dotColors = eventTypeSchema.options
    .filter(type => events.some(event => event.type === type && !event.cancelled))
    .map(type => colors[EVENT_TYPE_STYLES[type].tone]);
  // A day with only cancelled events gets a gray dot.
  if (dotColors.length === 0 && events.length > 0) dotColors.push(colors.borderStrong);
  const unselectedColor = isToday ? 'primary' : 'text';

  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      aria-label={`${isToday ? 'Today, ' : ''}${date.getDate()} ${monthLabel}, ${formatCount(events.length, 'event')}`}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Typography
          variant="secondary"
          weight={isToday || isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'onFill' : unselectedColor}
          maxFontSizeMultiplier={1.2}
        >
          {date.getDate()}
        </Typography>
      </View>
      {dotColors.length > 0 && (
        <View style={styles.dots}>
          {dotColors.map(backgroundColor => (
            <View key={backgroundColor} style={[styles.dot, { backgroundColor }]} />
          ))}
        </View>
      )}
    </PressableArea>
  );
};

const useStyles = createStyles(({ colors }) => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingBottom: 18,
  },
  circle: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dots: { position: 'absolute', bottom: 10, flexDirection: 'row', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: RADII.round },
}));
