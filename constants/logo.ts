import { DARK_PALETTE } from "./palette";

/** The mark on a 100 × 100 grid: a loop around two hills that returns to its start. */
export const LOGO = {
  backgroundColor: "#06382A",
  strokes: [
    {
      d: "M37.3 76.1A29 29 0 1 0 21.2 53",
      stroke: DARK_PALETTE.accent,
      strokeWidth: 8,
    },
    {
      d: "M35.5 57L46 41.5L53 51.5L57.5 46.5L65 57",
      stroke: DARK_PALETTE.text,
      strokeWidth: 5.5,
    },
  ],
  dot: { cx: 26.2, cy: 66.6, r: 6.5, fill: DARK_PALETTE.text },
};
