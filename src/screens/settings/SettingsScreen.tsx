import type { ReactElement } from 'react';

export const SettingsScreen = (): ReactElement | null => null;
