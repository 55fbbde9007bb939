import { formatPreview, formatWeek } from './formatDiaryText';

test.each([
  ['2027-01-11', '11–17 Jan'],
  ['2026-12-28', '28 Dec – 3 Jan'],
  ['2026-12-21', '21–27 Dec 2026'],
])('formats the week of %s as %s', (weekStart, expectedLabel) => {
  expect(formatWeek(weekStart, Date.now())).toBe(expectedLabel);
});

test('a preview has no empty lines', () => {
  expect(formatPreview('\n One\r\n\r\nTwo\n')).toBe('One\nTwo');
});

test('a preview does not end in half of an emoji', () => {
  expect(formatPreview(`a${'🙂'.repeat(300)}`)).toMatch(/🙂…$/u);
});

test('a shortened preview ends in an ellipsis', () => {
  expect(formatPreview('word '.repeat(100))).toMatch(/^(word ){31}word…$/);
});
