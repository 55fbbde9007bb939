import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEST_USER } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTime, renderScreen } from '../../../test/renderScreen';
import { buildLiveSession } from '../../../test/sessionBuilders';
import { ANNOUNCEMENT_DELAY_MS } from './SealCelebration';

const MODULE_HEADING = 'Module seal earned';

const waitForAnnouncement = async () => {
  await advanceTime();
  await advanceTime(ANNOUNCEMENT_DELAY_MS);
};

const completeLessons = async (account, ...lessonIds) => {
  act(() => lessonIds.forEach(account.progressSync.markComplete));
  await waitForAnnouncement();
};

it('celebrates a seal once', async () => {
  const { account } = await renderScreen('Home');
  await completeLessons(account, 'lesson-3');
  expect(screen.getByText(MODULE_HEADING)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await waitForAnnouncement();
  expect(screen.queryByText(MODULE_HEADING)).toBeNull();
});

it('shows one dialog for seals that are earned together', async () => {
  const { account } = await renderScreen('Home');
  await completeLessons(account, 'lesson-1', 'lesson-2', 'lesson-3');
  expect(screen.getByText('Training seal earned')).toBeOnTheScreen();
  expect(screen.getByText('And 2 more seals')).toBeOnTheScreen();
});

it('shows only a toast for the old seals of a first sign-in', async () => {
  const services = createTestServices();
  const row = { positionSec: 900, completed: true, updatedAt: Date.parse('2026-11-02') };
  for (const { id } of services.school.lessons) {
    await services.progress.updateRow(TEST_USER.uid, id, () => row);
  }
  await renderScreen('Home', { services });
  await waitForAnnouncement();
  expect(screen.getByText('3 seals from earlier study added to Progress.')).toBeOnTheScreen();
  expect(screen.queryByText(/seal earned/)).toBeNull();
});

it.each([
  [
    'a live session',
    ({ stores }, isActive) => stores.liveSession.set(isActive ? buildLiveSession() : null),
  ],
  ['fullscreen video', ({ playback }, isActive) => playback.setFullscreen(isActive)],
])('waits for the end of %s', async (_, setActive) => {
  const { account } = await renderScreen('Home', { arrange: opened => setActive(opened, true) });
  await completeLessons(account, 'lesson-3');
  expect(screen.queryByText(MODULE_HEADING)).toBeNull();

  await act(async () => setActive(account, false));
  await waitForAnnouncement();
  expect(screen.getByText(MODULE_HEADING)).toBeOnTheScreen();
});

it('waits until an open sheet is closed', async () => {
  const { account } = await renderScreen('Progress');
  fireEvent.press(screen.getByRole('button', { name: /^Training seal/ }));
  await completeLessons(account, 'lesson-3');
  expect(screen.queryByText(MODULE_HEADING)).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await waitForAnnouncement();
  expect(screen.getByText(MODULE_HEADING)).toBeOnTheScreen();
});

it('waits until the app is unlocked', async () => {
  const { account, services } = await renderScreen('Home', {
    arrange: ({ stores }) => stores.settings.update(settings => ({ ...settings, lockOn: true })),
  });
  act(() => services.appState.setActivity('background'));
  await completeLessons(account, 'lesson-3');
  expect(screen.queryByText(MODULE_HEADING, { includeHiddenElements: true })).toBeNull();

  act(() => services.appState.setActivity('active'));
  await waitForAnnouncement();
  expect(screen.getByText(MODULE_HEADING)).toBeOnTheScreen();
});
