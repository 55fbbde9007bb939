import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CardLabel } from '../../components/CardLabel';
import { Tag } from '../../components/Tag';
import type { Prompt, PromptSlot } from '../../domain/contentDocuments';
import { PROMPT_SLOT_LABELS } from '../../domain/promptDeliveries';
import { useAccount } from '../../hooks/useAccount';

interface PromptLabelProps {
  prompt: Prompt;
}

const SLOT_ICONS: Record<PromptSlot, LucideIcon> = {
  morning: Sunrise,
  evening: Sunset,
  afterClass: GraduationCap,
};

export const PromptLabel = ({ prompt }: PromptLabelProps): ReactElement => {
  const { stores, storage } = useAccount();
  const isAnswered = useStore(stores.promptAnswers, state => state.records.has(prompt.id));
  const hasFailedWrites = useStore(storage.writeStatus, status => status.hasFailedWrites);

  return (
    <View aria-live="polite">
      <CardLabel
        icon={SLOT_ICONS[prompt.slot]}
        label={PROMPT_SLOT_LABELS[prompt.slot]}
        trailing={
          isAnswered &&
          !hasFailedWrites && <Tag label="Saved" tone="success" icon={Check} style={styles.tag} />
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tag: { alignSelf: 'center' },
});
