// Renders the app icons in assets/images from constants/logo.ts.
import { chromium } from "@playwright/test";
import { LOGO } from "@/constants/logo";
import { getChromiumLaunchOptions } from "./chromium";

const ICONS = [
  { name: "icon", sizePx: 1024, margin: 0, cornerRadius: 0 },
  { name: "favicon", sizePx: 96, margin: 0, cornerRadius: 24 },
  // Android crops an adaptive icon to its central two thirds and supplies the background.
  { name: "adaptive-icon", sizePx: 1024, margin: 20, cornerRadius: null },
  { name: "notification-icon", sizePx: 96, margin: -14, cornerRadius: null },
];

const { strokes, dot, backgroundColor } = LOGO;
const markSvg = [
  ...strokes.map(
    ({ d, stroke, strokeWidth }) =>
      `<path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}" fill="none" stroke-linecap="round" stroke-linejoin="round"/>`,
  ),
  `<circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${dot.fill}"/>`,
].join("");

const browser = await chromium.launch(getChromiumLaunchOptions());
for (const { name, sizePx, margin, cornerRadius } of ICONS) {
  const page = await browser.newPage({
    viewport: { width: sizePx, height: sizePx },
  });
  const side = 100 + 2 * margin;
  const background =
    cornerRadius === null
      ? ""
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${backgroundColor}"/>`;
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="${-margin} ${-margin} ${side} ${side}">${background}${markSvg}</svg>`,
  );
  await page.screenshot({
    path: `assets/images/${name}.png`,
    omitBackground: true,
  });
}
await browser.close();
