export const SPACING = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 };
export const RADIUS = { button: 12, card: 14, sheet: 24, pill: 999 };
export const TOUCH_TARGET_SIZE = 44;
export const PRIMARY_BUTTON_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 560;

/** Centres a block and keeps it readable in a wide window. */
export const CONTENT_COLUMN = {
  width: "100%",
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: "center",
} as const;
