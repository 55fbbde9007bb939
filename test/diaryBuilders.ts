export const parseTime = (localTime: string) => new Date(localTime).getTime();

const DEFAULT_TIME = parseTime('2027-01-13T09:00');

export const buildDiaryEntry = (overrides = {}) => ({
  id: 'entry-1',
  kind: 'free',
  body: 'I let the silence last.',
  createdAt: DEFAULT_TIME,
  updatedAt: DEFAULT_TIME,
  ...overrides,
});

export const buildWeeklyReview = (weekStart, overrides = {}) =>
  buildDiaryEntry({
    id: `review-${weekStart}`,
    kind: 'weeklyReview',
    weekStart,
    body: '',
    responses: [{ question: 'What went well this week?', text: 'I asked shorter questions.' }],
    ...overrides,
  });

export const buildDiaryAnswer = (overrides = {}) => ({
  promptId: 'prompt-1',
  question: 'How do you arrive today?',
  choice: 'Curious',
  answeredAt: DEFAULT_TIME,
  ...overrides,
});

export const buildLessonNote = (overrides = {}) => ({
  id: 'note-1',
  lessonId: 'lesson-1',
  lessonTitle: 'Lesson title 1',
  positionSec: 754,
  text: 'Repeat their last three words.',
  createdAt: DEFAULT_TIME,
  ...overrides,
});

const indexRecords = records =>
  new Map(records.map(record => [record.id ?? record.promptId, record]));

export const buildDiaryRecords = ({
  entries = [],
  answers = [],
  notes = [],
  sessions = [],
  studyDays = {},
} = {}) => ({
  diaryEntries: indexRecords(entries),
  promptAnswers: indexRecords(answers),
  lessonNotes: indexRecords(notes),
  coachingSessions: indexRecords(sessions),
  studyDays: new Map(Object.entries(studyDays)),
});

/** Returns an `arrange` callback for `renderScreen` that stores `content`. */
export const arrangeDiary =
  content =>
  async ({ stores }) => {
    for (const [name, records] of Object.entries(buildDiaryRecords(content))) {
      await stores[name].updateAll(records.keys(), (_, id) => records.get(id));
    }
  };
