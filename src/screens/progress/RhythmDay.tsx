import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../../components/Typography';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { useTheme } from '../../theme/useTheme';
import { formatCount } from '../../utils/formatText';
import { findRhythmLevel } from './rhythmLevels';

interface RhythmDayProps {
  dayOfMonth: number;
  monthLabel: string;
  studiedMin: number;
  isToday: boolean;
}

const DAY_SIZE = 34;

export const RhythmDay = ({
  dayOfMonth,
  monthLabel,
  studiedMin,
  isToday,
}: RhythmDayProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();
  const level = findRhythmLevel(studiedMin);
  const dateLabel = `${dayOfMonth} ${monthLabel}${isToday ? ', today' : ''}`;

  return (
    <View
      accessible
      role="img"
      aria-label={level ? `${dateLabel}: ${formatCount(studiedMin, 'minute')}` : dateLabel}
      style={styles.day}
    >
      {level && (
        <View
          style={[
            styles.circle,
            { backgroundColor: colors[level.fillColor], opacity: level.opacity },
          ]}
        />
      )}
      {isToday && <View style={[styles.circle, styles.today]} />}
      <Typography
        variant="secondary"
        weight={level || isToday ? 'semibold' : 'regular'}
        color={level?.textColor ?? 'textMuted'}
        maxFontSizeMultiplier={1}
        isTabular
      >
        {dayOfMonth}
      </Typography>
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  day: {
    flex: 1,
    height: DAY_SIZE,
    marginVertical: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { position: 'absolute', width: DAY_SIZE, height: DAY_SIZE, borderRadius: RADII.round },
  today: { borderWidth: 2, borderColor: colors.accent },
}));
