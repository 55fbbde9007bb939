import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { EpisodeRow } from '../podcast/EpisodeRow';
import { PodcastArtwork } from '../podcast/PodcastArtwork';

export const PodcastCard = (): ReactElement | null => {
  const { podcast } = useAccount();
  const navigation = useNavigation();
  const now = useNow();
  const newestEpisode = useResource(podcast.episodes).items?.[0];
  if (!newestEpisode) return null;

  return (
    <>
      <SectionHeader
        title="Podcast"
        actionLabel="All episodes"
        onAction={() => navigation.navigate('Podcast')}
      />
      <Card>
        <EpisodeRow episode={newestEpisode} now={now} artwork={<PodcastArtwork size={56} />} />
      </Card>
    </>
  );
};
