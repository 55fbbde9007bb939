import { sanitizeFileName } from './fileNames';

const PDF = { url: 'https://media.example/files/1', mime: 'application/pdf' };

test.each([
  ['Listening log', 'Listening log.pdf'],
  ['Plan.PDF', 'Plan.pdf'],
  ['../../diary', 'diary.pdf'],
  ['Q&A: 50% [draft] #2?', 'Q&A 50 draft 2.pdf'],
  ['Ćwiczenie: słuchanie', 'Ćwiczenie słuchanie.pdf'],
  ['invoice\u202efdp.exe', 'invoice fdp.exe.pdf'],
  ['Line\nbreak\u0000', 'Line break.pdf'],
  ['.partial', 'partial.pdf'],
  ['???', 'Attachment.pdf'],
  ['Version 1.2', 'Version 1.2.pdf'],
])('%j is saved as %j', (name, expected) => {
  expect(sanitizeFileName({ ...PDF, name })).toBe(expected);
});

test('a long name fits a file system’s 255 bytes, with whole characters', () => {
  expect(sanitizeFileName({ ...PDF, name: '🧭'.repeat(200) })).toBe(`${'🧭'.repeat(60)}.pdf`);
});

test.each([
  ['Notes.odt', 'https://media.example/1', 'Notes.odt'],
  ['Notes', 'https://media.example/notes.ODT?token=a.b', 'Notes.odt'],
  ['Notes', 'https://media.example.com', 'Notes'],
])('with an unknown MIME type, %j at %s is saved as %j', (name, url, expected) => {
  expect(sanitizeFileName({ name, url, mime: 'application/octet-stream' })).toBe(expected);
});
