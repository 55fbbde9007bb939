import {
  clampPositionSec,
  getResumePositionSec,
  hasReachedCompletion,
  isPositionJump,
} from './playback';

const HOUR_MS = 60 * 60_000;

test.each([
  { positionSec: 754, ageHours: 1, durationSec: 900, expected: 754 },
  { positionSec: 754, ageHours: 24, durationSec: 900, expected: 754 },
  { positionSec: 754, ageHours: 25, durationSec: 900, expected: 749 },
  { positionSec: 3, ageHours: 25, durationSec: 900, expected: 0 },
  { positionSec: 894, ageHours: 1, durationSec: 900, expected: 894 },
  { positionSec: 895, ageHours: 1, durationSec: 900, expected: 0 },
  { positionSec: 5000, ageHours: 1, durationSec: 900, expected: 0 },
  { positionSec: 754, ageHours: 1, durationSec: 0, expected: 754 },
])(
  '$positionSec s of $durationSec s, saved $ageHours h ago, resumes at $expected s',
  ({ positionSec, ageHours, durationSec, expected }) => {
    const saved = { positionSec, updatedAt: 0 };
    expect(getResumePositionSec(saved, durationSec, ageHours * HOUR_MS)).toBe(expected);
  }
);

test.each([
  [810, 900, 5, true],
  [809.9, 900, 600, false],
  [899, 900, 4.9, false],
  [10, 0, 10, false],
])('completion at %d s of %d s, %d s after a seek, is %s', (position, duration, played, expected) =>
  expect(hasReachedCompletion(position, duration, played)).toBe(expected)
);

test.each([
  [-15, 900, 0],
  [915, 900, 899],
  [915, 0, 915],
])('a seek to %d s of %d s is clamped to %d s', (positionSec, durationSec, expected) =>
  expect(clampPositionSec(positionSec, durationSec)).toBe(expected)
);

test.each([
  [0.6, 0.5, false],
  [60, 60, false],
  [10, 0.5, true],
  [-10, 0.5, true],
])(
  'whether a change of %d s, with %d s expected, is a jump: %s',
  (change, expectedChange, isJump) => expect(isPositionJump(change, expectedChange)).toBe(isJump)
);
