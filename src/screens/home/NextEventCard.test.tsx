import { fireEvent, screen } from '@testing-library/react-native';
import { buildEvent } from '../../../test/calendarBuilders';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTime, renderScreen } from '../../../test/renderScreen';

test('offers Join from one hour before the start', async () => {
  const services = createTestServices({ events: [buildEvent({ start: '2027-01-13 11:01' })] });
  await renderScreen('Home', { services });
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();

  await advanceTime(60_000);
  fireEvent.press(screen.getByRole('button', { name: 'Join' }));

  expect(services.links.openUrl).toHaveBeenCalledWith('https://meet.example/lab');
});

test('follows the phone’s 12-hour setting', async () => {
  const services = createTestServices({ events: [buildEvent({ start: '2027-01-14 15:00' })] });
  services.localization.is24Hour = false;

  await renderScreen('Home', { services });

  expect(screen.getByText('Tomorrow, 3:00 PM – 4:30 PM')).toBeOnTheScreen();
});
