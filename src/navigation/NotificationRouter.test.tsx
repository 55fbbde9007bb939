import { act, screen } from '@testing-library/react-native';
import { buildEvent, buildPrompt } from '../../test/calendarBuilders';
import { createTestServices } from '../../test/createTestServices';
import { openTestAccount } from '../../test/openTestAccount';
import { advanceTime, renderScreen } from '../../test/renderScreen';

const EVENT_TARGET = { screen: 'Event', eventId: 'event-1' };
const PROMPT = buildPrompt('evening', '2027-01-12');

const createServices = () => createTestServices({ events: [buildEvent()], prompts: [PROMPT] });

test.each([
  [EVENT_TARGET, 'Listening lab'],
  [{ screen: 'Prompt', promptId: PROMPT.id }, PROMPT.text],
  [{ screen: 'WeeklyReview', weekStart: '2027-01-04' }, 'Sunday review'],
])('a tap on %j opens its screen', async (target, heading) => {
  const { services } = await renderScreen('Home', { services: createServices() });

  act(() => services.notifier.simulateTap(target));
  await advanceTime();

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('the tap that launched the app opens its screen', async () => {
  const services = createServices();
  services.notifier.simulateTap(EVENT_TARGET);

  await renderScreen('Home', { services });

  expect(screen.getByRole('heading', { name: 'Listening lab' })).toBeOnTheScreen();
});

test('a tap that was saved for a reload opens its screen at launch', async () => {
  const { services, notificationTaps, lifecycle } = await openTestAccount(createServices());
  services.notifier.simulateTap(EVENT_TARGET);
  await notificationTaps.saveTapForReload();
  lifecycle.dispose();

  await renderScreen('Home', { services });

  expect(screen.getByRole('heading', { name: 'Listening lab' })).toBeOnTheScreen();
});

test('a tap opens its screen only after the app is unlocked', async () => {
  const { services, stores, lifecycle } = await openTestAccount(createServices());
  await stores.settings.update(settings => ({ ...settings, lockOn: true }));
  lifecycle.dispose();
  services.biometrics.result = 'manual';
  services.notifier.simulateTap(EVENT_TARGET);
  await renderScreen('Home', { services });
  expect(screen.queryByText('Reminders', { includeHiddenElements: true })).toBeNull();

  services.biometrics.answerPrompt('success');
  await advanceTime(1000);

  expect(screen.getByText('Reminders')).toBeOnTheScreen();
});
