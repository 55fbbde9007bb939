import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../hooks/useAccount';
import { usePlayback } from '../../hooks/usePlayback';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

interface VideoFailureProps {
  message: string;
  isFullscreen: boolean;
}

export const VideoFailure = ({ message, isFullscreen }: VideoFailureProps): ReactElement => {
  const { playback } = useAccount();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOffline = usePlayback(state => state.status === 'offline');
  const Icon = isOffline ? CloudOff : CircleAlert;

  return (
    <View style={styles.container}>
      <Icon size={26} color={colors.brand} />
      <Typography
        role="alert"
        aria-live="polite"
        variant="secondary"
        weight="medium"
        color="onVideo"
        align="center"
        maxFontSizeMultiplier={1.1}
      >
        {message}
      </Typography>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="small"
          icon={RotateCw}
          label="Try again"
          onPress={playback.play}
        />
        {isFullscreen && (
          <Button
            variant="secondary"
            size="small"
            label="Exit full screen"
            onPress={() => playback.setFullscreen(false)}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.onBrand,
  },
  actions: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
}));
