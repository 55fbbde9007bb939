import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../components/Tag';
import type { CalendarEvent } from '../../domain/calendarEvent';
import { getEventPhase } from '../../domain/calendarEvent';
import { EVENT_TYPE_LABELS } from '../../domain/eventText';
import { SPACING } from '../../theme/spacing';
import { EVENT_TYPE_STYLES } from './eventTypeStyles';

interface EventTagsProps {
  event: CalendarEvent;
  now: number;
}

export const EventTags = ({ event, now }: EventTagsProps): ReactElement => {
  const phase = getEventPhase(event, now);

  return (
    <View style={styles.tags}>
      <Tag label={EVENT_TYPE_LABELS[event.type]} {...EVENT_TYPE_STYLES[event.type]} />
      {phase === 'cancelled' && <Tag label="Cancelled" tone="danger" />}
      {phase === 'ongoing' && <Tag label="Happening now" tone="primary" />}
      {phase === 'ended' && <Tag label="Ended" />}
      {phase === 'upcoming' && event.previousStartsAt !== undefined && (
        <Tag label="New time" tone="primary" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
