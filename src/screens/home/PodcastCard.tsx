import { useNavigation } from '@react-navigation/native';
import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { EpisodeRow } from '../podcast/EpisodeRow';
import { PodcastArtwork } from '../podcast/PodcastArtwork';

export const PodcastCard = (): ReactElement | null => {
  const { podcast } = useAccount();
  const { isNarrow } = useTheme();
  const navigation = useNavigation();
  const now = useNow();
  const { items: episodes, hasFailed } = useResource(podcast.episodes);
  if (!episodes && !hasFailed) return null;
  const newestEpisode = episodes?.[0];

  return (
    <Card>
      <CardLabel
        icon={Headphones}
        label="Podcast"
        trailing={
          <Button
            variant="ghost"
            size="small"
            label="See all"
            aria-label="See all episodes"
            onPress={() => navigation.navigate('Podcast')}
            style={styles.action}
          />
        }
      />
      {newestEpisode ? (
        <EpisodeRow
          episode={newestEpisode}
          now={now}
          artwork={!isNarrow && <PodcastArtwork size={56} />}
        />
      ) : (
        <Typography variant="secondary">
          {episodes ? 'New episodes will appear here.' : 'The episodes didn’t load.'}
        </Typography>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  action: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
