import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Tag } from '../../components/Tag';
import { Typography } from '../../components/Typography';
import type { DiaryItem } from '../../domain/diaryItems';
import { SPACING } from '../../theme/spacing';
import type { Tone } from '../../theme/tones';
import { TONES } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { formatClock } from '../../utils/formatText';
import { formatWeek } from './formatDiaryText';

interface DiaryItemCardProps {
  item: DiaryItem;
  timeLabel: string;
  onOpen: (item: DiaryItem) => void;
  children: ReactNode;
}

const APPEARANCES: Record<DiaryItem['kind'], { label: string; icon: LucideIcon; tone: Tone }> = {
  entry: { label: 'Entry', icon: PenLine, tone: 'primary' },
  review: { label: 'Review', icon: CalendarCheck, tone: 'accent' },
  answer: { label: 'Answer', icon: MessageCircle, tone: 'warning' },
  lessonNote: { label: 'Lesson note', icon: CirclePlay, tone: 'accent' },
  debrief: { label: 'Session debrief', icon: MessagesSquare, tone: 'success' },
  sessionNotes: { label: 'Session notes', icon: MessagesSquare, tone: 'success' },
};

const formatKind = (item: DiaryItem): string => {
  const { label } = APPEARANCES[item.kind];
  return item.kind === 'review' ? `${label} of ${formatWeek(item.weekStart, item.time)}` : label;
};

export const DiaryItemCard = ({
  item,
  timeLabel,
  onOpen,
  children,
}: DiaryItemCardProps): ReactElement => {
  const { isNarrow } = useTheme();
  const { icon, tone } = APPEARANCES[item.kind];

  return (
    <Card onPress={() => onOpen(item)} style={styles.card}>
      {!isNarrow && <IconTile icon={icon} tone={tone} />}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Typography variant="caption" weight="semibold" color={TONES[tone].foreground}>
            {formatKind(item)}
          </Typography>
          <Typography variant="caption" isTabular>
            {timeLabel}
          </Typography>
        </View>
        {children}
        {item.kind === 'lessonNote' && item.positionSec !== undefined && (
          <Tag tone="accent" icon={Play} label={formatClock(item.positionSec)} style={styles.tag} />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginTop: SPACING.md },
  content: { flex: 1, gap: SPACING.xs },
  tag: { marginTop: 2 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
