// Coordinates are in a box 100 wide, with the rosette's center at (50, 50).

/** The height of a seal with its ribbons, relative to its width. */
export const SEAL_HEIGHT_RATIO = 1.16;

const formatPoint = (radius: number, turns: number): string => {
  const angle = 2 * Math.PI * turns;
  return `${(50 + radius * Math.sin(angle)).toFixed(2)} ${(50 - radius * Math.cos(angle)).toFixed(2)}`;
};

const buildScallopedPath = (lobeCount: number, baseRadius: number, peakRadius: number): string => {
  const lobes = Array.from({ length: lobeCount }, (_, index) =>
    [
      formatPoint(peakRadius, (index - 0.28) / lobeCount),
      formatPoint(peakRadius, (index + 0.28) / lobeCount),
      formatPoint(baseRadius, (index + 0.5) / lobeCount),
    ].join(' ')
  );
  return `M${formatPoint(baseRadius, -0.5 / lobeCount)}C${lobes.join(' ')}Z`;
};

const buildStarPath = (tipCount: number, baseRadius: number, tipRadius: number): string => {
  const points = Array.from({ length: tipCount * 2 }, (_, index) =>
    formatPoint(index % 2 === 0 ? tipRadius : baseRadius, index / (tipCount * 2))
  );
  return `M${points.join('L')}Z`;
};

/** The left branch of a wreath: pairs of leaves along an arc. */
const buildLaurelPath = (): string =>
  Array.from({ length: 6 }, (_, index) => {
    const turns = 0.525 + index * 0.058;
    const stem = formatPoint(25, turns);
    return [29, 21]
      .map(
        tipRadius =>
          `M${stem}Q${formatPoint(tipRadius, turns + 0.005)} ${formatPoint(tipRadius, turns + 0.05)}` +
          `Q${formatPoint(25, turns + 0.045)} ${stem}Z`
      )
      .join('');
  }).join('');

export const EDGE_PATHS = {
  module: buildScallopedPath(16, 43, 49.5),
  practice: buildScallopedPath(10, 41, 51),
  training: buildStarPath(28, 43, 48.5),
};

export const STAR_PATH = buildStarPath(5, 9.5, 21);
export const RAYS_PATH = buildStarPath(14, 14, 50);
export const LAUREL_PATH = buildLaurelPath();
export const RIBBON_PATH = 'M29 72 15 106l14-3 8 12 15-35Z';
export const RIBBON_STRIPE_PATH = 'M39 76 28.2 101.8';
export const MIRROR_TRANSFORM = 'matrix(-1 0 0 1 100 0)';
export const TRAIL_PATH = 'M38 47l4.8 11 4.8-8.6L52.4 58l3.5-8';
export const MARKER_PATH = 'm58.8 38.5 3.4 3.8-3.4 3.8-3.4-3.8Z';
