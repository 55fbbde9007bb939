import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { buildEpisode } from '../../../test/playbackFixture';
import { advanceTime, renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';

const renderWithEpisodes = name =>
  renderScreen(name, {
    services: createTestServices({ podcastEpisodes: [buildEpisode(1), buildEpisode(2)] }),
  });

test('the newest episode on Home is new until it is played', async () => {
  await renderWithEpisodes('Home');
  expect(screen.getByText('New')).toBeOnTheScreen();
  await pressButton('Play Episode title 2');
  expect(screen.queryByText('New')).toBeNull();
});

test('a visit to the list marks its episodes as seen', async () => {
  await renderWithEpisodes('Podcast');
  await pressButton('Back');
  expect(screen.getByText('Episode title 2')).toBeOnTheScreen();
  expect(screen.queryByText('New')).toBeNull();
});

test('an earlier episode gets the controls when it plays', async () => {
  await renderWithEpisodes('Podcast');
  await pressButton('Play Episode title 1');
  expect(screen.getByRole('heading', { name: 'Episode title 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('the mini player closes playback', async () => {
  const { services } = await renderWithEpisodes('Home');
  await pressButton('Play Episode title 2');
  await pressButton('Close player');
  expect(services.player.source).toBeUndefined();
  expect(screen.queryByLabelText('Mini player')).toBeNull();
});

test('an empty feed says where episodes will appear', async () => {
  await renderScreen('Podcast');
  expect(screen.getByText('No episodes yet')).toBeOnTheScreen();
});

test('Home says so when the feed failed to load', async () => {
  const services = createTestServices();
  services.content.fetchPodcastEpisodes.mockRejectedValue(new Error('Unavailable'));
  await renderScreen('Home', { services });
  await advanceTime(10_000);
  expect(screen.getByText('The episodes didn’t load.')).toBeOnTheScreen();
});

test('a retry shows the skeleton while it waits for the feed', async () => {
  const services = createTestServices();
  services.content.fetchPodcastEpisodes.mockRejectedValue(new Error('Unavailable'));
  await renderScreen('Podcast', { services });
  services.content.fetchPodcastEpisodes.mockReturnValue(new Promise(() => {}));
  await pressButton('Try again');
  expect(screen.getByLabelText('Loading episodes')).toBeOnTheScreen();
});

test('a feed that failed to load can be retried', async () => {
  const services = createTestServices({ podcastEpisodes: [buildEpisode(1)] });
  services.content.fetchPodcastEpisodes.mockRejectedValue(new Error('Unavailable'));
  await renderScreen('Podcast', { services });
  await advanceTime(10_000);
  services.content.fetchPodcastEpisodes.mockResolvedValue([buildEpisode(1)]);
  await pressButton('Try again');
  await advanceTime(100);
  expect(screen.getByRole('heading', { name: 'Episode title 1' })).toBeOnTheScreen();
});
