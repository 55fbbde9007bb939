import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailSkeleton } from '../../components/DetailSkeleton';
import { NoticeStrip } from '../../components/NoticeStrip';
import { NotificationPermissionStrip } from '../../components/NotificationPermissionStrip';
import { Typography } from '../../components/Typography';
import type { Prompt } from '../../domain/contentDocuments';
import {
  listPromptDeliveries,
  listTodaysPrompts,
  selectQuestionOfTheDay,
} from '../../domain/promptDeliveries';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useRecordStore } from '../../hooks/useRecordStore';
import { useResource } from '../../hooks/useResource';
import { useSettings } from '../../hooks/useSettings';
import { AnswerForm } from '../prompt/AnswerForm';
import { PromptLabel } from '../prompt/PromptLabel';

/** The first keystroke answers a prompt; the card must not switch to another while the user types. */
const INTERACTION_TIMEOUT_MS = 5 * 60_000;

const useTodaysPrompts = (prompts: Prompt[] | undefined, now: number): Prompt[] => {
  const { items: events } = useResource(useAccount().schedule.events);
  const quietStartMin = useSettings(settings => settings.quietStartMin);
  const quietEndMin = useSettings(settings => settings.quietEndMin);
  const deliveries = useMemo(
    () => listPromptDeliveries(prompts ?? [], events ?? [], { quietStartMin, quietEndMin }),
    [prompts, events, quietStartMin, quietEndMin]
  );
  return useMemo(() => listTodaysPrompts(deliveries, now), [deliveries, now]);
};

export const QuestionCard = (): ReactElement | null => {
  const { schedule, stores } = useAccount();
  const { items: prompts, hasFailed } = useResource(schedule.prompts);
  const answers = useRecordStore(stores.promptAnswers, state => state);
  const now = useNow();
  const todaysPrompts = useTodaysPrompts(prompts, now);
  const [interaction, setInteraction] = useState<{ prompt: Prompt; time: number }>();

  if (answers.status === 'error') {
    return (
      <NoticeStrip
        tone="warning"
        message="Can’t open your answers right now."
        actionLabel="Try again"
        onAction={stores.promptAnswers.load}
      />
    );
  }
  if (!prompts && hasFailed) return null;
  if (!prompts || answers.status === 'loading') {
    return (
      <Card>
        <DetailSkeleton label="Loading today’s question" />
      </Card>
    );
  }

  const questionOfTheDay = selectQuestionOfTheDay(todaysPrompts, answers.records);
  const isInteracting = interaction && now - interaction.time < INTERACTION_TIMEOUT_MS;
  const prompt = isInteracting ? interaction.prompt : questionOfTheDay;
  if (!prompt) return null;
  const hasNextQuestion =
    questionOfTheDay &&
    questionOfTheDay.id !== prompt.id &&
    !answers.records.has(questionOfTheDay.id);

  return (
    <Card>
      <PromptLabel prompt={prompt} />
      <Typography role="heading" variant="section">
        {prompt.text}
      </Typography>
      <AnswerForm
        key={prompt.id}
        prompt={prompt}
        isCompact
        onInteraction={() => setInteraction({ prompt, time: now })}
      />
      {hasNextQuestion && (
        <Button
          variant="secondary"
          size="small"
          label="Next question"
          icon={ArrowRight}
          iconPosition="trailing"
          onPress={() => setInteraction(undefined)}
        />
      )}
      {isInteracting && !hasNextQuestion && answers.records.has(prompt.id) && (
        <NotificationPermissionStrip requestMessage="Get each new question as it arrives." />
      )}
    </Card>
  );
};
