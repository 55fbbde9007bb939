import { getDemoAdmin } from '../../dev/server/adminApp';
import EXAMPLE_CONTENT from '../../docs/example-content.json';
import { createTestProjectId } from '../../test/createTestProjectId';
import { formatPublication } from './formatPublication';
import { applyPublication, planPublication } from './publisher';

const [COURSE] = EXAMPLE_CONTENT.courses;
const [MODULE] = EXAMPLE_CONTENT.modules;
const [LESSON] = EXAMPLE_CONTENT.lessons;
const [EVENT] = EXAMPLE_CONTENT.events;
const [PROMPT] = EXAMPLE_CONTENT.prompts;

let firestore;

beforeEach(() => {
  firestore = getDemoAdmin(createTestProjectId()).firestore;
});
afterEach(() => firestore.terminate());

const publishContent = async content => {
  const plan = await planPublication(firestore, content);
  await applyPublication(firestore, plan);
  return formatPublication(plan);
};
const readDocument = async documentPath => (await firestore.doc(documentPath).get()).data();
const readVersion = async (courseId = COURSE.id) =>
  (await readDocument(`courses/${courseId}`)).contentVersion;

describe('the first publication', () => {
  test('stores a lesson with exactly the contract fields', async () => {
    await publishContent(EXAMPLE_CONTENT);

    const { id, ...expectedFields } = LESSON;
    expect(await readDocument(`lessons/${id}`)).toStrictEqual(expectedFields);
  });

  test('stores a time as a Timestamp', async () => {
    await publishContent(EXAMPLE_CONTENT);

    const { startsAt } = await readDocument(`events/${EVENT.id}`);
    expect(startsAt.toDate().toISOString()).toBe('2027-03-01T17:00:00.000Z');
  });

  test('starts contentVersion at 1', async () => {
    await publishContent(EXAMPLE_CONTENT);

    expect(await readVersion()).toBe(1);
  });

  test('stores content that exceeds one request', async () => {
    const bodyText = 'x'.repeat(900_000);
    const lessons = Array.from({ length: 13 }, (_, index) => ({
      ...LESSON,
      id: `l${index}`,
      bodyText,
    }));

    await publishContent({ ...EXAMPLE_CONTENT, lessons });

    expect((await firestore.collection('lessons').count().get()).data().count).toBe(13);
  });
});

describe('a later publication', () => {
  beforeEach(() => publishContent(EXAMPLE_CONTENT));

  test('changes nothing for the same content', async () => {
    expect(await publishContent(EXAMPLE_CONTENT)).toBe('0 added, 0 changed, 7 unchanged.');
  });

  test.each([
    [
      'CRLF line endings',
      { lessons: [{ ...LESSON, bodyText: LESSON.bodyText.replaceAll('\n', '\r\n') }] },
    ],
    ['spaces around an id', { lessons: [{ ...LESSON, id: ` ${LESSON.id} ` }] }],
    [
      'another offset of the same time',
      { events: [{ ...EVENT, startsAt: '2027-03-01T17:00:00Z' }] },
    ],
    ['a space before the time', { events: [{ ...EVENT, startsAt: '2027-03-01 18:00+01:00' }] }],
    ['spaces around a type', { events: [{ ...EVENT, type: ' broadcast ' }] }],
    ['null for an optional field', { events: [{ ...EVENT, place: null }] }],
  ])('treats %s as unchanged', async (_name, content) => {
    expect(await publishContent(content)).toBe('0 added, 0 changed, 1 unchanged.');
  });

  test('reports added documents and changed fields', async () => {
    const lessons = [
      { ...LESSON, title: 'New title', videoUrl: undefined },
      { ...LESSON, id: 'second', order: 2 },
    ];

    expect((await publishContent({ lessons })).split('\n')).toEqual([
      'change  lessons/team-m1-l1 (title, videoUrl cleared)',
      'add     lessons/second',
      'raise   courses/team-coaching (contentVersion)',
      '1 added, 1 changed, 0 unchanged.',
    ]);
  });

  test.each([
    ['course', { courses: [{ ...COURSE, moduleCount: 2 }] }, 2],
    ['module', { modules: [{ ...MODULE, order: 2 }] }, 2],
    ['lesson', { lessons: [{ ...LESSON, bodyText: 'New text' }] }, 2],
    ['event', { events: [{ ...EVENT, cancelled: true }] }, 1],
  ])('sets contentVersion after a changed %s', async (_name, content, expectedVersion) => {
    await publishContent(content);

    expect(await readVersion()).toBe(expectedVersion);
  });

  test('raises contentVersion of the course that a lesson leaves', async () => {
    await publishContent({
      courses: [{ ...COURSE, id: 'second' }],
      modules: [{ ...MODULE, id: 'second-m1', courseId: 'second' }],
      lessons: [{ ...LESSON, courseId: 'second', moduleId: 'second-m1' }],
    });

    expect(await readVersion()).toBe(2);
  });

  test('rejects moving a module to another course without its lessons', async () => {
    const content = {
      courses: [{ ...COURSE, id: 'second' }],
      modules: [{ ...MODULE, courseId: 'second' }],
    };

    await expect(publishContent(content)).rejects.toThrow('modules[0].courseId: ');
  });

  test('keeps a document that the content omits', async () => {
    await publishContent({ ...EXAMPLE_CONTENT, lessons: [] });

    expect(await readDocument(`lessons/${LESSON.id}`)).toMatchObject({ title: LESSON.title });
  });

  test("keeps another system's field", async () => {
    await firestore.doc(`lessons/${LESSON.id}`).update({ websiteSlug: 'client' });

    await publishContent({ lessons: [{ ...LESSON, title: 'New title' }] });

    expect(await readDocument(`lessons/${LESSON.id}`)).toMatchObject({ websiteSlug: 'client' });
  });

  test('clears an optional field that the document omits', async () => {
    await publishContent({ events: [{ ...EVENT, cancelled: true }] });

    await publishContent({ events: [EVENT] });

    expect(await readDocument(`events/${EVENT.id}`)).not.toHaveProperty('cancelled');
  });
});

describe('invalid content', () => {
  const ATTACHMENT = { ...LESSON.attachments[0], sizeBytes: '48 KB' };

  test.each([
    ['courses[0].timeZone', { courses: [{ ...COURSE, timeZone: 'Warsaw' }] }],
    ['courses[0].contentVersion', { courses: [{ ...COURSE, contentVersion: 3 }] }],
    ['modules[0].courseId', { modules: [{ ...MODULE, courseId: 'missing' }] }],
    ['lessons[0].id', { lessons: [{ ...LESSON, id: 'a/b' }] }],
    ['lessons[1].id', { lessons: [LESSON, LESSON] }],
    ['lessons[0].title', { lessons: [{ ...LESSON, title: ' ' }] }],
    ['prompts[0].choices[1]', { prompts: [{ ...PROMPT, choices: ['Yes', 'No\u0000'] }] }],
    ['lessons[0].videoURL', { lessons: [{ ...LESSON, videoURL: LESSON.videoUrl }] }],
    ['lessons[0].videoUrl', { lessons: [{ ...LESSON, videoUrl: 'media/lesson.mp4' }] }],
    ['lessons[0].videoUrl', { lessons: [{ ...LESSON, videoUrl: 'http://example.com/a.mp4' }] }],
    ['lessons[0].moduleId', { lessons: [{ ...LESSON, moduleId: 'missing' }] }],
    ['lessons[0].courseId', { lessons: [{ ...LESSON, courseId: 'other' }] }],
    [
      'lessons[0].attachments[0].sizeBytes',
      { lessons: [{ ...LESSON, attachments: [ATTACHMENT] }] },
    ],
    ['lessons[0]', { lessons: [{ ...LESSON, bodyText: 'x'.repeat(1_100_000) }] }],
    ['events[0].startsAt', { events: [{ ...EVENT, startsAt: '2027-03-01T18:00:00' }] }],
    ['events[0].endsAt', { events: [{ ...EVENT, endsAt: EVENT.startsAt }] }],
    ['events[0].meetingUrl', { events: [{ ...EVENT, meetingUrl: 'http://meet.example.com' }] }],
    ['prompts[0].date', { prompts: [{ ...PROMPT, date: '2027-02-30' }] }],
    ['prompts[0].eventId', { prompts: [{ ...PROMPT, eventId: 'missing' }] }],
    ['lesson', { lesson: [LESSON] }],
  ])('names the path %s', async (expectedPath, collections) => {
    await expect(publishContent({ ...EXAMPLE_CONTENT, ...collections })).rejects.toThrow(
      `\n  ${expectedPath}: `
    );
  });

  test('reports every invalid field at once', async () => {
    const content = {
      modules: [{ ...MODULE, order: 'first' }],
      prompts: [{ ...PROMPT, slot: 'noon' }],
    };

    await expect(publishContent(content)).rejects.toThrow(
      /modules\[0\]\.order.*prompts\[0\]\.slot/s
    );
  });

  test('writes none of the valid documents', async () => {
    const content = { ...EXAMPLE_CONTENT, prompts: [{ ...PROMPT, eventId: 'missing' }] };

    await expect(publishContent(content)).rejects.toThrow('nothing was written');

    expect(await readDocument(`courses/${COURSE.id}`)).toBeUndefined();
  });
});
