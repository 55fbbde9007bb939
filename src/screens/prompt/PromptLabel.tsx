import type { LucideIcon } from 'lucide-react-native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CardLabel } from '../../components/CardLabel';
import type { Prompt, PromptSlot } from '../../domain/contentDocuments';
import { PROMPT_SLOT_LABELS } from '../../domain/promptDeliveries';
import { useAccount } from '../../hooks/useAccount';
import { SaveStatus } from '../diary/SaveStatus';

interface PromptLabelProps {
  prompt: Prompt;
}

const SLOT_ICONS: Record<PromptSlot, LucideIcon> = {
  morning: Sunrise,
  evening: Sunset,
  afterClass: GraduationCap,
};

export const PromptLabel = ({ prompt }: PromptLabelProps): ReactElement => {
  const { stores } = useAccount();
  const isAnswered = useStore(stores.promptAnswers, state => state.records.has(prompt.id));

  return (
    <View aria-live="polite">
      <CardLabel
        icon={SLOT_ICONS[prompt.slot]}
        label={PROMPT_SLOT_LABELS[prompt.slot]}
        trailing={isAnswered && <SaveStatus />}
      />
    </View>
  );
};
