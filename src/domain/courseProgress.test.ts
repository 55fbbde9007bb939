import { buildCourse, buildProgressRow } from '../../test/courseBuilders';
import { findCurrentLesson, isFullyPublished } from './courseProgress';

const COURSES = [buildCourse('a', [2, 1]), buildCourse('b', [2])];

const buildStarted = updatedAt => buildProgressRow({ positionSec: 60, updatedAt });
const buildCompleted = (completedAt, updatedAt = completedAt) =>
  buildProgressRow({ completed: true, completedAt, updatedAt });

test.each([
  ['the first lesson without progress', {}, 'a-1-1'],
  [
    'the latest started lesson of any course',
    { 'a-1-1': buildStarted(1), 'b-1-2': buildStarted(2) },
    'b-1-2',
  ],
  [
    'a started lesson rather than the one after a later completion',
    { 'a-2-1': buildStarted(1), 'a-1-1': buildCompleted(2) },
    'a-2-1',
  ],
  ['the lesson after a completion, across modules', { 'a-1-2': buildCompleted(1) }, 'a-2-1'],
  ['a skipped lesson after the end of the course', { 'b-1-2': buildCompleted(1) }, 'b-1-1'],
  [
    'a lesson of another course after a finished one',
    { 'b-1-1': buildCompleted(1), 'b-1-2': buildCompleted(2) },
    'a-1-1',
  ],
  [
    'not moved by rewatching',
    { 'a-1-1': buildCompleted(1, 9), 'b-1-1': buildCompleted(2) },
    'b-1-2',
  ],
  ['never a removed lesson', { removed: buildStarted(1) }, 'a-1-1'],
])('the current lesson is %s', (_name, rows, expectedLessonId) => {
  expect(findCurrentLesson(COURSES, new Map(Object.entries(rows))).id).toBe(expectedLessonId);
});

test('no lesson is current when all are completed', () => {
  const rows = new Map([['a-1-1', buildCompleted(1)]]);

  expect(findCurrentLesson([buildCourse('a', [1])], rows)).toBeUndefined();
});

test.each([
  [[1, 1], true],
  [[1], false],
  [[1, 0], false],
])('isFullyPublished of two modules with lesson counts %j is %j', (lessonCounts, expected) => {
  expect(isFullyPublished(buildCourse('a', lessonCounts, { moduleCount: 2 }))).toBe(expected);
});
