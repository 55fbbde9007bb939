import type { ReactNode } from 'react';

export const AppLockGate = ({ children }: { children: ReactNode }): ReactNode => children;
