import { THEMES } from '@/theme/tokens';

const SURFACES = [
  'background',
  'surface',
  'surfaceRaised',
  'surfaceMuted',
  'highlight',
  'selection',
];
const TEXT_COLORS = ['text', 'textMuted', 'textSubtle', 'accentText', 'success', 'danger'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((color) => SURFACES.map((surface) => [color, surface])),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onCover', 'cover'],
  ['coverAccent', 'cover'],
  ['onSnackbar', 'snackbar'],
  ['snackbarAccent', 'snackbar'],
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEMES))('the %s theme', (_name, { colors }) => {
  test.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (color, surface) => {
    expect(getContrastRatio(colors[color], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('has a contrast of 3 for accentIcon on %s', (surface) => {
    expect(getContrastRatio(colors.accentIcon, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});
