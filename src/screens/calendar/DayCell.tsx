import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PressableArea } from '../../components/PressableArea';
import { Typography } from '../../components/Typography';
import type { CalendarEvent } from '../../domain/calendarEvent';
import { eventTypeSchema } from '../../domain/contentDocuments';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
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
  const isHighlighted = isToday || isSelected;
  const dayNumber = (
    <Typography
      variant="secondary"
      weight={isHighlighted ? 'bold' : 'medium'}
      color={isSelected ? 'onFill' : unselectedColor}
      maxFontSizeMultiplier={1.2}
    >
      {date.getDate()}
    </Typography>
  );

  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      aria-label={`${isToday ? 'Today, ' : ''}${date.getDate()} ${monthLabel}, ${formatCount(events.length, 'event')}`}
      onPress={onPress}
      style={styles.cell}
    >
      {isHighlighted ? (
        <View style={[styles.circle, isSelected && styles.selected]}>{dayNumber}</View>
      ) : (
        dayNumber
      )}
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
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
    paddingBottom: 18,
  },
  circle: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.primaryTint,
  },
  selected: { backgroundColor: colors.primary },
  dots: { position: 'absolute', bottom: 10, flexDirection: 'row', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: RADII.round },
}));
