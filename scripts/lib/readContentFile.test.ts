import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readContentFile } from './readContentFile';

const CONTENT = { courses: [{ id: 'course', title: 'Café' }] };
const TEXT = JSON.stringify(CONTENT, null, 2);

let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'waymark-'));
});
afterEach(() => rm(directory, { recursive: true }));

const readAsFile = async data => {
  const filePath = path.join(directory, 'content.json');
  await writeFile(filePath, data);
  return readContentFile(filePath);
};

test.each([
  ['plain UTF-8', TEXT],
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['CRLF line endings', TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(CONTENT, null, '\t')],
  ['decomposed accents', TEXT.normalize('NFD')],
])('reads %s', async (_name, data) => {
  expect(await readAsFile(data)).toEqual(CONTENT);
});

test('keeps decomposed accents in a URL', async () => {
  const lesson = { videoUrl: 'https://media.example.com/café.mp4'.normalize('NFD') };

  expect(await readAsFile(JSON.stringify(lesson))).toEqual(lesson);
});

test.each([
  ['Latin-1', Buffer.from(TEXT, 'latin1'), 'Save it with the encoding UTF-8'],
  ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le'), 'Save it with the encoding UTF-8'],
  ['an empty file', '', 'is not valid JSON'],
  ['a trailing comma', '{\n"courses": [],\n}', 'at line 3'],
  ['a duplicate key', '{\n"lessons": [],\n"lessons": []\n}', 'duplicate key at line 3'],
  ['a duplicate key after tabs', '{\r\n\t"id": 1,\r\n\t"id": 2\r\n}', 'duplicate key at line 3'],
])('rejects %s', async (_name, data, expectedMessage) => {
  await expect(readAsFile(data)).rejects.toThrow(expectedMessage);
});

test('names a file that does not exist', async () => {
  await expect(readContentFile(path.join(directory, 'missing.json'))).rejects.toThrow(
    /Cannot read .*missing\.json/
  );
});
