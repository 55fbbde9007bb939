import type { LucideIcon } from 'lucide-react-native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Tag } from '../../components/Tag';
import { Typography } from '../../components/Typography';
import type { Prompt, PromptSlot } from '../../domain/contentDocuments';
import { PROMPT_SLOT_LABELS } from '../../domain/promptDeliveries';
import { useAccount } from '../../hooks/useAccount';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

interface PromptLabelProps {
  prompt: Prompt;
}

const SLOT_ICONS: Record<PromptSlot, LucideIcon> = {
  morning: Sunrise,
  evening: Moon,
  afterClass: GraduationCap,
};

export const PromptLabel = ({ prompt }: PromptLabelProps): ReactElement => {
  const { colors } = useTheme();
  const { stores, storage } = useAccount();
  const isAnswered = useStore(stores.promptAnswers, state => state.records.has(prompt.id));
  const hasFailedWrites = useStore(storage.writeStatus, status => status.hasFailedWrites);
  const Icon = SLOT_ICONS[prompt.slot];

  return (
    <View aria-live="polite" style={styles.row}>
      <Icon size={16} color={colors.primary} />
      <Typography variant="overline" style={styles.label}>
        {PROMPT_SLOT_LABELS[prompt.slot]}
      </Typography>
      {isAnswered && !hasFailedWrites && <Tag label="Saved" tone="success" style={styles.tag} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  tag: { alignSelf: 'center' },
});
