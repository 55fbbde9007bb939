export const RADII = { tag: 4, card: 12, group: 16, chip: 20, sheet: 24, round: 999 } as const;
