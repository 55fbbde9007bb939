import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { NoticeStrip } from '../../../components/NoticeStrip';
import { PressableArea } from '../../../components/PressableArea';
import { Skeleton } from '../../../components/Skeleton';
import { isRemoteImageUrl } from '../../../domain/lessonMarkdown';
import { useAccount } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createStyles } from '../../../theme/createStyles';
import { RADII } from '../../../theme/radii';

interface MarkdownImageProps {
  lessonId: string;
  url: string;
  description: string;
  /** Set when the image is a link. */
  onPress: (() => void) | undefined;
}

interface MeasuredImage {
  uri: string;
  width: number;
  height: number;
}

const measureImage = (uri: string): Promise<MeasuredImage> =>
  new Promise((resolve, reject) =>
    Image.getSize(
      uri,
      (width, height) => resolve({ uri, width, height }),
      () => reject(new Error(`Image "${uri}" did not load`))
    )
  );

export const MarkdownImage = ({
  lessonId,
  url,
  description,
  onPress,
}: MarkdownImageProps): ReactElement => {
  const { downloads } = useAccount();
  const isOnline = useIsOnline();
  const styles = useStyles();
  const isSupported = isRemoteImageUrl(url) || url.startsWith('data:image/');

  const loadImage = async (): Promise<MeasuredImage> => {
    const localUrl = await downloads.resolveImageUrl(lessonId, url);
    return localUrl ? measureImage(localUrl).catch(() => measureImage(url)) : measureImage(url);
  };

  // Going online enables the query again, which retries a failed image and keeps a loaded one.
  const query = useQuery({
    queryKey: ['lessonImage', lessonId, url],
    queryFn: loadImage,
    enabled: ({ state }) => isSupported && (isOnline || state.status !== 'error'),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  if (!isSupported || query.isError) {
    const reason = isOnline || !isSupported ? 'Image unavailable' : 'Image unavailable offline';
    return (
      <NoticeStrip
        icon={ImageOff}
        message={description ? `${reason}: ${description}` : reason}
        actionLabel={isOnline && isSupported ? 'Reload' : undefined}
        onAction={() => query.refetch()}
      />
    );
  }
  if (!query.data) return <Skeleton height={160} radius={RADII.card} />;

  const { uri, width, height } = query.data;
  const image = (
    <Image
      accessible
      aria-label={description || 'Image'}
      source={{ uri }}
      resizeMode="contain"
      style={[styles.image, { maxWidth: width, aspectRatio: width / height }]}
    />
  );

  return onPress ? (
    <PressableArea role="link" aria-label={description || 'Image link'} onPress={onPress}>
      {image}
    </PressableArea>
  ) : (
    image
  );
};

const useStyles = createStyles(({ colors }) => ({
  // A transparent diagram is drawn for a white page, so it gets one in dark mode too.
  image: { width: '100%', borderRadius: RADII.card, backgroundColor: colors.logoMark },
}));
