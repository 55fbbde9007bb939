import { ACTIVE_DAY_MIN } from '../../domain/rhythm';
import type { ColorToken } from '../../theme/colors';

interface RhythmLevel {
  minMinutes: number;
  fillColor: ColorToken;
  opacity: number;
  textColor: ColorToken;
}

export const RHYTHM_LEVELS: RhythmLevel[] = [
  { minMinutes: ACTIVE_DAY_MIN, fillColor: 'brand', opacity: 0.2, textColor: 'text' },
  { minMinutes: 20, fillColor: 'brand', opacity: 0.48, textColor: 'text' },
  { minMinutes: 45, fillColor: 'primary', opacity: 1, textColor: 'onFill' },
];

/** Undefined for a day that is not active. */
export const findRhythmLevel = (studiedMin: number): RhythmLevel | undefined =>
  RHYTHM_LEVELS.filter(level => studiedMin >= level.minMinutes).pop();
