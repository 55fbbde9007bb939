import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderScreen } from '../../../test/renderScreen';
import { buildCoachingSession, buildLiveSession, MINUTE_MS } from '../../../test/sessionBuilders';
import { pressButton } from '../../../test/userActions';

const renderLiveSession = (overrides = {}) =>
  renderScreen('LiveSession', {
    arrange: ({ stores }) => stores.liveSession.set(buildLiveSession(overrides)),
  });

test('overtime counts up in the same phase', async () => {
  await renderLiveSession({ phaseTimes: [598, 0, 0] });
  await advanceTime(5000);
  expect(screen.getByLabelText('Phase: +0:03 over')).toBeOnTheScreen();
  expect(screen.getByText('What brings you here?')).toBeOnTheScreen();
});

test('the goal stays pinned in the next phase', async () => {
  await renderLiveSession({ goal: 'Decide on the offer' });
  await pressButton('Next phase');
  expect(screen.getByText('What else?')).toBeOnTheScreen();
  expect(screen.getByText('Decide on the offer')).toBeOnTheScreen();
});

test('the previous goal of the same client can be reused', async () => {
  const previousSession = buildCoachingSession({ clientAlias: 'Heron', goal: 'Delegate more' });
  const { account } = await renderScreen('LiveSession', {
    arrange: async ({ stores }) => {
      await stores.coachingSessions.save(previousSession.id, previousSession);
      await stores.liveSession.set(buildLiveSession({ id: 'next-session', clientAlias: 'heron' }));
    },
  });
  await pressButton('Pin the client’s goal');
  await pressButton('Use last time’s goal');
  expect(account.stores.liveSession.getState().goal).toBe('Delegate more');
});

test('a note over the limit is rejected with a message', async () => {
  const { account } = await renderLiveSession({ notes: 'Kept' });
  fireEvent.press(screen.getByText('Kept'));
  fireEvent.changeText(screen.getByDisplayValue('Kept'), 'x'.repeat(100_001));
  expect(screen.getByText(/over the limit of 100,000 characters/)).toBeOnTheScreen();
  expect(account.stores.liveSession.getState().notes).toBe('Kept');
});

test('a full disk shows an error and keeps the note on screen', async () => {
  const { services } = await renderLiveSession({ notes: 'Kept' });
  fireEvent.press(screen.getByText('Kept'));
  services.storage.faults.isDiskFull = true;
  fireEvent.changeText(screen.getByDisplayValue('Kept'), 'Kept and more');
  await advanceTime();
  expect(screen.getAllByText(/aren’t saved yet/)).not.toHaveLength(0);
  expect(screen.getByDisplayValue('Kept and more')).toBeOnTheScreen();
});

test('a session that is still going returns to the guide', async () => {
  await renderLiveSession({ segmentStartedAt: Date.now() - 120 * MINUTE_MS });
  expect(screen.getByText('When did this session end?')).toBeOnTheScreen();
  await pressButton('It’s still going');
  expect(screen.getByText('Total 2:00:00 of 60 min')).toBeOnTheScreen();
});

test('a forgotten false start is discarded after a confirmation', async () => {
  const { account } = await renderLiveSession({ segmentStartedAt: Date.now() - 120 * MINUTE_MS });
  await pressButton('It never took place');
  expect(account.stores.liveSession.getState()).not.toBeNull();
  await pressButton('Discard');
  expect(account.stores.liveSession.getState()).toBeNull();
});
