import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTheme } from '../theme/useTheme';

export const ThemedStatusBar = (): ReactElement => (
  <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />
);
