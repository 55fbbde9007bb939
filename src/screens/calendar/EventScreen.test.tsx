import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildEvent } from '../../../test/calendarBuilders';
import { createTestServices } from '../../../test/createTestServices';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';

const renderEvent = async (overrides = {}) => {
  const services = createTestServices({ events: [buildEvent(overrides)] });
  await renderScreen('Event', { params: { eventId: 'event-1' }, services });
  return services;
};

test('Join opens the meeting link', async () => {
  const { links } = await renderEvent();

  await pressButton('Join');

  expect(links.openUrl).toHaveBeenCalledWith('https://meet.example/lab');
});

test.each([
  [{ meetingUrl: undefined }, /when the school adds it/],
  [{ meetingUrl: 'javascript:alert(1)' }, /can’t be opened safely/],
  [{ cancelled: true }, /cancelled this event/],
])('with %j it explains instead of offering Join', async (overrides, explanation) => {
  await renderEvent(overrides);

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
});

test('the place opens in the maps app', async () => {
  const { links } = await renderEvent({ place: 'Hall A & B' });

  await pressButton(/Hall A & B/);

  expect(links.openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?q=Hall%20A%20%26%20B',
      android: 'geo:0,0?q=Hall%20A%20%26%20B',
    })
  );
});

test('each reminder shows when it arrives, or why it is skipped', async () => {
  await renderEvent({ start: '2027-01-15 07:30' });

  expect(screen.getByText('Tomorrow at 08:00, after your quiet hours')).toBeOnTheScreen();
  expect(screen.getByText('Skipped: it falls in your quiet hours')).toBeOnTheScreen();
});

test('denied notifications are explained beside the switches', async () => {
  const { notifier } = await renderEvent();
  notifier.requestResult = 'denied';

  await pressButton('Allow notifications');

  expect(screen.getByText(/these reminders won’t arrive/)).toBeOnTheScreen();
});

test('denied calendar access offers the system settings', async () => {
  const { phoneCalendar, links } = await renderEvent();
  phoneCalendar.requestResult = 'denied';

  await pressButton('Add to phone calendar');
  await pressButton('Open settings');

  expect(links.openSystemSettings).toHaveBeenCalled();
});

test('an event that is no longer listed is reported', async () => {
  await renderEvent({ id: 'another-event' });

  expect(screen.getByText('This event is no longer listed')).toBeOnTheScreen();
});
