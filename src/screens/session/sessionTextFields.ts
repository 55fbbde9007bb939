import type { LiveTextField } from '../../domain/liveSession';

/** The wording of a session's text fields, during the session and afterwards. */
export const SESSION_TEXT_FIELDS: Record<LiveTextField, { label: string; placeholder: string }> = {
  goal: { label: 'Client’s goal', placeholder: 'What they want from this session' },
  nextStep: { label: 'Agreed next step', placeholder: 'What they will do, and by when' },
  notes: { label: 'Notes', placeholder: 'Their words, and what you notice' },
};
