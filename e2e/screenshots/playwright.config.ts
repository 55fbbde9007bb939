import { defineConfig } from '@playwright/test';
import { BASE_CONFIG } from '../support/baseConfig';

export default defineConfig(BASE_CONFIG, {
  testMatch: '*.screens.ts',
  timeout: 300_000,
  use: { reducedMotion: 'reduce' },
  projects: [
    { name: 'wide', use: { viewport: { width: 430, height: 932 }, fontScale: 1 } },
    { name: 'narrow', use: { viewport: { width: 320, height: 640 }, fontScale: 1.4 } },
  ],
});
