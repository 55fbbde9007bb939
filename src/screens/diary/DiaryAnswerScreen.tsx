import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../hooks/useAccount';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useNow } from '../../hooks/useNow';
import { useRecordStore } from '../../hooks/useRecordStore';
import { useResource } from '../../hooks/useResource';
import { SPACING } from '../../theme/spacing';
import type { ScreenProps } from '../../types/navigation';
import { formatDay } from '../../utils/formatDates';
import { DeleteRecordButton } from './DeleteRecordButton';
import { useDeleteAndGoBack } from './useDeleteAndGoBack';

/** Shows the stored answer alone, so it works after the prompt has left the cache. */
export const DiaryAnswerScreen = ({
  navigation,
  route,
}: ScreenProps<'DiaryAnswer'>): ReactElement => {
  const { promptId } = route.params;
  const { schedule, stores } = useAccount();
  const formatTime = useFormatTime();
  const now = useNow();
  const answer = useRecordStore(stores.promptAnswers, state => state.records.get(promptId));
  const isPromptOpen = useResource(schedule.prompts).items?.some(({ id }) => id === promptId);
  const deleteAnswer = useDeleteAndGoBack(stores.promptAnswers, promptId);

  if (!answer) {
    return (
      <Screen header={<BackHeader title="Your answer" />}>
        <EmptyState
          icon={MessageCircle}
          title="Answer deleted"
          message="It is no longer in your diary."
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  const deleteButton = <DeleteRecordButton recordName="answer" onDelete={deleteAnswer} />;

  return (
    <Screen header={<BackHeader title="Your answer" actions={deleteButton} />}>
      <Card style={styles.card}>
        <Typography variant="overline">
          {formatDay(answer.answeredAt, now)} · {formatTime(answer.answeredAt)}
        </Typography>
        <Typography role="heading" variant="title">
          {answer.question}
        </Typography>
        {answer.choice ? <Tag tone="primary" label={answer.choice} /> : null}
        {answer.text ? (
          <Typography color="text" selectable>
            {answer.text}
          </Typography>
        ) : null}
      </Card>
      {isPromptOpen ? (
        <Button
          variant="secondary"
          icon={Pencil}
          label="Change answer"
          onPress={() => navigation.navigate('Prompt', { promptId })}
        />
      ) : (
        <Typography variant="secondary" color="textMuted" align="center">
          This question has closed. Your answer stays.
        </Typography>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.xl },
});
