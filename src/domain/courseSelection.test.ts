import { buildLessonDocument } from '../../test/builders';
import { buildCatalogCourse, buildCompletedRow } from '../../test/progressBuilders';
import { selectCourse } from './courseSelection';

const buildCourse = (id, lessonOrder) => ({
  ...buildCatalogCourse({ lessons: [buildLessonDocument(lessonOrder, { courseId: id })] }),
  id,
});
const COURSES = [buildCourse('first', 1), buildCourse('second', 2)];
const SECOND_STARTED = new Map([['lesson-2', { positionSec: 30, completed: false, updatedAt: 1 }]]);

it('selects the course of the current lesson until the user chooses one', () => {
  expect(selectCourse(COURSES, undefined, SECOND_STARTED).id).toBe('second');
});

it('prefers the chosen course', () => {
  expect(selectCourse(COURSES, 'first', SECOND_STARTED).id).toBe('first');
});

it('ignores a chosen course that is no longer purchased', () => {
  expect(selectCourse(COURSES, 'revoked', SECOND_STARTED).id).toBe('second');
});

it('selects the first course when every lesson is complete', () => {
  const rows = new Map(['lesson-1', 'lesson-2'].map(id => [id, buildCompletedRow(1)]));

  expect(selectCourse(COURSES, undefined, rows).id).toBe('first');
});
