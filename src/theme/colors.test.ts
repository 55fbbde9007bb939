import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { TONES } from './tones';

// The formulas are those of WCAG 2.2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const createPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));

const TONE_COLORS = ['primary', 'accent', 'success', 'warning', 'danger'];
const TINTS = TONE_COLORS.map(tone => TONES[tone].background);

const TEXT_PAIRS = [
  ...createPairs(
    ['text', 'textBody', 'textMuted', ...TONE_COLORS],
    ['background', 'surface', 'surfaceMuted']
  ),
  ...createPairs(['text', 'textBody'], TINTS),
  ...createPairs(['onFill'], [...TONE_COLORS, 'gradientStart', 'gradientMiddle', 'gradientEnd']),
  ...TONE_COLORS.map(tone => [TONES[tone].foreground, TONES[tone].background]),
  ['onBrand', 'brand'],
];

const CONTROL_PAIRS = [
  ['borderStrong', 'surface'],
  ['borderStrong', 'background'],
  ['primary', 'track'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colors', (_appearance, colors) => {
  it.each(TEXT_PAIRS)('%s text on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(CONTROL_PAIRS)('%s on %s has a contrast of at least 3', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
