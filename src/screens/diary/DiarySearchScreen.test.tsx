import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { arrangeDiary, buildDiaryEntry } from '../../../test/diaryBuilders';
import { advanceTime, renderScreen } from '../../../test/renderScreen';
import * as diarySearch from '../../domain/diarySearch';
import { FONT_FAMILIES } from '../../theme/typography';

const renderSearch = () =>
  renderScreen('DiarySearch', {
    arrange: arrangeDiary({ entries: [buildDiaryEntry({ body: 'A workshop in Łódź today' })] }),
  });

const typeQuery = async query => {
  fireEvent.changeText(screen.getByPlaceholderText('Search the diary'), query);
  await advanceTime(100);
};

test('highlights the match', async () => {
  await renderSearch();

  await typeQuery('lodz');

  expect(screen.getByText('Łódź')).toHaveStyle({ fontFamily: FONT_FAMILIES.semibold });
});

test('scrolls to the first result when the query changes', async () => {
  await renderSearch();
  await typeQuery('work');
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  await typeQuery('workshop');

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
});

test('normalizes the texts once, not per keystroke', async () => {
  const buildSearchDocument = jest.spyOn(diarySearch, 'buildSearchDocument');
  await renderSearch();

  await typeQuery('work');
  await typeQuery('workshop');

  expect(screen.getByText('1 result')).toBeVisible();
  expect(buildSearchDocument).toHaveBeenCalledTimes(1);
});
