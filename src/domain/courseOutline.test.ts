import { buildCourse } from '../../test/courseBuilders';
import { listLessons } from './course';
import { buildOutlineRows } from './courseOutline';

const buildRows = (course, currentLessonId, expansion = {}) =>
  buildOutlineRows(
    course,
    listLessons(course).find(lesson => lesson.id === currentLessonId),
    expansion
  );
const listKeys = rows => rows.map(row => row.key);

test('only the module of the current lesson starts expanded', () => {
  expect(listKeys(buildRows(buildCourse('a', [1, 1]), 'a-2-1'))).toEqual([
    'module/a-1',
    'module/a-2',
    'lesson/a-2-1',
    'moduleFooter/a-2',
  ]);
});

test('the user’s expansion overrides the default', () => {
  const expansion = { 'module/a-1': true, 'module/a-2': false };

  expect(listKeys(buildRows(buildCourse('a', [1, 1]), 'a-2-1', expansion))).toEqual([
    'module/a-1',
    'lesson/a-1-1',
    'moduleFooter/a-1',
    'module/a-2',
  ]);
});

test('the current lesson of a long course is among the first rows', () => {
  const rows = buildRows(buildCourse('a', Array(30).fill(50)), 'a-20-40');

  expect(rows.slice(0, 6)).toMatchObject([
    { type: 'foldedModules', count: 18 },
    { moduleNumber: 19 },
    { moduleNumber: 20 },
    { type: 'foldedLessons', count: 38 },
    { lessonNumber: 39 },
    { lessonNumber: 40, isCurrent: true },
  ]);
});

test('an opened folded row is replaced by its modules', () => {
  const course = buildCourse('a', Array(6).fill(1));

  const [firstRow] = buildRows(course, 'a-6-1', { 'foldedModules/a': true });

  expect(firstRow.key).toBe('module/a-1');
});

test('unpublished modules are counted in the last row', () => {
  const rows = buildRows(buildCourse('a', [1], { moduleCount: 3 }), 'a-1-1');

  expect(rows.at(-1)).toMatchObject({ type: 'unpublishedModules', count: 2 });
});
