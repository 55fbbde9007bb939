import type { CoachingSession } from './coachingSession';
import { hasText } from './textLimit';

const MAX_ALIAS_LENGTH = 60;
const MAX_SUGGESTION_COUNT = 4;

/** Returns undefined for a blank `alias`. */
export const normalizeAlias = (alias: string): string | undefined => alias.trim() || undefined;

/** Equal for aliases that differ only in case, spacing or Unicode form. Empty without an alias. */
export const getClientKey = (alias = ''): string =>
  alias.trim().replace(/\s+/g, ' ').normalize('NFC').toLowerCase();

export const getAliasError = (alias: string): string | undefined =>
  [...alias.trim()].length > MAX_ALIAS_LENGTH
    ? `Keep the alias to ${MAX_ALIAS_LENGTH} characters or fewer.`
    : undefined;

/** The latest spelling of each alias, by client key. `sessions` is sorted newest first. */
export const indexAliases = (sessions: CoachingSession[]): Map<string, string> => {
  const aliasesByKey = new Map<string, string>();
  for (const alias of new Set(sessions.map(session => session.clientAlias))) {
    const key = getClientKey(alias);
    if (hasText(alias) && !aliasesByKey.has(key)) aliasesByKey.set(key, alias.trim());
  }
  return aliasesByKey;
};

/** The most recent aliases that contain `input`, other than `input` itself. */
export const suggestAliases = (aliasesByKey: Map<string, string>, input: string): string[] => {
  const inputKey = getClientKey(input);
  return [...aliasesByKey]
    .filter(([key]) => key !== inputKey && key.includes(inputKey))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, alias]) => alias);
};

/** The client's latest session with a goal or a next step. `sessions` is sorted newest first. */
export const findPreviousAgreement = (
  sessions: CoachingSession[],
  alias: string | undefined
): CoachingSession | undefined => {
  const key = getClientKey(alias);
  if (key === '') return undefined;
  return sessions.find(
    ({ clientAlias, goal, nextStep }) =>
      (hasText(goal) || hasText(nextStep)) && getClientKey(clientAlias) === key
  );
};
