import { buildCoachingSession } from '../../test/sessionBuilders';
import {
  findPreviousAgreement,
  getAliasError,
  getClientKey,
  indexAliases,
  suggestAliases,
} from './clientAlias';

const indexNames = (...aliases) =>
  indexAliases(aliases.map(clientAlias => buildCoachingSession({ clientAlias })));

test.each([
  ['Anna K', '  anna k '],
  ['Anna K', 'Anna\u00a0 K'],
  ['ŁUCJA', 'łucja'],
  ['Zo\u00eb', 'Zoe\u0308'],
])('%j and %j are one client', (left, right) => {
  expect(getClientKey(left)).toBe(getClientKey(right));
});

test('aliases that differ in an accent are two clients', () => {
  expect(getClientKey('Zoë')).not.toBe(getClientKey('Zoe'));
});

test('suggests each client once, in the latest spelling', () => {
  expect(suggestAliases(indexNames('ANNA', undefined, 'Bo', 'anna'), '')).toEqual(['ANNA', 'Bo']);
});

test('matches punctuation in the input as plain text', () => {
  expect(suggestAliases(indexNames('Anna (work)', 'Bo'), '(')).toEqual(['Anna (work)']);
});

test('does not suggest the alias that is already entered', () => {
  expect(suggestAliases(indexNames('Anna', 'Annabel'), 'anna ')).toEqual(['Annabel']);
});

test('the alias limit counts an emoji as one character', () => {
  expect(getAliasError('🌿'.repeat(60))).toBeUndefined();
  expect(getAliasError('🌿'.repeat(61))).toBe('Keep the alias to 60 characters or fewer.');
});

test('the previous agreement is the client’s latest session that has one', () => {
  const sessions = [
    buildCoachingSession({ clientAlias: 'Bo', goal: 'Other client' }),
    buildCoachingSession({ clientAlias: 'Anna' }),
    buildCoachingSession({ clientAlias: 'Anna', nextStep: 'Call back' }),
    buildCoachingSession({ clientAlias: 'Anna', goal: 'Older' }),
  ];
  expect(findPreviousAgreement(sessions, ' ANNA')).toBe(sessions[2]);
});

test('sessions without an alias share no agreement', () => {
  expect(findPreviousAgreement([buildCoachingSession({ goal: 'Private' })], ' ')).toBeUndefined();
});
