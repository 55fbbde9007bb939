import { buildLessonDocument } from '../../test/builders';
import { createLessonSearchIndex, stripMarkdown } from './lessonSearch';
import { parseSearchTerms } from './textSearch';

const LESSONS = [
  buildLessonDocument(1, { title: 'Listening', bodyText: 'Allow **silence** (ten seconds).' }),
  buildLessonDocument(2, { title: 'Silence', bodyText: 'Read [Żółć](https://host.example).' }),
  buildLessonDocument(3, { title: 'Aims', bodyText: 'Count 5 * 3 goals.' }),
];

const searchTitles = (index, query) =>
  index.search(parseSearchTerms(query)).map(({ lesson }) => lesson.title);

const createFilledIndex = () => {
  const index = createLessonSearchIndex(LESSONS);
  LESSONS.forEach((lesson, lessonIndex) => index.addText(lessonIndex, lesson.bodyText));
  return index;
};

test.each([
  ['lists title matches before text matches', 'silence', ['Silence', 'Listening']],
  ['finds a part of a word', 'econd', ['Listening']],
  ['ignores case and accents', 'ZOLC', ['Silence']],
  ['combines a term of the title with one of the text', 'aims goals', ['Aims']],
  ['needs every term', 'silence goals', []],
  ['finds a parenthesis of the text but not of a link', '(', ['Listening']],
  ['finds an asterisk of the text but not of emphasis', '*', ['Aims']],
  ['does not search the address of a link', 'host.example', []],
  ['finds nothing for a blank query', ' ', []],
])('search %s', (_name, query, expectedTitles) => {
  expect(searchTitles(createFilledIndex(), query)).toEqual(expectedTitles);
});

test('a repeated search finds a text that was added in between', () => {
  const index = createLessonSearchIndex(LESSONS);
  searchTitles(index, 'goals');

  index.addText(2, LESSONS[2].bodyText);

  expect(searchTitles(index, 'goals')).toEqual(['Aims']);
});

test.each([
  ['## Heading', 'Heading'],
  ['## Heading\r\n\r\nText', 'Heading · Text'],
  ['> - quoted item', 'quoted item'],
  ['1. **Bold** and _italic_ and `code`', 'Bold and italic and code'],
  ['file_name_here', 'file_name_here'],
  ['![A diagram](https://host.example/a.png)', 'A diagram'],
  ['| a | b |\r\n| --- | :-: |\r\n| c | d |', 'a · b · c · d ·'],
  ['1\\. Not a list', '1. Not a list'],
  ['[Anchoring](https://host.example/Anchoring_(NLP))', 'Anchoring'],
  ['See [the guide][1].\r\n\r\n[1]: https://host.example/guide', 'See the guide.'],
  ['![][image1] Text\n\n[image1]: <data:image/png;base64,iVBORw0KGgoal>', 'Text'],
  ['[Coach]: What do you want?', '[Coach]: What do you want?'],
  ['Q&amp;A in the caf&eacute;', 'Q&A in the café'],
  ['Name: \\_\\_\\_\\_ and \\*required\\*', 'Name: ____ and *required*'],
  ['**Bold with *italic* inside**', 'Bold with italic inside'],
])('stripMarkdown turns %j into %j', (markdown, expectedText) => {
  expect(stripMarkdown(markdown).replace(/\s+/g, ' ').trim()).toBe(expectedText);
});
