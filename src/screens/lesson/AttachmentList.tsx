import File from 'lucide-react-native/icons/file';
import FileHeadphone from 'lucide-react-native/icons/file-headphone';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useEffect, useState } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/showToast';
import type { Attachment } from '../../domain/contentDocuments';
import { getFileExtension } from '../../domain/fileNames';
import { useAccount } from '../../hooks/useAccount';
import { useLessonLocation } from '../../hooks/useCourses';
import type { DownloadErrorReason } from '../../services/downloads/downloadError';
import { getErrorReason } from '../../services/downloads/downloadError';
import { formatBytes } from '../../utils/formatBytes';
import { logWarning } from '../../utils/logWarning';

interface AttachmentListProps {
  lessonId: string;
}

const ERROR_MESSAGES: Partial<Record<DownloadErrorReason, string>> = {
  interrupted: 'Download this lesson or connect to the internet.',
  noSpace: 'Not enough space to open this file.',
};

const selectIcon = ({ mime }: Attachment) => {
  if (mime.startsWith('audio/')) return FileHeadphone;
  if (mime.startsWith('image/')) return FileImage;
  return /pdf|text|word/.test(mime) ? FileText : File;
};

const describeAttachment = (attachment: Attachment): string => {
  const type = getFileExtension(attachment)?.toUpperCase() ?? 'File';
  return attachment.sizeBytes > 0 ? `${type} · ${formatBytes(attachment.sizeBytes)}` : type;
};

export const AttachmentList = ({ lessonId }: AttachmentListProps): ReactElement | null => {
  const { downloads } = useAccount();
  const attachments = useLessonLocation(lessonId)?.lesson.attachments ?? [];
  const [openingAttachment, setOpeningAttachment] = useState<Attachment>();

  // A slow file must not open after the user has left the lesson.
  useEffect(() => downloads.cancelAttachment, [downloads, lessonId]);

  const openAttachment = async (attachment: Attachment): Promise<void> => {
    setOpeningAttachment(attachment);
    try {
      await downloads.openAttachment(lessonId, attachment);
    } catch (error) {
      const reason = getErrorReason(error);
      if (reason === 'cancelled') return;
      logWarning('Opening an attachment failed', error);
      showToast(ERROR_MESSAGES[reason] ?? 'Couldn’t open this file. Please try again.', 'danger');
    } finally {
      setOpeningAttachment(current => (current === attachment ? undefined : current));
    }
  };

  if (attachments.length === 0) return null;

  return (
    <ListGroup title="Attachments">
      {attachments.map(attachment => (
        <ListRow
          key={attachment.id}
          title={attachment.name}
          description={
            attachment === openingAttachment ? 'Opening…' : describeAttachment(attachment)
          }
          icon={selectIcon(attachment)}
          tone="accent"
          isDisabled={attachment === openingAttachment}
          onPress={() => void openAttachment(attachment)}
        />
      ))}
    </ListGroup>
  );
};
