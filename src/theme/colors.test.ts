import { darkColors, lightColors } from './colors';

const TEXT_COLORS = 'text textSecondary textMuted danger mid low falling high rising'.split(' ');
const BACKGROUND_COLORS = ['background', 'surface', 'tint'];

// The relative luminance of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every %s text colour has a contrast of at least 4.5 on every background', (_scheme, colors) => {
  const contrasts = TEXT_COLORS.flatMap((textColor) =>
    BACKGROUND_COLORS.map((background) => getContrast(colors[textColor], colors[background])),
  );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});
