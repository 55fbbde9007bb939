import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { buildLessonDocument } from '../../../../test/builders';
import { createTestServices } from '../../../../test/createTestServices';
import { advanceTime, renderScreen } from '../../../../test/renderScreen';
import { DEFAULT_SETTINGS } from '../../../domain/settings';

const IMAGE_URL = 'https://media.example/a.png';

const renderText = async (bodyText, arrange = undefined) => {
  const lessons = [buildLessonDocument(1, { bodyText, videoUrl: undefined })];
  const services = createTestServices({ lessons });
  await renderScreen('Lesson', { params: { lessonId: 'lesson-1' }, services, arrange });
  await advanceTime(100);
  await advanceTime(100);
  return services;
};

const stubLoadableImages = loadableUris =>
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((uri, onSuccess, onFailure) =>
      loadableUris.includes(uri) ? onSuccess(1600, 400) : onFailure(new Error('Not found'))
    );

test('opens a web link', async () => {
  const { links } = await renderText('See [the forum](HTTPS://school.example/forum).');

  fireEvent.press(screen.getByRole('link', { name: 'the forum' }));

  expect(links.openUrl).toHaveBeenCalledWith('https://school.example/forum');
});

test('shows a link with another scheme as plain text', async () => {
  await renderText('[Call us](tel:123)');

  expect(screen.getByText('Call us')).toBeVisible();
  expect(screen.queryByRole('link')).toBeNull();
});

test('shows raw HTML as text', async () => {
  await renderText('<script>alert(1)</script>');

  expect(screen.getByText('<script>alert(1)</script>')).toBeVisible();
});

test('numbers an ordered list inside a bullet list from its start', async () => {
  await renderText('- Outer\r\n\r\n  3. First\r\n  4. Second');

  expect(screen.getByText('4.')).toBeVisible();
});

test('keeps emphasis across a hard line break', async () => {
  await renderText('**First  \r\nsecond**');

  expect(screen.getByText('First second')).toHaveStyle({ fontFamily: 'Inter_600SemiBold' });
});

test('applies the font scale to table cells', async () => {
  await renderText('| Head |\n| - |\n| Cell |', ({ stores }) =>
    stores.settings.set({ ...DEFAULT_SETTINGS, fontScale: 1.4 })
  );

  expect(screen.getByText('Cell')).toHaveStyle({ fontSize: 14 * 1.4 });
});

test('shows the downloaded copy of an image', async () => {
  stubLoadableImages(['file:///a.png']);
  await renderText(`![Diagram](${IMAGE_URL})`, ({ downloads }) =>
    jest.spyOn(downloads, 'resolveImageUrl').mockResolvedValue('file:///a.png')
  );

  expect(screen.getByLabelText('Diagram')).toHaveProp('source', { uri: 'file:///a.png' });
});

test('opens the link around an image in bold', async () => {
  stubLoadableImages([IMAGE_URL]);
  const { links } = await renderText(`**[![Diagram](${IMAGE_URL})](https://school.example/)**`);

  fireEvent.press(screen.getByRole('link', { name: 'Diagram' }));

  expect(links.openUrl).toHaveBeenCalledWith('https://school.example/');
});

test('describes an image that fails to load', async () => {
  stubLoadableImages([]);
  await renderText(`![Diagram](${IMAGE_URL})`);

  expect(screen.getByText('Image unavailable: Diagram')).toBeVisible();
});
