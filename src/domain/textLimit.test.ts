import { getTextLimitError, MAX_TEXT_LENGTH } from './textLimit';

test('accepts text of exactly the limit', () => {
  expect(getTextLimitError('a'.repeat(MAX_TEXT_LENGTH))).toBeUndefined();
});

test('counts a surrogate pair as one character', () => {
  expect(getTextLimitError('🙂'.repeat(MAX_TEXT_LENGTH))).toBeUndefined();
});

test('names the excess and the limit', () => {
  expect(getTextLimitError('a'.repeat(MAX_TEXT_LENGTH + 1250))).toContain(
    '1,250 over the limit of 100,000 characters'
  );
});
