import { type ReactElement, type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { PressableArea } from '../../components/PressableArea';
import type { DownloadSummary } from '../../domain/download';
import { describeDownload } from './describeDownload';
import { DownloadSheet } from './DownloadSheet';

interface DownloadControlProps {
  unit: 'Lesson' | 'Module';
  /** The title of the lesson or module. */
  title: string;
  lessonIds: string[];
  summary: DownloadSummary;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A tappable area that names the download's state and opens its sheet. */
export const DownloadControl = ({
  summary,
  style,
  children,
  ...subject
}: DownloadControlProps): ReactElement => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = subject.unit === 'Module' ? `module ${subject.title}` : subject.title;

  return (
    <>
      <PressableArea
        aria-label={`${describeDownload(summary).label}: ${name}`}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      >
        {children}
      </PressableArea>
      {isSheetOpen && <DownloadSheet {...subject} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};
