export const TEST_USER = { uid: 'user-a', email: 'a@example.com' };
export const OTHER_USER = { uid: 'user-b', email: 'b@example.com' };
export const TEST_PASSWORD = 'correct-password';

export const buildCourseDocument = (overrides = {}) => ({
  id: 'course-1',
  title: 'Coaching Basics',
  summary: 'A first course.',
  moduleCount: 2,
  contentVersion: 1,
  timeZone: 'Europe/Warsaw',
  ...overrides,
});

export const buildModuleDocument = (order: number, overrides = {}) => ({
  id: `module-${order}`,
  courseId: 'course-1',
  order,
  title: `Module title ${order}`,
  ...overrides,
});

export const buildLessonDocument = (order: number, overrides = {}) => ({
  id: `lesson-${order}`,
  courseId: 'course-1',
  moduleId: 'module-1',
  order,
  title: `Lesson title ${order}`,
  bodyText: `Text of lesson ${order}.`,
  durationSec: 900,
  videoUrl: `https://media.example/lesson-${order}.mp4`,
  attachments: [],
  ...overrides,
});

/** One purchased course: lessons 1 and 2 in module 1, and lesson 3 in module 2. */
export const buildSchool = (overrides = {}) => ({
  purchases: [{ id: 'course-1', title: 'Coaching Basics', runId: 'run-1' }],
  courses: [buildCourseDocument()],
  modules: [buildModuleDocument(1), buildModuleDocument(2)],
  lessons: [
    buildLessonDocument(1),
    buildLessonDocument(2),
    buildLessonDocument(3, { moduleId: 'module-2' }),
  ],
  events: [],
  prompts: [],
  methodPhases: [],
  podcastEpisodes: [],
  ...overrides,
});
