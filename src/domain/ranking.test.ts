import { buildRankingRow, buildTopRows } from '../../test/progressBuilders';
import { assignRanks, getInitials } from './ranking';

const listRanks = scores =>
  assignRanks(scores.map(score => buildRankingRow('Name', score))).map(row => row.rank);

describe('assignRanks', () => {
  it('gives equal scores the same rank', () => {
    expect(listRanks([90, 50, 50, 20])).toEqual([1, 2, 2, 4]);
  });

  it('gives no rank to a row without points', () => {
    expect(listRanks([20, 0])).toEqual([1, undefined]);
  });

  it('gives no rank to the own row outside the top 10', () => {
    const rows = [...buildTopRows(), buildRankingRow('Me', 110, true)];
    expect(assignRanks(rows)[10].rank).toBeUndefined();
  });
});

it.each([
  ['Maya Lindqvist', 'ML'],
  ['Participant', 'P'],
  [' łucja  maria żak ', 'ŁŻ'],
  ['E\u0301mile 🌱', 'É🌱'],
])('getInitials(%j) is %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
