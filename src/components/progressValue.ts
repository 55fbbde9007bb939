import type { ViewProps } from 'react-native';

/** Limits `progress` to 0..1. NaN, the result of 0 / 0, becomes 0. */
export function clampProgress(progress: number): number {
  return Number.isNaN(progress) ? 0 : Math.min(Math.max(progress, 0), 1);
}

export function getProgressAccessibilityProps(label: string, progress: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  };
}
