import { brandColors, getColors } from './colors';

const TONES = ['accent', 'success', 'warning', 'danger', 'neutral'];
const TEXT_PAIRS = [
  ...['text', 'textMuted', ...TONES].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...TONES.map((tone) => [tone, `${tone}Soft`]),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['textMuted', 'divider'],
];
const OUTLINE_PAIRS = [
  ['outline', 'background'],
  ['outline', 'surface'],
];

// Relative luminance and contrast ratio as defined by WCAG 2.2.
const getLuminance = (hexColor) => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);

  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each(['light', 'dark'])('%s theme', (colorScheme) => {
  describe.each(['teacher', 'provider_admin', 'verifier'])('for a %s', (role) => {
    const colors = getColors(colorScheme, role);
    const findPairsBelow = (minimumRatio, pairs) =>
      pairs.filter(
        ([foreground, background]) =>
          getContrastRatio(colors[foreground], colors[background]) < minimumRatio,
      );

    it('gives text a contrast ratio of at least 4.5', () => {
      expect(findPairsBelow(4.5, TEXT_PAIRS)).toEqual([]);
    });

    it('gives outlines a contrast ratio of at least 3', () => {
      expect(findPairsBelow(3, OUTLINE_PAIRS)).toEqual([]);
    });
  });
});

describe('brand gradient', () => {
  it.each(brandColors.gradient)('gives text on %s a contrast ratio of at least 4.5', (color) => {
    expect(getContrastRatio(brandColors.onGradient, color)).toBeGreaterThanOrEqual(4.5);
  });
});
