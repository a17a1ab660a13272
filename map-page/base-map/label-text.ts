export interface TextStyle {
  font: string;
  /** The font size in the tile's units. */
  size: number;
  color: string;
  haloColor: string;
}

/** A piece of text, centred on an offset from its label's anchor. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
  angleRad: number;
}

const HALO_WIDTH_EM = 0.24;

/** Draws all halos before any text, so that no halo covers a neighbouring run. */
export function drawTextRuns(
  context: CanvasRenderingContext2D,
  runs: readonly TextRun[],
  style: TextStyle,
): void {
  context.globalAlpha = 1;
  context.font = style.font;
  context.textAlign = "center";
  context.textBaseline = "middle";
  context.lineJoin = "round";
  context.lineWidth = style.size * HALO_WIDTH_EM;
  context.strokeStyle = style.haloColor;
  context.fillStyle = style.color;
  for (const method of ["strokeText", "fillText"] as const) {
    for (const { text, x, y, angleRad } of runs) {
      context.save();
      context.translate(x, y);
      context.rotate(angleRad);
      context[method](text, 0, 0);
      context.restore();
    }
  }
}
