export const DARK_COLORS = {
  background: "#0a0a0a",
  card: "#1c1b1b",
  cardEdge: "#2e2d2d",
  /** An input cell or unselected chip on a card. */
  cell: "#2e2d2d",
  /** The same on the bare page. */
  pageCell: "#2e2d2d",
  text: "#fafafa",
  secondary: "#b2afaf",
  tertiary: "#9a9797",
  accentFill: "#f5960e",
  onAccentFill: "#1f1400",
  accent: "#ffa842",
  accentSurface: "#352200",
  info: "#76b5cb",
  infoSurface: "#042c48",
  progressFill: "#124e74",
  success: "#b0ce77",
  successSurface: "#193502",
  error: "#ffa195",
  errorSurface: "#3b0901",
  dangerFill: "#b3261e",
  onDangerFill: "#ffffff",
  inverseSurface: "#eeece9",
  inverseAccent: "#8c5500",
  shadow: "#00000040",
  /** Text and shapes drawn over a user's image. */
  onImage: "#ffffff",
  phoneBezel: "#3d3b3b",
  phoneScreen: "#0a0a0a",
  transparent: "#00000000",
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: "#f4f2ef",
  card: "#ffffff",
  cardEdge: "#e2e1e1",
  cell: "#eeece9",
  pageCell: "#e6e3df",
  text: "#161616",
  secondary: "#525050",
  tertiary: "#666463",
  accent: "#8c5500",
  accentSurface: "#fae7cc",
  info: "#124e74",
  infoSurface: "#e1f4f7",
  progressFill: "#a8d5e1",
  success: "#33600a",
  successSurface: "#eaf4d3",
  error: "#8f221d",
  errorSurface: "#f7dfdf",
  inverseSurface: "#2e2d2d",
  inverseAccent: "#ffa842",
};

/** Each tone pairs a foreground with the surface that it is legible on. */
export const TONES = {
  neutral: { foreground: "secondary", surface: "cell" },
  accent: { foreground: "accent", surface: "accentSurface" },
  info: { foreground: "info", surface: "infoSurface" },
  success: { foreground: "success", surface: "successSurface" },
  error: { foreground: "error", surface: "errorSurface" },
} satisfies Record<string, { foreground: ColorName; surface: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const GUTTER = SPACING.lg;
export const RADIUS = { cell: 8, card: 12, sheet: 24, pill: 999 };
export const TOUCH_TARGET_SIZE = 48;

/** Figures and titles are large already, and would not fit a phone at 200%. */
export const MAX_LARGE_TEXT_SCALE = 1.3;

export const TYPOGRAPHY = {
  screenTitle: { fontSize: 32, lineHeight: 40, fontWeight: "700" },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  header: { fontSize: 20, lineHeight: 26, fontWeight: "500" },
  button: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
  section: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  label: { fontSize: 16, lineHeight: 22, fontWeight: "500" },
  smallLabel: { fontSize: 14, lineHeight: 20, fontWeight: "500" },
  largeBody: { fontSize: 18, lineHeight: 27, fontWeight: "400" },
  body: { fontSize: 16, lineHeight: 23, fontWeight: "400" },
  smallBody: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
