import type { ReactElement } from 'react';
import { AutosaveTextField } from '../../components/AutosaveTextField';
import type { CoachingSession, Debrief } from '../../domain/coachingSession';
import { applyDebrief } from '../../domain/coachingSession';
import { useAccount } from '../../hooks/useAccount';

interface DebriefFieldsProps {
  session: CoachingSession;
  toTryHint?: string;
}

export const DebriefFields = ({
  session: { id, debrief },
  toTryHint,
}: DebriefFieldsProps): ReactElement => {
  const { coachingSessions } = useAccount().stores;

  const saveDebrief = (changes: Partial<Debrief>): Promise<void> =>
    coachingSessions.update(id, session => session && applyDebrief(session, changes));

  return (
    <>
      <AutosaveTextField
        label="What worked?"
        placeholder="A question, a silence, a moment"
        initialText={debrief?.whatWorked ?? ''}
        onSave={whatWorked => saveDebrief({ whatWorked })}
      />
      <AutosaveTextField
        label="One thing to try next time"
        placeholder="Small enough to remember"
        hint={toTryHint}
        initialText={debrief?.toTry ?? ''}
        onSave={toTry => saveDebrief({ toTry })}
      />
    </>
  );
};
