import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { DetailSkeleton } from '../../components/DetailSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../hooks/useAccount';
import { useRecordStore } from '../../hooks/useRecordStore';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../types/navigation';
import { AnswerForm } from './AnswerForm';
import { PromptLabel } from './PromptLabel';

export const PromptScreen = ({ route, navigation }: ScreenProps<'Prompt'>): ReactElement => {
  const { schedule, stores } = useAccount();
  const { items: prompts, hasFailed } = useResource(schedule.prompts);
  const answersStatus = useRecordStore(stores.promptAnswers, state => state.status);
  const prompt = prompts?.find(({ id }) => id === route.params.promptId);
  const header = <BackHeader title="Question" />;

  if (prompt && answersStatus === 'ready') {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <StorageFailureStrip />
        <PromptLabel prompt={prompt} />
        <Typography role="heading" variant="statistic">
          {prompt.text}
        </Typography>
        <AnswerForm key={prompt.id} prompt={prompt} />
        <Typography variant="secondary" color="textMuted">
          Your answer goes into your diary and stays on this phone.
        </Typography>
      </Screen>
    );
  }

  const retryLoading = (): Promise<unknown> =>
    Promise.all([schedule.refresh(), stores.promptAnswers.load()]);

  const renderPlaceholder = (): ReactElement => {
    if (prompts && !prompt) {
      return (
        <EmptyState
          icon={MessageCircle}
          title="This question has closed"
          message="Questions stay open for a week. Today’s is waiting on Home."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      );
    }
    if (answersStatus === 'error' || (!prompts && hasFailed)) {
      return (
        <ErrorState
          title="Can’t load this question"
          message="Your earlier answers are safe. Please try again."
          onRetry={retryLoading}
        />
      );
    }
    return <DetailSkeleton label="Loading the question" />;
  };

  return <Screen header={header}>{renderPlaceholder()}</Screen>;
};
