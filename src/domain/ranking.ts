import { z } from 'zod/v3';

export const TOP_ROW_COUNT = 10;

export const rankingRowSchema = z.object({
  displayName: z.string(),
  activityScore: z.number(),
  isMe: z.boolean(),
});

export type RankingRow = z.infer<typeof rankingRowSchema>;

export interface RankedRow extends RankingRow {
  /** Undefined for a row without points, and for the caller's row outside the top 10. */
  rank: number | undefined;
}

/** `rows` are in the server's order. Equal scores share a rank: 1, 2, 2, 4. */
export const assignRanks = (rows: RankingRow[]): RankedRow[] =>
  rows.map((row, index) => ({
    ...row,
    rank:
      index < TOP_ROW_COUNT && row.activityScore > 0
        ? rows.findIndex(other => other.activityScore === row.activityScore) + 1
        : undefined,
  }));

/** The first letters of the first and the last word. */
export const getInitials = (displayName: string): string => {
  const letters = displayName.split(/\s+/).flatMap(word => [...word.normalize()].slice(0, 1));
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
};
