import { fireEvent, screen } from '@testing-library/react-native';
import { buildEvent } from '../../../test/calendarBuilders';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTime, renderScreen } from '../../../test/renderScreen';

const EVENTS = [
  buildEvent(),
  buildEvent({
    id: 'module',
    type: 'inPerson',
    title: 'Winter module',
    start: '2027-01-12 09:30',
    end: '2027-01-14 17:00',
  }),
];

const renderCalendar = (services = createTestServices({ events: EVENTS })) =>
  renderScreen('Calendar', { services });

test('opens on today, with the day number of a multi-day event', async () => {
  await renderCalendar();

  expect(screen.getByRole('button', { name: /Winter module/ })).toHaveTextContent(/Day 2 of 3/);
});

test('shows the events of the selected day', async () => {
  await renderCalendar();

  fireEvent.press(screen.getByRole('radio', { name: '15 January 2027, 1 event' }));

  expect(screen.getByText('Listening lab')).toBeOnTheScreen();
  expect(screen.queryByText('Winter module')).toBeNull();
});

test('filters the list by type', async () => {
  await renderCalendar();
  fireEvent.press(screen.getByRole('radio', { name: 'List' }));

  fireEvent.press(screen.getByRole('checkbox', { name: 'Broadcast' }));

  expect(screen.getByText('Listening lab')).toBeOnTheScreen();
  expect(screen.queryByText('Winter module')).toBeNull();
});

test('says when the events were last updated while offline', async () => {
  await renderScreen('Calendar', {
    arrange: ({ services }) => services.network.setConnectionType('none'),
  });

  expect(screen.getByText('You’re offline. Last updated today at 10:00.')).toBeOnTheScreen();
});

test('loads on retry after the first request failed', async () => {
  const services = createTestServices({ events: EVENTS });
  services.content.subscribeToEvents = () => () => {};
  services.content.fetchEvents.mockRejectedValueOnce(new Error('unavailable'));
  await renderCalendar(services);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime(2000);

  expect(screen.getByText('Winter module')).toBeOnTheScreen();
});
