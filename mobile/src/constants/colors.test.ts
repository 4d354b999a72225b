import {DARK_COLORS, LIGHT_COLORS, TONES} from './colors.ts';

const PAGE_BACKGROUNDS = ['background', 'surface', 'contextRow', 'stockRow'];
const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'primary', 'error'].flatMap(text =>
    PAGE_BACKGROUNDS.map(background => [text, background]),
  ),
  ...Object.values(TONES).map(tone => [tone.foreground, tone.background]),
  ['onTopBar', 'topBar'],
  ['onTopBarMuted', 'topBar'],
  ['onTopBar', 'darkButton'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'success'],
  ['onAccent', 'accent'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('text in the %s theme has a contrast ratio of at least 4.5', (_name, colors) => {
  const weakPairs = TEXT_PAIRS.filter(([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5);

  expect(weakPairs).toEqual([]);
});
