import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import type { Prompt } from '../../domain/contentDocuments';
import type { AnswerChange } from '../../domain/promptAnswer';
import { getTextLimitError } from '../../domain/textLimit';
import { useAccount } from '../../hooks/useAccount';
import { useRecordStore } from '../../hooks/useRecordStore';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/spacing';
import { runDetached } from '../../utils/runDetached';

interface AnswerFormProps {
  prompt: Prompt;
  /** Starts the text field at one line. */
  isCompact?: boolean;
  /** Called when the field gets the focus, and before each change. */
  onInteraction?: () => void;
}

/** The text comes from the store, because Home and the Prompt screen can show the same answer. */
export const AnswerForm = ({
  prompt,
  isCompact = false,
  onInteraction,
}: AnswerFormProps): ReactElement => {
  const styles = useStyles();
  const { schedule, stores, services } = useAccount();
  const answer = useRecordStore(stores.promptAnswers, state => state.records.get(prompt.id));
  const [textError, setTextError] = useState<string>();
  // A stored choice stays visible after the school rewords the choices.
  const choices = [...new Set([...prompt.choices, ...(answer?.choice ? [answer.choice] : [])])];

  const changeAnswer = (change: AnswerChange): void => {
    onInteraction?.();
    runDetached('Saving an answer', schedule.changeAnswer(prompt, change));
  };

  const toggleChoice = (choice: string): void => {
    services.haptics.playLightImpact();
    changeAnswer({ choice: choice === answer?.choice ? undefined : choice });
  };

  const changeText = (text: string): void => {
    const limitError = getTextLimitError(text);
    setTextError(limitError);
    if (!limitError) changeAnswer({ text });
  };

  return (
    <>
      {choices.length > 0 && (
        <View role="radiogroup" aria-label="Quick answers" style={styles.choices}>
          {choices.map(choice => (
            <Chip
              key={choice}
              role="radio"
              label={choice}
              icon={choice === answer?.choice ? Check : undefined}
              isSelected={choice === answer?.choice}
              onPress={() => toggleChoice(choice)}
              style={[styles.choice, choices.length % 2 === 0 && styles.pairedChoice]}
            />
          ))}
        </View>
      )}
      <TextField
        multiline
        label="In your own words"
        isLabelHidden
        placeholder="In your own words…"
        value={answer?.text ?? ''}
        error={textError}
        onChangeText={changeText}
        onFocus={onInteraction}
        style={isCompact ? styles.compactField : styles.field}
      />
    </>
  );
};

const useStyles = createStyles(({ isNarrow }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
  choice: isNarrow ? { width: '100%' } : { flexGrow: 1 },
  // At most two fit in a row, so an even number of choices forms a grid.
  pairedChoice: isNarrow ? {} : { flexBasis: '45%' },
  compactField: { minHeight: 50 },
  field: { minHeight: 140 },
}));
