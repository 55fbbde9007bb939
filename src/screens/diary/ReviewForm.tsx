import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AutosaveTextField } from '../../components/AutosaveTextField';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import { Typography } from '../../components/Typography';
import { getEntryText, getWeeklyReviewId } from '../../domain/diaryEntry';
import { isBlankText } from '../../domain/textLimit';
import { createWeeklyReview, listReviewFields, setReviewField } from '../../domain/weeklyReview';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { saveDiaryEntry } from '../../services/diary/saveDiaryRecords';
import { GUTTER, SPACING } from '../../theme/spacing';
import { getWeekStartKey } from '../../utils/dateKeys';
import { DeleteRecordButton } from './DeleteRecordButton';
import { formatWeek } from './formatDiaryText';
import { ReviewReferences } from './ReviewReferences';
import { SaveStatus } from './SaveStatus';
import { useDeleteAndGoBack } from './useDeleteAndGoBack';

interface ReviewFormProps {
  weekStart: string;
}

export const ReviewForm = ({ weekStart }: ReviewFormProps): ReactElement => {
  const navigation = useNavigation();
  const { stores } = useAccount();
  const now = useNow();
  const [review, setReview] = useState(
    () =>
      stores.diaryEntries.get(getWeeklyReviewId(weekStart)) ?? createWeeklyReview(weekStart, now)
  );
  const deleteReview = useDeleteAndGoBack(stores.diaryEntries, review.id);
  const fields = listReviewFields(review);

  const saveField = (fieldIndex: number, text: string): Promise<void> => {
    const nextReview = setReviewField(review, fieldIndex, text);
    setReview(nextReview);
    return saveDiaryEntry(stores, nextReview);
  };

  const actions = !isBlankText(getEntryText(review)) && (
    <>
      <SaveStatus />
      <DeleteRecordButton recordName="review" onDelete={deleteReview} />
    </>
  );

  const header = (
    <>
      <BackHeader actions={actions} />
      <View style={styles.notice}>
        <StorageFailureStrip />
      </View>
    </>
  );

  return (
    <Screen header={header}>
      <View style={styles.titles}>
        <Typography variant="overline">{formatWeek(weekStart, now)}</Typography>
        <Typography role="heading" variant="screenTitle">
          Sunday review
        </Typography>
      </View>
      <ReviewReferences weekStart={weekStart} isCurrentWeek={weekStart === getWeekStartKey(now)} />
      <Card style={styles.form}>
        {fields.map(({ question, text }, index) => (
          <AutosaveTextField
            key={question}
            label={question}
            placeholder="A sentence is enough"
            initialText={text}
            siblingText={fields
              .map(field => (field.question === question ? '' : field.text))
              .join('')}
            onSave={nextText => saveField(index, nextText)}
          />
        ))}
      </Card>
      <Button label="Done" onPress={navigation.goBack} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER },
  titles: { gap: SPACING.xs, marginBottom: SPACING.xs },
  form: { gap: SPACING.xl },
});
