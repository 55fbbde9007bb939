import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '../../components/Card';
import { CardHeadline } from '../../components/CardHeadline';
import { CardLabel } from '../../components/CardLabel';
import { Skeleton } from '../../components/Skeleton';
import { Typography } from '../../components/Typography';
import { listWeekActivity, summarizeRhythm } from '../../domain/rhythm';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useRecordStore } from '../../hooks/useRecordStore';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const DOT_SIZE = 28;
const CARD_HEIGHT = 170;

export const RhythmCard = (): ReactElement | null => {
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { studyDays } = useAccount().stores;
  const now = useNow();
  const status = useRecordStore(studyDays, state => state.status);
  const summary = useRecordStore(
    studyDays,
    useShallow(state => summarizeRhythm(state.records, now))
  );
  const weekActivity = useRecordStore(
    studyDays,
    useShallow(state => listWeekActivity(state.records, now))
  );

  if (status === 'loading') return <Skeleton height={CARD_HEIGHT} radius={RADII.card} />;
  // The Progress screen reports the failed read and offers the retry.
  if (status === 'error') return null;

  const todayIndex = (new Date(now).getDay() + 6) % 7;
  const activeWeekdays = WEEKDAYS.filter((_, index) => weekActivity[index]).join(', ');
  const weekLabel = activeWeekdays && ` Active this week: ${activeWeekdays}.`;

  return (
    <Card
      aria-label={`Study rhythm: ${summary.title}. ${summary.message}${weekLabel}`}
      onPress={() => navigation.navigate('Progress')}
    >
      <CardLabel
        icon={Sprout}
        label="Study rhythm"
        trailing={<ChevronRight size={18} color={colors.textMuted} />}
      />
      <CardHeadline {...summary} />
      <View style={styles.week}>
        {WEEKDAYS.map((weekday, index) => (
          <View key={weekday} style={styles.day}>
            <View
              style={[
                styles.dot,
                index === todayIndex && styles.today,
                weekActivity[index] && styles.active,
              ]}
            >
              {weekActivity[index] && <Check size={16} strokeWidth={3} color={colors.onFill} />}
            </View>
            <Typography
              variant="caption"
              weight={index === todayIndex ? 'bold' : 'medium'}
              color={index === todayIndex ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.2}
            >
              {weekday.slice(0, 2)}
            </Typography>
          </View>
        ))}
      </View>
    </Card>
  );
};

const useStyles = createStyles(({ colors }) => ({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: SPACING.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.track,
  },
  today: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint },
  active: { backgroundColor: colors.primary },
}));
