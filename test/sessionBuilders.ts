import { createLiveSession } from '../src/domain/liveSession';

export const MINUTE_MS = 60_000;

/** 10, 30 and 20 suggested minutes. */
export const buildMethod = () => [
  { id: 'open', order: 1, name: 'Open', suggestedMin: 10, questions: ['What brings you here?'] },
  { id: 'explore', order: 2, name: 'Explore', suggestedMin: 30, questions: ['What else?'] },
  { id: 'close', order: 3, name: 'Close', suggestedMin: 20, questions: ['What will you do?'] },
];

/** A 60-minute session that starts now. */
export const buildLiveSession = (overrides = {}) => ({
  ...createLiveSession(
    { id: 'live-1', clientAlias: '', plannedMin: 60 },
    buildMethod(),
    Date.now()
  ),
  ...overrides,
});

/** A guided session of 60 minutes that kept to its plan. */
export const buildCoachingSession = ({
  startedAt = Date.parse('2027-01-12T09:00:00+01:00'),
  ...overrides
} = {}) => ({
  id: 'session-1',
  startedAt,
  endedAt: startedAt + 60 * MINUTE_MS,
  plannedMin: 60,
  phaseTimes: [600, 1800, 1200],
  phases: buildMethod().map(({ name, suggestedMin }) => ({ name, plannedSec: suggestedMin * 60 })),
  notes: '',
  ...overrides,
});
