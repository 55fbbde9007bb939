import { useQuery } from '@tanstack/react-query';
import { useAccount } from './useAccount';

/** Asks the media server how much the lessons would download. */
export const useDownloadSize = (
  lessonIds: string[]
): { sizeBytes: number | undefined; isLoading: boolean } => {
  const { downloads } = useAccount();
  const { data, isLoading } = useQuery({
    queryKey: ['downloadSize', ...lessonIds],
    queryFn: () => downloads.fetchSize(lessonIds),
    gcTime: 0,
    retry: false,
  });
  return { sizeBytes: data, isLoading };
};
