import { DARK_PALETTE, LIGHT_PALETTE } from "./palettes";

/** WCAG 2 level AA, for text of normal size. */
const MIN_CONTRAST_RATIO = 4.5;

const TEXT_COLORS = "text secondaryText accent prefix suffix ending error favorite".split(" ");

const TEXT_COLORS_BY_BACKGROUND = {
  page: TEXT_COLORS,
  surface: TEXT_COLORS,
  accentSurface: TEXT_COLORS,
  // The track of a segmented control.
  divider: ["secondaryText"],
  accent: ["onAccent"],
  error: ["onError"],
  inverseSurface: ["onInverseSurface"],
};

const COLOR_PAIRS = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
  textColors.map((textColor) => [textColor, background]),
);

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ["#000000", 21],
  ["#777777", 4.48],
  ["#0000FF", 8.59],
])("the contrast ratio of %s on white is %d", (color, expectedRatio) => {
  expect(getContrastRatio(color, "#FFFFFF")).toBeCloseTo(expectedRatio);
});

test("every opaque palette color is in a checked pair", () => {
  const opaqueColors = Object.keys(LIGHT_PALETTE).filter((name) =>
    /^#\w{6}$/.test(LIGHT_PALETTE[name]),
  );
  expect(new Set(COLOR_PAIRS.flat())).toEqual(new Set(opaqueColors));
});

describe.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("%s palette", (_, palette) => {
  test.each(COLOR_PAIRS)("%s on %s has a contrast of at least 4.5:1", (textColor, background) => {
    const ratio = getContrastRatio(palette[textColor], palette[background]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
