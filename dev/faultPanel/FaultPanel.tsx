import type { ReactElement } from 'react';

export const FaultPanel = (_props: { device: object }): ReactElement | null => null;
