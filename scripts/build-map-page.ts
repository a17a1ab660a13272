// Builds map-page/ into generated/map-page.ts, as one HTML string that loads nothing.
import { createHash } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "..");
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "generated");

async function bundleFile(fileName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(ROOT_DIRECTORY, "map-page", fileName)],
    bundle: true,
    minify: true,
    lineLimit: 200,
    write: false,
    target: ["safari16", "chrome100"],
    // Leaflet's style sheet names the images of controls that the page does not use.
    loader: { ".png": "empty" },
  });
  return outputFiles[0].text;
}

const [script, styleSheet] = await Promise.all([
  bundleFile("main.ts"),
  bundleFile("map-page.css"),
]);
const scriptHash = `'sha256-${createHash("sha256").update(script).digest("base64")}'`;
const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src ${scriptHash}; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Map</title>
<style>${styleSheet}</style>
<div id="map"></div>
<button id="credit" role="link"></button>
<script>${script}</script>
</html>`;

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(
  path.join(OUTPUT_DIRECTORY, "map-page.ts"),
  `export const MAP_PAGE_HTML: string = ${JSON.stringify(html.split("\n"), null, 2)}.join("\\n");
/** The Content-Security-Policy source of the page's script. An iframe inherits its parent's policy. */
export const MAP_PAGE_SCRIPT_HASH: string = ${JSON.stringify(scriptHash)};
`,
);
