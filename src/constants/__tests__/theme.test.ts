import { DARK_COLORS, LIGHT_COLORS, TONES } from "../theme";

const TEXT_COLORS_BY_SURFACE = {
  background: ["text", "secondary", "tertiary", "accent", "error"],
  card: ["text", "secondary", "tertiary", "accent", "info", "success", "error"],
  cell: ["text", "secondary", "tertiary"],
  pageCell: ["text", "secondary", "tertiary"],
  accentFill: ["onAccentFill"],
  dangerFill: ["onDangerFill"],
  progressFill: ["text"],
  inverseSurface: ["background", "inverseAccent"],
};

const pairs = [
  ...Object.entries(TEXT_COLORS_BY_SURFACE),
  ...Object.values(TONES).map(({ foreground, surface }) => [
    surface,
    [foreground, "text", "secondary"],
  ]),
].flatMap(([surface, textColors]) =>
  textColors.map((textColor) => [textColor, surface])
);

/** The WCAG relative luminance of "#rrggbb". */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ?
        channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ["dark", DARK_COLORS],
  ["light", LIGHT_COLORS],
])("all %s text reaches a contrast of 4.5", (_name, colors) => {
  expect(
    pairs.filter(
      (names) => getContrast(names.map((name) => colors[name])) < 4.5
    )
  ).toEqual([]);
});
