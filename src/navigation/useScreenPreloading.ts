import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { loadAsync as loadFonts } from 'expo-font';
import { startTransition, useEffect, useEffectEvent } from 'react';
import { getLessonParser } from '../domain/lessonMarkdown';
import { useAccount } from '../hooks/useAccount';
import { loadDiaryStores } from '../services/diary/preloadDiaryStores';
import { preloadStyles } from '../theme/createStyles';
import { ITALIC_FONT_ASSETS } from '../theme/italicFonts';
import { useTheme } from '../theme/useTheme';
import type { TabParams } from '../types/navigation';
import { runDetached } from '../utils/runDetached';
import { STACK_SCREEN_LOADERS } from './screenLoaders';

/** Leaves the thread free for a tap between two steps. */
const STEP_DELAY_MS = 100;
const FIRST_STEP_DELAY_MS = 500;

/** Prepares the other screens step by step while the user reads Home, so a first visit is quick. */
export const useScreenPreloading = (navigation: BottomTabBarProps['navigation']): void => {
  const { stores } = useAccount();
  const theme = useTheme();
  const preloadThemeStyles = useEffectEvent(() => preloadStyles(theme));

  useEffect(() => {
    const preloadTab = (name: keyof TabParams): void =>
      startTransition(() => navigation.preload(name));
    const steps: (() => unknown)[] = [
      () => preloadTab('Course'),
      STACK_SCREEN_LOADERS.Lesson,
      getLessonParser,
      () => preloadTab('Calendar'),
      () => loadDiaryStores(stores),
      () => preloadTab('Session'),
      () => preloadTab('Diary'),
      STACK_SCREEN_LOADERS.DiaryEntry,
      STACK_SCREEN_LOADERS.Event,
      STACK_SCREEN_LOADERS.LiveSession,
      () => preloadThemeStyles(),
      () => loadFonts(ITALIC_FONT_ASSETS),
    ];

    const runNextStep = async (): Promise<void> => {
      await steps.shift()?.();
      if (steps.length > 0) scheduleNextStep(STEP_DELAY_MS);
    };
    let timer: ReturnType<typeof setTimeout>;
    const scheduleNextStep = (delayMs: number): void => {
      timer = setTimeout(() => runDetached('Preloading a screen', runNextStep()), delayMs);
    };

    scheduleNextStep(FIRST_STEP_DELAY_MS);
    return () => {
      steps.length = 0;
      clearTimeout(timer);
    };
  }, [navigation, stores]);
};
