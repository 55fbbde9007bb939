import { ACTIVE_DAY_MIN } from '../../domain/rhythm';
import type { ColorToken } from '../../theme/colors';

interface RhythmLevel {
  minMinutes: number;
  /** Of the primary color behind the day's number. */
  opacity: number;
  textColor: ColorToken;
}

export const RHYTHM_LEVELS: RhythmLevel[] = [
  { minMinutes: ACTIVE_DAY_MIN, opacity: 0.2, textColor: 'text' },
  { minMinutes: 20, opacity: 0.45, textColor: 'text' },
  { minMinutes: 45, opacity: 1, textColor: 'onFill' },
];

/** Undefined for a day that is not active. */
export const findRhythmLevel = (studiedMin: number): RhythmLevel | undefined =>
  RHYTHM_LEVELS.filter(level => studiedMin >= level.minMinutes).pop();
