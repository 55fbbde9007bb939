import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BRAND_GRADIENT } from '../theme/colors';
import { SHADOWS } from '../theme/shadows';
import { LogoMark } from './LogoMark';

interface LogoProps {
  size?: number;
}

/** The mark on its glowing gradient tile. */
export const Logo = ({ size = 68 }: LogoProps): ReactElement => {
  const borderRadius = size * 0.29;

  return (
    <View aria-hidden style={[styles.glow, { width: size, height: size, borderRadius }]}>
      <LinearGradient
        colors={BRAND_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.tile, { borderRadius }]}
      >
        <LogoMark size={size * 0.64} color="logoMark" />
      </LinearGradient>
    </View>
  );
};

const styles = StyleSheet.create({
  glow: { boxShadow: SHADOWS.glow },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
