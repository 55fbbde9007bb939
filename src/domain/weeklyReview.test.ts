import { buildWeeklyReview } from '../../test/diaryBuilders';
import { diaryEntrySchema } from './diaryEntry';
import { createWeeklyReview, listReviewFields, setReviewField } from './weeklyReview';

const listTexts = review => listReviewFields(review).map(field => field.text);

test('sets one field and keeps the others', () => {
  const review = setReviewField(createWeeklyReview('2027-01-11', 0), 3, 'Free text');
  expect(listTexts(setReviewField(review, 1, 'Second'))).toEqual(['', 'Second', '', 'Free text']);
});

test('opens a review that was stored with only a body', () => {
  const stored = buildWeeklyReview('2027-01-04', { body: 'A good week', responses: undefined });
  expect(listTexts(diaryEntrySchema.parse(stored))).toEqual(['', '', '', 'A good week']);
});

test('keeps the questions that a review was written with', () => {
  const responses = [{ question: 'An earlier question?', text: 'Yes' }];
  const [field] = listReviewFields(buildWeeklyReview('2027-01-04', { responses }));
  expect(field).toEqual(responses[0]);
});
