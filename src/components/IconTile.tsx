import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, TONES } from '../theme/tones';
import { useTheme } from '../theme/useTheme';

export const ICON_TILE_SIZE = 36;

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export const IconTile = ({
  icon: Icon,
  tone = 'primary',
  size = ICON_TILE_SIZE,
}: IconTileProps): ReactElement => {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon size={Math.round(size * 0.52)} color={colors[foreground]} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
