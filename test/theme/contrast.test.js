import { DARK_COLORS, getGraphicColor, LIGHT_COLORS } from '../../src/theme/colors';

const MIN_CONTRAST = 4.5;
const TEXT_TONES = [
  'strong',
  'body',
  'subtle',
  'brand',
  'positive',
  'caution',
  'critical',
  'informative',
];
const SURFACES = ['screen', 'chip', 'field', 'card', 'selectedCard', 'floatingBar'];

/** WCAG 2 relative luminance of a six-digit hexadecimal colour. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every %s text tone reaches 4.5:1 on every surface', (_, colors) => {
  const weakPairs = TEXT_TONES.flatMap(tone => SURFACES.map(surface => [tone, surface])).filter(
    ([tone, surface]) => getContrast(colors[tone], colors[surface]) < MIN_CONTRAST,
  );

  expect(weakPairs).toEqual([]);
});

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every %s icon and chart colour reaches 3:1 on a card', (_, colors) => {
  const weakTones = TEXT_TONES.filter(
    tone => getContrast(getGraphicColor(colors, tone), colors.card) < 3,
  );

  expect(weakTones).toEqual([]);
});
