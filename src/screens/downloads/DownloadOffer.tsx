import DownloadIcon from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NoticeStrip } from '../../components/NoticeStrip';
import type { Lesson } from '../../domain/course';
import { getWaitReason } from '../../domain/download';
import { joinDetails } from '../../domain/lessonLabels';
import { hasSpaceFor } from '../../domain/mediaFile';
import { useAccount } from '../../hooks/useAccount';
import { useDownloadSize } from '../../hooks/useDownloadSize';
import { useSettings } from '../../hooks/useSettings';
import { formatBytes } from '../../utils/formatBytes';
import { formatCount } from '../../utils/formatText';
import { sumBy } from '../../utils/sumBy';
import { describeDownload, OVERRIDE_ACTIONS } from './describeDownload';
import { DownloadSubject } from './DownloadSubject';
import { runDownloadAction } from './runDownloadAction';

interface DownloadOfferProps {
  title: string;
  lessonIds: string[];
  onClose: () => void;
}

const describeContents = (lessons: Lesson[]): string => {
  const videoCount = lessons.filter(lesson => lesson.videoUrl).length;
  const attachmentCount = sumBy(lessons, lesson => lesson.attachments.length);
  const contents = joinDetails([
    videoCount > 0 && formatCount(videoCount, 'video'),
    attachmentCount > 0 && formatCount(attachmentCount, 'attachment'),
  ]);
  return contents || 'Text and images';
};

/** Shows the size of the lessons that have no download yet, and queues them. */
export const DownloadOffer = ({ title, lessonIds, onClose }: DownloadOfferProps): ReactElement => {
  const { downloads, catalog, lifecycle, services } = useAccount();
  const [missingIds] = useState(() => lessonIds.filter(id => !downloads.records.get(id)));
  const [availableBytes] = useState(services.mediaFiles.getAvailableBytes);
  const { sizeBytes, isLoading } = useDownloadSize(missingIds);
  const wifiOnly = useSettings(settings => settings.wifiOnly);
  const waitReason = useStore(lifecycle.connectivity, ({ connectionType }) =>
    getWaitReason(connectionType, wifiOnly)
  );
  const override = waitReason && OVERRIDE_ACTIONS[waitReason];
  const waitDescription = waitReason && describeDownload({ state: 'waitingNetwork', waitReason });
  const lessons = missingIds.flatMap(id => catalog.findLesson(id)?.lesson ?? []);
  const unknownSizeText = isLoading ? 'Checking…' : 'Not known yet';
  const waitingLabel = waitReason === 'offline' ? 'Download when online' : 'Download on Wi-Fi';

  const startDownloads = async (): Promise<void> => {
    onClose();
    await downloads.enqueue(missingIds);
  };
  const startOnCurrentConnection = async (): Promise<void> => {
    await startDownloads();
    await downloads.allowCurrentConnection(missingIds);
  };

  return (
    <>
      <DownloadSubject
        title={title}
        detail={describeContents(lessons)}
        icon={DownloadIcon}
        tone="primary"
      />
      <ListGroup hasIcons={false}>
        <ListRow
          title="Download size"
          value={sizeBytes === undefined ? unknownSizeText : formatBytes(sizeBytes)}
        />
        {availableBytes !== undefined && (
          <ListRow title="Free space" value={formatBytes(availableBytes)} />
        )}
      </ListGroup>
      {!hasSpaceFor(sizeBytes ?? 0, availableBytes) && (
        <NoticeStrip tone="warning" message="Not enough space. Free some up on your phone first." />
      )}
      {waitDescription && (
        <NoticeStrip icon={waitDescription.icon} message={waitDescription.explanation} />
      )}
      <Button
        label={waitReason ? waitingLabel : 'Download now'}
        onPress={() => runDownloadAction(startDownloads())}
      />
      {override && (
        <Button
          {...override}
          variant="secondary"
          onPress={() => runDownloadAction(startOnCurrentConnection())}
        />
      )}
    </>
  );
};
