import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactElement } from 'react';
import { getWeeklyReviewId } from '../../domain/diaryEntry';
import { getAnswerText } from '../../domain/diaryItems';
import { isBlankText } from '../../domain/textLimit';
import { listReviewFields } from '../../domain/weeklyReview';
import { listWeekAnswers, shiftWeek } from '../../domain/weekOverview';
import { useAccount } from '../../hooks/useAccount';
import { useRecordStore } from '../../hooks/useRecordStore';
import { ResponseListCard } from './ResponseListCard';

interface ReviewReferencesProps {
  weekStart: string;
  isCurrentWeek: boolean;
}

const EMPTY_ANSWERS_MESSAGES = {
  loading: 'Loading…',
  error: 'This phone couldn’t read them just now.',
  ready: 'No questions answered.',
};

/** What the user wrote before, to look back on while writing the review of `weekStart`. */
export const ReviewReferences = memo(function ReviewReferences({
  weekStart,
  isCurrentWeek,
}: ReviewReferencesProps): ReactElement {
  const { stores } = useAccount();
  const previousReviewId = getWeeklyReviewId(shiftWeek(weekStart, -1));
  const previousReview = useRecordStore(stores.diaryEntries, state =>
    state.records.get(previousReviewId)
  );
  const answers = useRecordStore(stores.promptAnswers, state => state);
  const previousFields = previousReview ? listReviewFields(previousReview) : [];

  return (
    <>
      <ResponseListCard
        icon={CalendarCheck}
        tone="accent"
        title={isCurrentWeek ? 'Last week’s review' : 'The week before'}
        emptyMessage="No review written."
        responses={previousFields.filter(field => !isBlankText(field.text))}
      />
      <ResponseListCard
        icon={MessageCircle}
        tone="warning"
        title={isCurrentWeek ? 'This week’s answers' : 'That week’s answers'}
        emptyMessage={EMPTY_ANSWERS_MESSAGES[answers.status]}
        responses={listWeekAnswers(answers.records.values(), weekStart).map(answer => ({
          question: answer.question,
          text: getAnswerText(answer),
        }))}
      />
    </>
  );
});
