import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/showToast';
import { logWarning } from '../../utils/logWarning';

interface DeleteRecordButtonProps {
  recordName: 'entry' | 'review' | 'answer' | 'note';
  iconSize?: number;
  onDelete: () => Promise<void>;
}

export const DeleteRecordButton = ({
  recordName,
  iconSize = 20,
  onDelete,
}: DeleteRecordButtonProps): ReactElement => {
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteRecord = (): void => {
    setIsConfirming(false);
    onDelete().catch((error: unknown) => {
      logWarning(`Deleting a record of kind "${recordName}" failed`, error);
      showToast(`Couldn’t delete the ${recordName} from this phone.`, 'danger');
    });
  };

  return (
    <>
      <IconButton
        icon={Trash}
        iconSize={iconSize}
        color="textMuted"
        label={`Delete ${recordName}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isVisible
          icon={Trash}
          isDestructive
          title={`Delete this ${recordName}?`}
          message="It is stored only on this phone, so it can’t be brought back."
          confirmLabel="Delete"
          onConfirm={deleteRecord}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
