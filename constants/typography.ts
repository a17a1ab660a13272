import type { TextStyle } from "react-native";

/** Android's largest text size. iOS goes on to 3.6, at which a title's words no longer fit a line. */
export const MAX_FONT_SCALE = 2;

/** The limit for text that has to share one row, as in a header or a table. */
export const COMPACT_FONT_SCALE = 1.4;

export const TEXT_VARIANTS = {
  display: {
    fontSize: 40,
    lineHeight: 46,
    fontWeight: "800",
    letterSpacing: -1,
  },
  title: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: "700",
    letterSpacing: -0.4,
  },
  section: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: "800",
    letterSpacing: -0.2,
  },
  header: { fontSize: 17, lineHeight: 22, fontWeight: "800" },
  row: { fontSize: 16, lineHeight: 21, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 18, fontWeight: "600" },
  hint: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "800",
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
