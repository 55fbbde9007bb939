import fc from 'fast-check';
import { applyLocalChange, applyServerRow, mergeLessonProgress } from './lessonProgress';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };
const rowArbitrary = fc.record({
  positionSec: fc.nat(5),
  completed: fc.boolean(),
  updatedAt: fc.nat(5),
});

describe('mergeLessonProgress', () => {
  it('gives the same result in any order', () => {
    fc.assert(
      fc.property(rowArbitrary, rowArbitrary, rowArbitrary, (first, second, third) => {
        expect(mergeLessonProgress(mergeLessonProgress(first, second), third)).toEqual(
          mergeLessonProgress(mergeLessonProgress(third, first), second)
        );
      }),
      PROPERTY_OPTIONS
    );
  });

  it('takes the larger position when the times are equal', () => {
    const row = { positionSec: 10, completed: false, updatedAt: 5 };

    expect(mergeLessonProgress(row, { ...row, positionSec: 20 }).positionSec).toBe(20);
  });
});

describe('applyLocalChange', () => {
  const row = { positionSec: 100, completed: false, updatedAt: 5_000, dirty: false };

  it('leaves the row alone when the position is unchanged', () => {
    expect(applyLocalChange(row, { positionSec: 100 }, 9_000)).toBe(row);
  });

  it('creates no row for position 0 of an unopened lesson', () => {
    expect(applyLocalChange(undefined, { positionSec: 0 }, 9_000)).toBeUndefined();
  });

  it('stamps a change after the last known time when the clock is slow', () => {
    expect(applyLocalChange(row, { positionSec: 105 }, 1_000).updatedAt).toBe(5_001);
  });

  it('keeps completedAt when the lesson is watched again', () => {
    const completed = applyLocalChange(row, { completed: true }, 6_000);

    expect(applyLocalChange(completed, { positionSec: 30 }, 9_000).completedAt).toBe(6_000);
  });
});

it("dates a completion from the website with that row's updatedAt", () => {
  const server = { positionSec: 0, completed: true, updatedAt: 7_000 };

  expect(applyServerRow(undefined, server).completedAt).toBe(7_000);
});
