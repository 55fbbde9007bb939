import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { runAfterPaint } from '../utils/runAfterPaint';

interface AfterFirstFocusProps {
  children: ReactNode;
}

/** Mounts `children` after the first focused frame. For the end of a tab that is preloaded. */
export const AfterFirstFocus = ({ children }: AfterFirstFocusProps): ReactNode => {
  const [isMounted, setIsMounted] = useState(false);
  useFocusEffect(useCallback(() => runAfterPaint(() => setIsMounted(true)), []));
  return isMounted ? children : null;
};
