export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const GUTTER = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 48;
