import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';

const setSwitch = async (label, value) => {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTime();
};

it('turns one notification type off', async () => {
  const { account } = await renderScreen('Settings');

  await setSwitch('Evening question', false);

  expect(account.stores.settings.getState().notifyTypes).toMatchObject({
    eveningPrompt: false,
    morningPrompt: true,
  });
});

it('saves the picked start of quiet hours', async () => {
  const { services } = await renderScreen('Settings');
  services.timePicker.open.mockResolvedValueOnce(new Date(2027, 0, 13, 22, 30));

  await pressButton(/^From/);

  expect(screen.getByText('22:30')).toBeOnTheScreen();
});

it('rejects quiet hours that start when they end', async () => {
  const { services, account } = await renderScreen('Settings');
  services.timePicker.open.mockResolvedValueOnce(new Date(2027, 0, 13, 8, 0));

  await pressButton(/^From/);

  expect(screen.getByText(/start and end at different times/)).toBeOnTheScreen();
  expect(account.stores.settings.getState().quietStartMin).toBe(21 * 60);
});

it('enlarges text at once', async () => {
  await renderScreen('Settings');
  await pressButton(/^Text size/);

  await pressButton('Larger text');

  expect(screen.getByText('A good question')).toHaveStyle({ fontSize: 16 * 1.05 });
});

it("passes the chosen theme on to the system's own dialogs", async () => {
  const { services } = await renderScreen('Settings');
  await pressButton(/^Theme/);

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(services.setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('explains that the lock needs a passcode', async () => {
  const { services } = await renderScreen('Settings');
  services.biometrics.result = 'noPasscode';

  await setSwitch('App lock', true);

  expect(screen.getByText(/Set a passcode for this phone/)).toBeOnTheScreen();
});

it('uploads unsynced progress on "Sync now"', async () => {
  await renderScreen('Settings', {
    arrange: ({ progressSync }) => progressSync.savePosition('lesson-1', 30),
  });

  await pressButton('Sync now');

  expect(screen.getByText('Progress is synced')).toBeOnTheScreen();
});

describe('the sign-out dialog', () => {
  const openDialog = async arrange => {
    const rendered = await renderScreen('Settings', { arrange });
    await pressButton('Sign out');
    await advanceTime(10);
    return rendered;
  };

  it('counts the diary entries at stake', async () => {
    const entry = { id: 'entry-1', kind: 'free', body: 'Text', createdAt: 1, updatedAt: 1 };

    await openDialog(({ stores }) => stores.diaryEntries.save(entry.id, entry));

    expect(screen.getByText('1 diary entry')).toBeOnTheScreen();
  });

  it('uploads unsynced progress first', async () => {
    const { services, account } = await openDialog(({ progressSync }) =>
      progressSync.savePosition('lesson-1', 30)
    );

    expect(services.progressServer.getRows(account.uid).get('lesson-1').positionSec).toBe(30);
  });

  it('warns about progress that could not be uploaded', async () => {
    await openDialog(({ services, progressSync }) => {
      services.network.setConnectionType('none');
      progressSync.savePosition('lesson-1', 30);
    });

    expect(screen.getByText(/progress in 1 lesson hasn’t reached the school/)).toBeOnTheScreen();
  });

  it('keeps the account open on cancel', async () => {
    const { accountManager } = await openDialog();

    await pressButton('Cancel');

    expect(accountManager.state.getState().phase).toBe('open');
  });

  it('is hidden by the app lock, which offers a retry after a cancelled prompt', async () => {
    const { services } = await openDialog(({ appLock }) => appLock.setEnabled(true));
    services.biometrics.result = 'failure';

    act(() => services.appState.setActivity('background'));
    await advanceTime(120_000);
    act(() => services.appState.setActivity('active'));
    await advanceTime();

    expect(screen.queryByText('Sign out?')).toBeNull();
    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
  });
});
