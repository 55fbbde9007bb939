import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { advanceTime, renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';

const renderLesson = (params = {}, arrange = undefined) =>
  renderScreen('Lesson', { params: { lessonId: 'lesson-1', ...params }, arrange });

test('the controls hide after 3 s of playback and return on a tap', async () => {
  await renderLesson({ shouldPlay: true });
  await advanceTime(3_000);
  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  await pressButton('Show controls');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('the controls stay while a screen reader is on', async () => {
  await renderLesson({ shouldPlay: true }, ({ services }) =>
    services.screenReader.setEnabled(true)
  );
  await advanceTime(4_000);
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a screen reader moves the position in steps of 15 s', async () => {
  const { services } = await renderLesson({ startSec: 100 });
  fireEvent(screen.getByRole('slider', { name: 'Position' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(services.player.positionSec).toBe(115);
});

test('full screen rotates, and the Android back button leaves it', async () => {
  const { services } = await renderLesson();
  await pressButton('Full screen');
  expect(services.orientationLock.orientation).toBe('landscape');
  const modal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
  act(() => modal.props.onRequestClose());
  expect(services.orientationLock.orientation).toBe('portrait');
});

test('offline, a lesson that is not downloaded says what to do', async () => {
  await renderLesson({}, ({ services }) => services.network.setConnectionType('none'));
  expect(screen.getByText('Download this lesson or connect to the internet.')).toBeOnTheScreen();
});

test('another lesson keeps playing until Play is pressed', async () => {
  const { services } = await renderLesson({}, ({ playback }) =>
    playback.playLessonFrom('lesson-2', 0)
  );
  expect(screen.getByText('Now playing: Lesson title 2')).toBeOnTheScreen();
  await pressButton('Play');
  expect(services.player.source.title).toBe('Lesson title 1');
});

test('the screen follows autoplay to the next lesson', async () => {
  await renderLesson({ startSec: 899, shouldPlay: true });
  await advanceTime(1_000);
  expect(screen.getByRole('heading', { name: 'Lesson title 2' })).toBeOnTheScreen();
});
