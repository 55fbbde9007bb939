import { readFileSync } from 'node:fs';
import path from 'node:path';
import type {
  CourseDocument,
  LessonDocument,
  ModuleDocument,
} from '../../src/domain/contentDocuments';
import { MASTERY, NLP } from './ids';
import { buildAttachment, VIDEO_DURATION_SEC, type WorksheetId } from './media';

interface LessonOutline {
  title: string;
  worksheetIds?: WorksheetId[];
  isTextOnly?: boolean;
}

interface CourseOutline {
  id: string;
  /** Starts module and lesson ids: `mastery-m2-l3` is the third lesson of the second module. */
  idPrefix: string;
  title: string;
  summary: string;
  modules: { title: string; lessons: LessonOutline[] }[];
}

const OUTLINES: CourseOutline[] = [
  {
    id: MASTERY.courseId,
    idPrefix: 'mastery',
    title: 'Coaching Mastery',
    summary: 'Listen closely, ask less and better, and lead a whole session with the Trail method.',
    modules: [
      {
        title: 'The coaching stance',
        lessons: [
          { title: 'What coaching is, and what it is not' },
          { title: 'Agreeing how you will work', worksheetIds: ['coaching-agreement'] },
          { title: 'Arriving before your client does' },
        ],
      },
      {
        title: 'Listening and asking',
        lessons: [
          { title: 'Three things to listen for', worksheetIds: ['listening-log'] },
          {
            title: 'Questions that open a door',
            worksheetIds: ['listening-log', 'session-planner'],
          },
          { title: 'Working with silence' },
          { title: 'Reading: a session, line by line', isTextOnly: true },
        ],
      },
      {
        title: 'The Trail method',
        lessons: [
          { title: 'Six phases, one conversation', worksheetIds: ['session-planner'] },
          { title: 'From a topic to an aim' },
          { title: 'Widening the view' },
          { title: 'Steps that survive Monday morning' },
        ],
      },
      {
        title: 'Your own practice',
        lessons: [
          { title: 'Boundaries, and when to refer a client on' },
          { title: 'Getting the most from mentoring' },
          { title: 'Your first twenty-five sessions', worksheetIds: ['coaching-agreement'] },
        ],
      },
    ],
  },
  {
    id: NLP.courseId,
    idPrefix: 'nlp',
    title: 'NLP Practitioner',
    summary: 'Notice how people put experience into words, and help them find more choices in it.',
    modules: [
      {
        title: 'Maps and rapport',
        lessons: [
          { title: 'Everyone works from a map' },
          { title: 'Rapport without mimicry' },
          { title: 'Well-formed outcomes', worksheetIds: ['well-formed-outcome'] },
        ],
      },
      {
        title: 'Language patterns',
        lessons: [{ title: 'Asking for what was left out' }, { title: 'Reframing with respect' }],
      },
      {
        title: 'States and perspectives',
        lessons: [{ title: 'Anchoring a useful state' }, { title: 'Three chairs, three views' }],
      },
    ],
  },
];

const readLessonText = (lessonId: string, mediaUrl: string): string =>
  readFileSync(path.join(__dirname, 'lessons', `${lessonId}.md`), 'utf8').replaceAll(
    '../../media',
    mediaUrl
  );

export const buildCourses = (): Omit<CourseDocument, 'contentVersion'>[] =>
  OUTLINES.map(({ id, title, summary, modules }) => ({
    id,
    title,
    summary,
    moduleCount: modules.length,
    timeZone: 'Europe/Warsaw',
  }));

const listModuleOutlines = () =>
  OUTLINES.flatMap(course =>
    course.modules.map(({ title, lessons }, index) => ({
      module: {
        id: `${course.idPrefix}-m${index + 1}`,
        courseId: course.id,
        order: index + 1,
        title,
      },
      lessons,
    }))
  );

export const buildModules = (): ModuleDocument[] =>
  listModuleOutlines().map(({ module }) => module);

export const buildLessons = (mediaUrl: string): LessonDocument[] =>
  listModuleOutlines().flatMap(({ module, lessons }) =>
    lessons.map(({ title, worksheetIds = [], isTextOnly }, index) => {
      const id = `${module.id}-l${index + 1}`;
      return {
        id,
        courseId: module.courseId,
        moduleId: module.id,
        order: index + 1,
        title,
        bodyText: readLessonText(id, mediaUrl),
        durationSec: isTextOnly ? 0 : VIDEO_DURATION_SEC,
        videoUrl: isTextOnly ? undefined : `${mediaUrl}/lesson.mp4`,
        attachments: worksheetIds.map(worksheetId => buildAttachment(worksheetId, mediaUrl)),
      };
    })
  );
