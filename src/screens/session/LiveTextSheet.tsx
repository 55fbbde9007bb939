import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import { TextField } from '../../components/TextField';
import type { LiveTextField } from '../../domain/liveSession';
import { hasText } from '../../domain/textLimit';
import { useAccount } from '../../hooks/useAccount';
import { useAutosaveText } from '../../hooks/useAutosaveText';
import { useHasFailedWrites } from '../../hooks/useHasFailedWrites';
import { SESSION_TEXT_FIELDS } from './sessionTextFields';

interface LiveTextSheetProps {
  field: LiveTextField;
  initialText: string;
  previousGoal: string | undefined;
  onClose: () => void;
}

export const LiveTextSheet = ({
  field,
  initialText,
  previousGoal,
  onClose,
}: LiveTextSheetProps): ReactElement => {
  const { sessionGuide } = useAccount();
  const hasFailedWrites = useHasFailedWrites();
  const input = useAutosaveText(initialText, text => sessionGuide.saveText(field, text));
  const { label, placeholder } = SESSION_TEXT_FIELDS[field];

  return (
    <BottomSheet isVisible title={label} onClose={onClose}>
      <StorageFailureStrip />
      <TextField
        {...input}
        label={label}
        isLabelHidden
        placeholder={placeholder}
        hint={hasFailedWrites ? undefined : 'Saved on this phone as you type.'}
        multiline
        autoFocus
        style={[styles.input, field === 'notes' && styles.notes]}
      />
      {field === 'goal' && input.value === '' && hasText(previousGoal) && (
        <Button
          label="Use last time’s goal"
          icon={History}
          variant="secondary"
          onPress={() => input.onChangeText(previousGoal)}
        />
      )}
      <Button label="Done" onPress={onClose} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  input: { maxHeight: 220 },
  notes: { minHeight: 160 },
});
