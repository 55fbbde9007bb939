import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEST_USER } from '../../../test/builders';
import { simulateForeground } from '../../../test/calendarBuilders';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTime, renderScreen } from '../../../test/renderScreen';
import { buildCoachingSession, buildMethod } from '../../../test/sessionBuilders';
import { pressButton } from '../../../test/userActions';

test('starting a session pauses playback', async () => {
  const { account } = await renderScreen('Session');
  const pause = jest.spyOn(account.playback, 'pause');
  await pressButton('Start session');
  expect(pause).toHaveBeenCalledTimes(1);
});

test('the method shows the phase lengths of the running session', async () => {
  await renderScreen('Session', {
    services: createTestServices({ methodPhases: buildMethod() }),
    arrange: ({ sessionGuide }) => sessionGuide.startSession({ clientAlias: '', plannedMin: 90 }),
  });
  expect(screen.getByRole('button', { name: /^Phase 2, Explore, 45 min/ })).toBeOnTheScreen();
});

test('a session can be timed when the method failed to load', async () => {
  const services = createTestServices();
  services.content.fetchMethodPhases.mockRejectedValue(new Error('unavailable'));
  await renderScreen('Session', { services });
  expect(screen.getByText(/The method isn’t on this phone yet/)).toBeOnTheScreen();
  await pressButton('Start session');
  expect(screen.getByText('Total 0:00 of 60 min')).toBeOnTheScreen();
});

test('a record without a goal, next step, debrief or phase names opens unchanged', async () => {
  const key = `waymark/${TEST_USER.uid}/coachingSessions/old`;
  const value =
    '{"version":1,"data":{"id":"old","clientAlias":"Anna","startedAt":1799740800000,"endedAt":1799742600000,"plannedMin":30,"phaseTimes":[600,1200],"notes":"First notes"}}';
  const services = createTestServices();
  await services.storage.multiSet([[key, value]]);

  await renderScreen('SessionDetail', { services, params: { sessionId: 'old' } });

  expect(screen.getByDisplayValue('First notes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phase 2: Actual 20:00')).toBeOnTheScreen();
  expect(await services.storage.multiGet([key])).toEqual([[key, value]]);
});

test('a keystroke in the notes rewrites only its own record', async () => {
  const { services } = await renderScreen('SessionDetail', {
    params: { sessionId: 'a' },
    arrange: ({ stores }) =>
      stores.coachingSessions.updateAll(['a', 'b'], (_, id) => buildCoachingSession({ id })),
  });
  const multiSet = jest.spyOn(services.storage, 'multiSet');

  fireEvent.changeText(screen.getByLabelText('Notes'), 'N');
  await advanceTime();

  expect(multiSet.mock.calls.flat(2).map(([key]) => key)).toEqual([
    `waymark/${TEST_USER.uid}/coachingSessions/a`,
  ]);
});

test('the practice log has phase averages for a user without a training', async () => {
  await renderScreen('SessionHistory', {
    services: createTestServices({ purchases: [] }),
    arrange: ({ stores }) =>
      stores.coachingSessions.save('session-1', buildCoachingSession({ phaseTimes: [1, 2, 1] })),
  });
  fireEvent.press(screen.getByRole('radio', { name: 'Phases' }));
  await advanceTime();
  expect(screen.getByLabelText('Open: Your average 25%, The method 17%')).toBeOnTheScreen();
});

test('an opened client in the practice log shows that client’s totals', async () => {
  await renderScreen('SessionHistory', {
    arrange: ({ stores }) =>
      stores.coachingSessions.updateAll(['Anna', 'Ben'], (_, id) =>
        buildCoachingSession({ id, clientAlias: id })
      ),
  });
  fireEvent.press(screen.getByRole('radio', { name: 'Clients' }));
  await pressButton(/^Anna/);
  expect(screen.getByText('1 session')).toBeOnTheScreen();
  expect(screen.queryByText('2 sessions · 2 clients')).toBeNull();
});

test('a time zone change does not reload the app under an unsaved past session', async () => {
  const { services } = await renderScreen('AddSession');
  fireEvent.changeText(screen.getByLabelText('Notes (optional)'), 'Half a note');
  await advanceTime();

  services.localization.timeZone = 'America/New_York';
  await act(async () => simulateForeground(services));
  await advanceTime(1000);

  expect(services.reloadApp).not.toHaveBeenCalled();
});
