import { fireEvent, screen } from '@testing-library/react-native';
import { buildLessonDocument } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { arrangeDiary, buildLessonNote } from '../../../test/diaryBuilders';
import { advanceTime, renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';

const renderLesson = async (notes = [], services = createTestServices()) => {
  const params = { lessonId: 'lesson-1' };
  const result = await renderScreen('Lesson', {
    params,
    services,
    arrange: arrangeDiary({ notes }),
  });
  await advanceTime(500);
  return result;
};

const writeNote = async (buttonName, text) => {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  fireEvent.changeText(screen.getByLabelText('Lesson note'), text);
  await advanceTime();
};

const listNotes = ({ stores }) => [...stores.lessonNotes.getState().records.values()];

test('pins a note to the second at which it was started, and saves it as it is typed', async () => {
  const { account } = await renderLesson();
  jest.spyOn(account.playback, 'getLessonPositionSec').mockReturnValue(754.8);
  await writeNote('Add note', 'Wait longer');
  expect(listNotes(account)).toMatchObject([{ positionSec: 754, text: 'Wait longer' }]);
});

test('gives a note no position when the lesson has no video', async () => {
  const lessons = [buildLessonDocument(1, { videoUrl: undefined, durationSec: 0 })];
  const { account } = await renderLesson([], createTestServices({ lessons }));
  await writeNote('Add note', 'Read again');
  expect(listNotes(account)).toMatchObject([{ positionSec: undefined, text: 'Read again' }]);
});

test('keeps the position of an edited note', async () => {
  const { account } = await renderLesson([buildLessonNote()]);
  await writeNote('Edit note', 'Changed');
  expect(listNotes(account)).toMatchObject([{ id: 'note-1', positionSec: 754, text: 'Changed' }]);
});

test('lists only the notes of this lesson, in the order of the video', async () => {
  await renderLesson([
    buildLessonNote({ text: 'Note B' }),
    buildLessonNote({ id: 'note-2', positionSec: 5, text: 'Note A' }),
    buildLessonNote({ id: 'note-3', lessonId: 'lesson-2', text: 'Note C' }),
  ]);
  expect(screen.getAllByText(/^Note /).map(node => node.props.children)).toEqual([
    'Note A',
    'Note B',
  ]);
});

test('deletes a note after a confirmation', async () => {
  const { account } = await renderLesson([buildLessonNote()]);
  fireEvent.press(screen.getByRole('button', { name: 'Delete note' }));
  await pressButton('Delete');
  expect(listNotes(account)).toEqual([]);
});
