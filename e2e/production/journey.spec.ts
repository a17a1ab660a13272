import type { BrowserContext, Page } from "@playwright/test";
import { getDistanceM } from "@roundway/core/geo/coordinates";
import { getPositionAt, measureLine } from "@roundway/core/geo/measured-line";
import { decodePolyline } from "@roundway/core/geo/polyline";
import getPort from "get-port";
import { createDatabaseIfMissing, dropDatabase } from "../../dev/database";
import {
  startMailCatcher,
  type MailCatcher,
} from "../../dev/mail/mail-catcher";
import { SAMPLE_START } from "../../dev/sample-region/sample-region";
import { generateEmail, signIn } from "../../tests/support/api-client";
import { spawnServer } from "../../tests/support/production-server";
import { getSampleRegionsDirectory } from "../../tests/support/sample-region";
import { generateDatabaseUrl } from "../../tests/support/test-server";
import { getButton } from "../support/app";
import { test as baseTest, expect } from "../support/fixtures";
import {
  expectSessionEnded,
  openInvite,
  readAthletePosition,
  shareWorkoutWith,
} from "../support/live";
import { saveFirstOption, waitForMap } from "../support/routes";
import { finishWorkout } from "../support/workout";

const SPEED_MPS = 4;

const test = baseTest.extend<object, { mailCatcher: MailCatcher }>({
  mailCatcher: [
    async ({ browserName: _ }, provide) => {
      const mailCatcher = await startMailCatcher();
      await provide(mailCatcher);
      await mailCatcher.close();
    },
    { scope: "worker" },
  ],
  server: [
    async ({ mailCatcher }, provide) => {
      const databaseUrl = generateDatabaseUrl();
      const port = await getPort();
      const url = `http://localhost:${port}`;
      await createDatabaseIfMissing(databaseUrl);
      const server = await spawnServer("dist/server/main.js", {
        DATABASE_URL: databaseUrl,
        SMTP_URL: mailCatcher.smtpUrl,
        REGIONS_DIRECTORY: await getSampleRegionsDirectory(),
        PORT: String(port),
        PUBLIC_URL: url,
      });
      await provide({ url, databaseUrl });
      await server.stop("SIGTERM");
      await dropDatabase(databaseUrl);
    },
    { scope: "worker", timeout: 180_000 },
  ],
});

test.use({
  permissions: ["geolocation"],
  geolocation: {
    latitude: SAMPLE_START.lat,
    longitude: SAMPLE_START.lng,
    accuracy: 5,
  },
});

/** Collects console errors, uncaught errors and requests to any host but `origin`'s. */
function collectFaults(page: Page, origin: string, faults: string[]) {
  const checkUrl = (url: string) => {
    if (/^(http|ws)/.test(url) && new URL(url).host !== new URL(origin).host)
      faults.push(`Request to ${url}`);
  };
  page
    .context()
    .on(
      "console",
      (message) =>
        message.type() === "error" &&
        faults.push(`${message.text()} ${message.location().url}`),
    );
  page.context().on("weberror", (event) => faults.push(String(event.error())));
  page.context().on("request", (request) => checkUrl(request.url()));
  page.on("websocket", (socket) => checkUrl(socket.url()));
}

async function signUp(page: Page, mailCatcher: MailCatcher) {
  const email = generateEmail();
  await page.goto("/");
  await page.getByLabel("E-mail address").fill(email);
  await getButton(page, "Send me a code").click();
  await expect(page.getByText("Check your inbox")).toBeVisible();
  await page.getByLabel("Code").fill(mailCatcher.listMessages(email)[0].code!);
  await page.getByLabel("Weight").fill("70");
  for (const label of ["Continue", "Allow location", "Continue", "Not now"])
    await getButton(page, label).click();
  await waitForMap(page);
  return email;
}

/** Moves the browser's position along `polyline` in real time, until the result is called. */
function startMoving(context: BrowserContext, polyline: string) {
  const line = measureLine(decodePolyline(polyline));
  const startMs = Date.now();
  const timer = setInterval(() => {
    const { lat, lng } = getPositionAt(
      line,
      (SPEED_MPS * (Date.now() - startMs)) / 1000,
    );
    void context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });
  }, 1000);
  return () => clearInterval(timer);
}

test("the production build signs in, builds, saves, records and is watched", async ({
  page,
  context,
  openDevice,
  server,
  mailCatcher,
}) => {
  const faults: string[] = [];
  const watcherPage = await openDevice();
  for (const device of [page, watcherPage])
    collectFaults(device, server.url, faults);
  const athleteEmail = await signUp(page, mailCatcher);
  const watcherEmail = await signUp(watcherPage, mailCatcher);
  expect(await page.evaluate(() => "roundwayDev" in window)).toBe(false);

  const route = await saveFirstOption(page);
  await getButton(page, "Start").click();
  await getButton(page, "Start run").click();
  await getButton(page, "Got it, start").click();
  const stopMoving = startMoving(context, route.polyline);
  try {
    await shareWorkoutWith(page, watcherEmail);
    await openInvite(watcherPage);
    await expect
      .poll(
        async () =>
          getDistanceM(SAMPLE_START, await readAthletePosition(watcherPage)),
        { timeout: 60_000 },
      )
      .toBeGreaterThan(60);
  } finally {
    stopMoving();
  }
  await finishWorkout(page);
  await expectSessionEnded(watcherPage);
  await getButton(page, "Save").click();

  const athlete = await signIn({ ...server, mailCatcher }, athleteEmail);
  await expect
    .poll(async () => (await athlete.get("/activities")).body.items)
    .toMatchObject([{ routeId: route.id }]);
  expect(
    (await athlete.get("/activities")).body.items[0].distanceM,
  ).toBeGreaterThan(50);
  expect((await athlete.get(`/routes/${route.id}`)).body.saved).toBe(true);
  expect(faults).toEqual([]);
});
