import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderScreen } from '../../../test/renderScreen';
import { FONT_FAMILIES } from '../../theme/typography';

const typeQuery = async query => {
  fireEvent.changeText(screen.getByPlaceholderText('Search lessons'), query);
  await advanceTime(100);
};

test('says when nothing matches', async () => {
  await renderScreen('LessonSearch');

  await typeQuery('xylophone');

  expect(screen.getByText('No lessons found')).toBeVisible();
});

test('highlights the match', async () => {
  await renderScreen('LessonSearch');

  await typeQuery('TITLE 3');

  expect(screen.getByText('title')).toHaveStyle({ fontFamily: FONT_FAMILIES.semibold });
});

test('reads the texts once, not per keystroke', async () => {
  const { account } = await renderScreen('LessonSearch');
  await typeQuery('te');
  const readAll = jest.spyOn(account.catalog.lessonBodies, 'readAll');

  await typeQuery('text 2');

  expect(screen.getByText('1 lesson')).toBeVisible();
  expect(readAll).not.toHaveBeenCalled();
});

test('still finds titles when the texts cannot be read', async () => {
  await renderScreen('LessonSearch', {
    arrange: ({ catalog }) =>
      jest.spyOn(catalog.lessonBodies, 'readAll').mockRejectedValue(new Error('Read failed')),
  });

  await typeQuery('title 3');

  expect(screen.getByText('1 lesson')).toBeVisible();
  expect(screen.getByText(/results may be missing/)).toBeVisible();
});
