import { themes } from '../src/theme';

const MIN_CONTRAST_RATIO = 4.5;
const CARD_BACKGROUNDS = ['page', 'surface', 'tint', 'key'];
const STATUS_BACKGROUNDS = ['dangerTint', 'successTint', 'warningTint'];

const BACKGROUND_ROLES_BY_TEXT_ROLE = {
  text: [...CARD_BACKGROUNDS, ...STATUS_BACKGROUNDS],
  secondaryText: [...CARD_BACKGROUNDS, ...STATUS_BACKGROUNDS],
  accent: CARD_BACKGROUNDS,
  danger: [...CARD_BACKGROUNDS, 'dangerTint'],
  success: [...CARD_BACKGROUNDS, ...STATUS_BACKGROUNDS],
  warning: [...CARD_BACKGROUNDS, 'warningTint'],
  onFill: ['accentFill', 'dangerFill', 'successFill'],
  onFillSecondary: ['slate'],
  chalk: ['slate'],
};

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hexByte) => parseInt(hexByte, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(colorPair) {
  const luminances = colorPair.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const listLowContrastPairs = (colorPairs) =>
  colorPairs.filter((colorPair) => calculateContrastRatio(colorPair) < MIN_CONTRAST_RATIO);

describe.each(['light', 'dark'])('contrast of at least 4.5:1 in the %s theme', (themeName) => {
  const { colors, participants, headerGradient, buttonGradient } = themes[themeName];

  it.each(Object.entries(BACKGROUND_ROLES_BY_TEXT_ROLE))('holds for %s', (textRole, roles) => {
    const colorPairs = roles.map((role) => [colors[textRole], colors[role]]);

    expect(listLowContrastPairs(colorPairs)).toEqual([]);
  });

  it.each(['onFill', 'onFillSecondary'])('holds for %s on the gradients', (textRole) => {
    const stopColors = [...headerGradient, ...buttonGradient];

    expect(listLowContrastPairs(stopColors.map((color) => [colors[textRole], color]))).toEqual([]);
  });

  it('holds for the participant colours', () => {
    const colorPairs = participants.flatMap(({ fill, text, tint }) => [
      [colors.onFill, fill],
      ...[colors.surface, colors.tint, tint].map((background) => [text, background]),
      ...[colors.text, colors.secondaryText].map((textColor) => [textColor, tint]),
    ]);

    expect(listLowContrastPairs(colorPairs)).toEqual([]);
  });
});
