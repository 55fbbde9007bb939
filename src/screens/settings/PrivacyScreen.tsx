import type { ReactElement } from 'react';

export const PrivacyScreen = (): ReactElement | null => null;
