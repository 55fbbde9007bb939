/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: '0 1px 2px rgba(0, 0, 0, 0.05)',
  raised: '0 2px 4px rgba(0, 0, 0, 0.1)',
  dialog: '0 8px 20px rgba(0, 0, 0, 0.15)',
  glow: '0 8px 20px rgba(44, 138, 236, 0.35)',
} as const;
