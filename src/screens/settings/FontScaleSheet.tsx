import Slider from '@react-native-community/slider';
import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { Typography } from '../../components/Typography';
import {
  FONT_SCALE_STEP,
  MAX_FONT_SCALE,
  MIN_FONT_SCALE,
  roundFontScale,
} from '../../domain/settings';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { useTheme } from '../../theme/useTheme';
import { formatPercent } from '../../utils/formatText';

interface FontScaleSheetProps {
  onClose: () => void;
}

export const FontScaleSheet = ({ onClose }: FontScaleSheetProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();
  const theme = useSettings(settings => settings.theme);
  const savedScale = useSettings(settings => settings.fontScale);
  const changeSettings = useChangeSettings();
  // During a drag only the sample follows, so that the whole app is not laid out at each step.
  const [draggedScale, setDraggedScale] = useState<number>();
  const sampleScale = draggedScale ?? savedScale;

  const saveScale = (scale: number): void => {
    changeSettings({ fontScale: roundFontScale(scale) });
    setDraggedScale(undefined);
  };

  return (
    <BottomSheet isVisible title="Text size" onClose={onClose}>
      <ThemeProvider preference={theme} fontScale={sampleScale}>
        <View style={styles.sample}>
          <Typography variant="cardTitle">A good question</Typography>
          <Typography>What would make this hour worth your time?</Typography>
        </View>
      </ThemeProvider>
      <Typography variant="secondary" align="center">
        {formatPercent(sampleScale)} of your phone’s text size
      </Typography>
      <View style={styles.controls}>
        <IconButton
          icon={AArrowDown}
          variant="muted"
          label="Smaller text"
          isDisabled={savedScale <= MIN_FONT_SCALE}
          onPress={() => saveScale(savedScale - FONT_SCALE_STEP)}
        />
        <Slider
          aria-label="Text size"
          aria-valuenow={Math.round(sampleScale * 100)}
          aria-valuemin={Math.round(MIN_FONT_SCALE * 100)}
          aria-valuemax={Math.round(MAX_FONT_SCALE * 100)}
          value={savedScale}
          minimumValue={MIN_FONT_SCALE}
          maximumValue={MAX_FONT_SCALE}
          step={FONT_SCALE_STEP}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={colors.primary}
          onValueChange={scale => setDraggedScale(roundFontScale(scale))}
          onSlidingComplete={saveScale}
          style={styles.slider}
        />
        <IconButton
          icon={AArrowUp}
          variant="muted"
          label="Larger text"
          isDisabled={savedScale >= MAX_FONT_SCALE}
          onPress={() => saveScale(savedScale + FONT_SCALE_STEP)}
        />
      </View>
    </BottomSheet>
  );
};

const useStyles = createStyles(({ colors }) => ({
  sample: {
    minHeight: 132,
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
}));
