import { fireEvent, render, screen } from '@testing-library/react-native';
import { TEST_PASSWORD, TEST_USER } from '../test/builders';
import { createTestServices } from '../test/createTestServices';
import { advanceTime } from '../test/renderScreen';
import { pressButton } from '../test/userActions';
import { App } from './App';

const launchApp = async services => {
  render(<App services={services} />);
  await advanceTime(100);
  await advanceTime(100);
  return services;
};

const submitSignIn = async (email, password) => {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await advanceTime(100);
};

describe('sign-in', () => {
  it('accepts an e-mail with capitals and surrounding spaces', async () => {
    await launchApp(createTestServices({ user: null }));

    await submitSignIn(' A@Example.com ', TEST_PASSWORD);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it.each([
    ['wrongCredentials', 'E-mail or password is incorrect.'],
    ['networkFailure', /Check your connection/],
    ['tooManyAttempts', /Too many attempts/],
    ['accountDisabled', /contact the school/],
  ])('explains the result %s', async (result, expectedMessage) => {
    const services = await launchApp(createTestServices({ user: null }));
    services.auth.signIn = async () => result;

    await submitSignIn(TEST_USER.email, TEST_PASSWORD);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('succeeds on a second attempt after a wrong password', async () => {
    await launchApp(createTestServices({ user: null }));
    await submitSignIn(TEST_USER.email, 'incorrect');

    await submitSignIn(TEST_USER.email, TEST_PASSWORD);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('marks its fields for password autofill', async () => {
    await launchApp(createTestServices({ user: null }));

    expect(screen.getByLabelText('E-mail')).toHaveProp('autoComplete', 'username');
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
  });

  it('asks for a missing password beside its field', async () => {
    await launchApp(createTestServices({ user: null }));

    await submitSignIn(TEST_USER.email, '');

    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('opens the website for a forgotten password', async () => {
    const { links, config } = await launchApp(createTestServices({ user: null }));

    fireEvent.press(screen.getByRole('button', { name: 'Forgot password?' }));

    expect(links.openUrl).toHaveBeenCalledWith(config.passwordResetUrl);
  });

  it('returns with the e-mail filled in when the sign-in expires', async () => {
    const { auth } = await launchApp(createTestServices());

    auth.setUser(null);
    await advanceTime();

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_USER.email);
  });
});

describe('without courses', () => {
  it('shows "No training yet" after an empty purchases response', async () => {
    await launchApp(createTestServices({ purchases: [] }));

    expect(await screen.findByText('No training yet')).toBeOnTheScreen();
  });

  it('offers a retry when the first purchases request fails', async () => {
    const services = createTestServices();
    services.network.setConnectionType('none');

    await launchApp(services);

    expect(await screen.findByText('Can’t load your trainings')).toBeOnTheScreen();
  });

  it('opens Home when "Check again" finds a new training', async () => {
    const { school } = await launchApp(createTestServices({ purchases: [] }));
    school.purchases = [{ id: 'course-1', title: 'Coaching Basics', runId: 'run-1' }];

    fireEvent.press(await screen.findByRole('button', { name: 'Check again' }));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

it('opens the app on retry after storage was unreadable', async () => {
  const services = createTestServices();
  services.storage.faults.areReadsFailing = true;
  await launchApp(services);

  services.storage.faults.areReadsFailing = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('opens the app on retry after a rendering error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  const playerView = jest.spyOn(services.player, 'View').mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await launchApp(services);
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  playerView.mockRestore();
  consoleError.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
