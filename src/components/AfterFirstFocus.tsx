import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { runAfterPaint } from '../utils/runAfterPaint';

interface AfterFirstFocusProps {
  children: ReactNode;
}

/** Mounts `children` after the first focused frame. For off-screen content in a preloaded tab. */
export const AfterFirstFocus = ({ children }: AfterFirstFocusProps): ReactNode => {
  const [isMounted, setIsMounted] = useState(false);
  useFocusEffect(useCallback(() => runAfterPaint(() => setIsMounted(true)), []));
  return isMounted ? children : null;
};
