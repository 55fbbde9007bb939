import { z } from 'zod/v3';

export const MIN_FONT_SCALE = 0.85;
export const MAX_FONT_SCALE = 1.4;
export const FONT_SCALE_STEP = 0.05;

/** The native slider reports single-precision values, which can lie just outside the range. */
export const roundFontScale = (scale: number): number =>
  Math.min(MAX_FONT_SCALE, Math.max(MIN_FONT_SCALE, Number(scale.toFixed(2))));

const minuteOfDaySchema = z.number().int().min(0).max(1439);

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  fontScale: z.number().min(MIN_FONT_SCALE).max(MAX_FONT_SCALE),
  lockOn: z.boolean(),
  quietStartMin: minuteOfDaySchema,
  quietEndMin: minuteOfDaySchema,
  notifyTypes: z.object({
    eventReminder: z.boolean(),
    morningPrompt: z.boolean(),
    eveningPrompt: z.boolean(),
    afterClassPrompt: z.boolean(),
    weeklyReview: z.boolean(),
  }),
  wifiOnly: z.boolean(),
  autoplayNext: z.boolean(),
  playbackRate: z.number().min(0.75).max(2),
  selectedCourseId: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type NotificationType = keyof Settings['notifyTypes'];

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  fontScale: 1,
  lockOn: false,
  quietStartMin: 21 * 60,
  quietEndMin: 8 * 60,
  notifyTypes: {
    eventReminder: true,
    morningPrompt: true,
    eveningPrompt: true,
    afterClassPrompt: true,
    weeklyReview: true,
  },
  wifiOnly: true,
  autoplayNext: true,
  playbackRate: 1,
};
