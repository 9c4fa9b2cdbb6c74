import { DARK_THEME, getAqiColors, LIGHT_THEME } from '../../constants/theme';
import { AQI_BANDS } from '../../domain/aqi';

const CATEGORIES = [...AQI_BANDS.map(({ category }) => category), null];
const TEXT_FILL_PAIRS = [
  ...['text', 'textSecondary', 'accent'].flatMap((text) =>
    ['background', 'card', 'surface', 'accentSurface'].map((fill) => [text, fill]),
  ),
  ['onAccent', 'accent'],
];

/** Returns the WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9A-F]{2}/gi).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('getContrastRatio of %s on white is the published %d', (color, expected) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expected);
});

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('the %s theme', (name, { colors }) => {
  test.each(TEXT_FILL_PAIRS)('has 4.5:1 contrast for %s on %s', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(CATEGORIES)('has 4.5:1 contrast for the AQI category %s', (category) => {
    const { text, fill } = getAqiColors(category, colors);
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
  });

  test('has a distinct fill for each AQI category and for no estimate', () => {
    expect(new Set(CATEGORIES.map((category) => getAqiColors(category, colors).fill)).size).toBe(7);
  });
});
