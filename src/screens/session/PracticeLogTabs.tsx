import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { GUTTER, SPACING } from '../../theme/spacing';

const TABS = [
  { value: 'sessions', label: 'Sessions' },
  { value: 'months', label: 'Months' },
  { value: 'clients', label: 'Clients' },
  { value: 'phases', label: 'Phases' },
] as const;

export type PracticeLogTab = (typeof TABS)[number]['value'];

interface PracticeLogTabsProps {
  value: PracticeLogTab;
  onChange: (tab: PracticeLogTab) => void;
}

export const PracticeLogTabs = ({ value, onChange }: PracticeLogTabsProps): ReactElement => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label="View"
    showsHorizontalScrollIndicator={false}
    style={styles.row}
    contentContainerStyle={styles.chips}
  >
    {TABS.map(tab => (
      <Chip
        key={tab.value}
        role="radio"
        label={tab.label}
        isSelected={tab.value === value}
        onPress={() => onChange(tab.value)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
