import fc from 'fast-check';
import { buildMethod } from '../../test/sessionBuilders';
import { sumValues } from '../utils/sumValues';
import { planPhases } from './sessionPlan';

const getLengths = (method, plannedMin) =>
  planPhases(method, plannedMin).map(phase => phase.plannedSec);

test.each([
  [30, [300, 900, 600]],
  [120, [1200, 3600, 2400]],
])('scales the suggested minutes to a plan of %i min', (plannedMin, expected) => {
  expect(getLengths(buildMethod(), plannedMin)).toEqual(expected);
});

test('the phases add up to the planned length for any method', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(weights, fc.integer({ min: 30, max: 120 }), (suggestions, plannedMin) => {
      const method = suggestions.map(suggestedMin => ({ suggestedMin }));
      expect(sumValues(getLengths(method, plannedMin))).toBe(plannedMin * 60);
    }),
    { seed: 1 }
  );
});

test('an empty method gives one phase of the planned length', () => {
  expect(getLengths([], 45)).toEqual([2700]);
});
