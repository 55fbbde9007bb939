import { fireEvent, screen } from '@testing-library/react-native';
import { buildPrompt, parseLocalTime } from '../../../test/calendarBuilders';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTime, renderScreen } from '../../../test/renderScreen';
import { MAX_TEXT_LENGTH } from '../../domain/textLimit';

const MORNING = buildPrompt('morning');
const EVENING = buildPrompt('evening');
const NEXT_MORNING = buildPrompt('morning', '2027-01-14');

const renderHomeAt = clockTime => {
  jest.setSystemTime(parseLocalTime(`2027-01-13 ${clockTime}`));
  const services = createTestServices({ prompts: [MORNING, EVENING, NEXT_MORNING] });
  return renderScreen('Home', { services });
};

const typeAnswer = async text => {
  fireEvent.changeText(screen.getByLabelText('In your own words'), text);
  await advanceTime();
};

test('one tap answers the question', async () => {
  const { account } = await renderHomeAt('10:00');

  fireEvent.press(screen.getByRole('radio', { name: 'Curious' }));
  await advanceTime();

  expect(account.stores.promptAnswers.get(MORNING.id).choice).toBe('Curious');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('keeps the question while the user types, and then offers the next', async () => {
  await renderHomeAt('20:30');

  await typeAnswer('A');
  expect(screen.getByText(EVENING.text)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Next question' }));
  expect(screen.getByText(MORNING.text)).toBeOnTheScreen();
});

test('shows the next morning’s question at midnight', async () => {
  await renderHomeAt('23:59');

  await advanceTime(60_000);

  expect(screen.getByText(NEXT_MORNING.text)).toBeOnTheScreen();
});

test('keeps the text and does not claim it is saved when the write fails', async () => {
  const { services } = await renderHomeAt('10:00');
  services.storage.faults.isDiskFull = true;

  await typeAnswer('A calm start');

  expect(screen.getByDisplayValue('A calm start')).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).toBeNull();
});

test('rejects text over the limit and keeps the previous text', async () => {
  await renderHomeAt('10:00');
  await typeAnswer('A calm start');

  await typeAnswer('x'.repeat(MAX_TEXT_LENGTH + 1));

  expect(screen.getByText(/over the limit/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A calm start')).toBeOnTheScreen();
});
