import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { EventType } from '../../domain/contentDocuments';
import { eventTypeSchema } from '../../domain/contentDocuments';
import { EVENT_TYPE_LABELS } from '../../domain/eventText';
import { SPACING } from '../../theme/spacing';
import { EVENT_TYPE_STYLES } from './eventTypeStyles';

export type CalendarLayout = 'month' | 'list';

interface CalendarControlsProps {
  layout: CalendarLayout;
  onChangeLayout: (layout: CalendarLayout) => void;
  /** Empty when every type is shown. */
  selectedTypes: EventType[];
  onChangeTypes: (types: EventType[]) => void;
}

const LAYOUT_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'list', label: 'List' },
] as const;

export const CalendarControls = ({
  layout,
  onChangeLayout,
  selectedTypes,
  onChangeTypes,
}: CalendarControlsProps): ReactElement => {
  const toggleType = (type: EventType): void =>
    onChangeTypes(
      selectedTypes.includes(type)
        ? selectedTypes.filter(selectedType => selectedType !== type)
        : [...selectedTypes, type]
    );

  return (
    <View style={styles.controls}>
      <SegmentedControl
        label="Calendar view"
        options={LAYOUT_OPTIONS}
        value={layout}
        onChange={onChangeLayout}
      />
      <View role="group" aria-label="Filter by type" style={styles.filters}>
        {eventTypeSchema.options.map(type => (
          <Chip
            key={type}
            label={EVENT_TYPE_LABELS[type]}
            dotColor={EVENT_TYPE_STYLES[type].tone}
            isSelected={selectedTypes.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
