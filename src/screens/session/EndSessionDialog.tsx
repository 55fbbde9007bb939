import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AutosaveTextField } from '../../components/AutosaveTextField';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { LiveSession } from '../../domain/liveSession';
import { useAccount } from '../../hooks/useAccount';
import { SESSION_TEXT_FIELDS } from './sessionTextFields';
import { useEndSession } from './useEndSession';

interface EndSessionDialogProps {
  session: LiveSession;
  initialStep?: 'end' | 'discard';
  onClose: () => void;
}

// Both steps render one ConfirmDialog, because iOS cannot present a modal while another closes.
export const EndSessionDialog = ({
  session,
  initialStep = 'end',
  onClose,
}: EndSessionDialogProps): ReactElement => {
  const { sessionGuide } = useAccount();
  const endSession = useEndSession();
  const [step, setStep] = useState(initialStep);

  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return step === 'discard' ? (
    <ConfirmDialog
      isVisible
      isDestructive
      icon={Trash}
      title="Discard this session?"
      message="Its time and notes are deleted, and it won’t count in your practice log."
      confirmLabel="Discard"
      cancelLabel="Keep it"
      onConfirm={closeAndRun(sessionGuide.discardSession)}
      onCancel={onClose}
    />
  ) : (
    <ConfirmDialog
      isVisible
      icon={Flag}
      title="End the session?"
      message="It goes into your practice log, with its notes."
      confirmLabel="End and save"
      cancelLabel="Keep going"
      onConfirm={closeAndRun(endSession)}
      onCancel={onClose}
    >
      <AutosaveTextField
        {...SESSION_TEXT_FIELDS.nextStep}
        initialText={session.nextStep}
        onSave={text => sessionGuide.saveText('nextStep', text)}
        style={styles.input}
      />
      <Button
        label="False start? Discard it"
        variant="ghost"
        size="small"
        onPress={() => setStep('discard')}
      />
    </ConfirmDialog>
  );
};

const styles = StyleSheet.create({ input: { minHeight: 72, maxHeight: 140 } });
