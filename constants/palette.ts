export const LIGHT_PALETTE = {
  background: "#F5F8F6",
  surface: "#FFFFFF",
  raisedSurface: "#FFFFFF",
  insetSurface: "#EAF0EC",
  text: "#16211C",
  mutedText: "#526058",
  border: "#C4D0C8",
  divider: "#E1E8E3",
  accent: "#006B4F",
  onAccent: "#FFFFFF",
  accentSurface: "#DFF0E8",
  success: "#137A3A",
  warning: "#9A5200",
  warningSurface: "#FCF1DF",
  error: "#B42318",
  onError: "#FFFFFF",
  errorSurface: "#FCEAE8",
  scrim: "#07100A99",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: "#101512",
  surface: "#18201C",
  raisedSurface: "#202A24",
  insetSurface: "#0B100D",
  text: "#F4F8F5",
  mutedText: "#B5C2BA",
  border: "#4A5A50",
  divider: "#2B3630",
  accent: "#35D39B",
  onAccent: "#05261A",
  accentSurface: "#14342A",
  success: "#4ADE80",
  warning: "#F9B44D",
  warningSurface: "#33270F",
  error: "#FF776D",
  onError: "#38100C",
  errorSurface: "#381A17",
  scrim: "#000000B3",
};

/** One colour per route option. They differ in lightness as well as hue, for colour-blind users. */
export const LIGHT_ROUTE_COLORS = [
  "#1462D6",
  "#C74A00",
  "#00795B",
  "#B0247F",
  "#3B2A78",
];
export const DARK_ROUTE_COLORS = [
  "#5CB0FF",
  "#FF9445",
  "#35D39B",
  "#F78AD0",
  "#F2E863",
];
