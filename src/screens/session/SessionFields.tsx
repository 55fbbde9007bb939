import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AutosaveTextField } from '../../components/AutosaveTextField';
import { Card } from '../../components/Card';
import { getAliasError, normalizeAlias } from '../../domain/clientAlias';
import type { CoachingSession } from '../../domain/coachingSession';
import { useAccount } from '../../hooks/useAccount';
import { runDetached } from '../../utils/runDetached';
import { AliasField } from './AliasField';
import { SESSION_TEXT_FIELDS } from './sessionTextFields';

interface SessionFieldsProps {
  session: CoachingSession;
}

const TEXT_FIELDS = ['goal', 'nextStep', 'notes'] as const;

export const SessionFields = ({ session }: SessionFieldsProps): ReactElement => {
  const { coachingSessions } = useAccount().stores;
  const [alias, setAlias] = useState(session.clientAlias ?? '');

  const saveChanges = (changes: Partial<CoachingSession>): Promise<void> =>
    coachingSessions.update(session.id, previous => previous && { ...previous, ...changes });

  const handleAliasChange = (text: string): void => {
    setAlias(text);
    if (getAliasError(text)) return;
    runDetached('Saving the alias', saveChanges({ clientAlias: normalizeAlias(text) }));
  };

  return (
    <Card>
      {TEXT_FIELDS.map(field => (
        <AutosaveTextField
          key={field}
          {...SESSION_TEXT_FIELDS[field]}
          initialText={session[field] ?? ''}
          onSave={text => saveChanges({ [field]: text })}
          style={field === 'notes' ? styles.notes : styles.shortText}
        />
      ))}
      <AliasField value={alias} sessions={[]} onChange={handleAliasChange} />
    </Card>
  );
};

const styles = StyleSheet.create({
  shortText: { minHeight: 72 },
  notes: { minHeight: 144 },
});
