import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { MAP_PAGE_HTML, MAP_PAGE_SCRIPT_HASH } from "../../generated/map-page";
import { startTestServer, type TestServer } from "../support/test-server";

const PUBLIC_URL = "https://roundway.test";
const INDEX_HTML = "<!doctype html><title>Roundway</title>";
const BUNDLE_NAME = `index-${"0123456789abcdef".repeat(2)}.js`;
const BUNDLE = `const mapPage = ${JSON.stringify(MAP_PAGE_HTML)};`;

let webDirectory: string;
let server: TestServer;
beforeAll(async () => {
  // The leading dot checks that a deployment below a hidden directory is served.
  webDirectory = await mkdtemp(path.join(tmpdir(), ".roundway-web-"));
  await writeFile(path.join(webDirectory, "index.html"), INDEX_HTML);
  await writeFile(path.join(webDirectory, BUNDLE_NAME), BUNDLE);
  server = await startTestServer({ webDirectory, publicUrl: PUBLIC_URL });
});
afterAll(async () => {
  await server.close();
  await rm(webDirectory, { recursive: true });
});

describe("web export", () => {
  it.each(["/", "/my-routes", "/watch/1234"])(
    "serves the page at %s, always revalidated",
    async (screenPath) => {
      const { body, headers } = await server.anonymous.get(screenPath);
      expect(body).toBe(INDEX_HTML);
      expect(Object.fromEntries(headers)).toMatchObject({
        "cache-control": "no-cache",
        "content-security-policy": expect.stringContaining(
          `script-src 'self' ${MAP_PAGE_SCRIPT_HASH} 'wasm-unsafe-eval';`,
        ),
        "strict-transport-security": expect.stringContaining("max-age"),
        "x-content-type-options": "nosniff",
      });
    },
  );

  it("compresses a bundle and lets it be cached for good", async () => {
    const { body, headers } = await server.anonymous.get(`/${BUNDLE_NAME}`);
    expect(body).toBe(BUNDLE);
    expect(headers.get("Content-Encoding")).toBe("gzip");
    expect(headers.get("Cache-Control")).toContain("immutable");
  });

  it.each([
    ["/missing.js", "*/*"],
    ["/missing", "application/json"],
  ])("replies 404 to %s accepting %s", async (requestPath, Accept) => {
    const reply = await server.anonymous.sendRequest(
      "GET",
      requestPath,
      undefined,
      { Accept },
    );
    expect(reply).toMatchObject({
      status: 404,
      body: { error: { code: "not_found" } },
    });
  });

  it("forbids caching of API replies", async () => {
    const { headers } = await server.anonymous.get("/healthz");
    expect(headers.get("Cache-Control")).toBe("no-store");
  });
});

describe("development handlers", () => {
  it.each([
    [PUBLIC_URL, PUBLIC_URL],
    ["https://other.test", null],
  ])("answers a preflight from %s with origin %s", async (Origin, expected) => {
    const { headers } = await server.anonymous.sendRequest(
      "OPTIONS",
      "/dev/mail",
      undefined,
      { Origin },
    );
    expect(headers.get("Access-Control-Allow-Origin")).toBe(expected);
  });

  it("shows caught mail as text in the inbox", async () => {
    await server.context.mailer.sendMail({
      to: "pacer@roundway.test",
      subject: "Vélo",
      text: "<b>🏃</b>",
    });
    const { body } = await server.anonymous.get("/dev/inbox");
    expect(body).toContain("<h2>Vélo</h2>");
    expect(body).toContain("&lt;b&gt;🏃&lt;/b&gt;");
  });
});
