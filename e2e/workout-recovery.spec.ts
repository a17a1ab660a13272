import type { Page } from "@playwright/test";
import {
  createApiClient,
  readAllChanges,
  type TestAccount,
} from "../tests/support/api-client";
import { getButton, openApp, openSignedIn, syncDevice } from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  advanceWorkout,
  expectMetric,
  finishWorkout,
  holdButton,
  startFreeWorkout,
} from "./support/workout";

/** Expects the server to hold one activity, whose track has a point for each second of `expectedSec`. */
async function expectUploadedOnce(
  page: Page,
  account: TestAccount,
  expectedSec: number,
) {
  await syncDevice(page);
  const { items } = await readAllChanges(account, "/activities");
  expect(items).toMatchObject([{ movingSec: expectedSec }]);
  const times: string[] = [];
  for (let index = 0; index < items[0].trackChunkCount; index++) {
    const { body } = await account.get(
      `/activities/${items[0].id}/track-chunks/${index}`,
    );
    times.push(...body.points.map(({ t }) => t));
  }
  expect(new Set(times).size).toBe(times.length);
  expect(times.length).toBeGreaterThanOrEqual(expectedSec);
}

test("reloading mid-run, on Summary and during the upload loses and duplicates nothing", async ({
  page,
}) => {
  const account = await openSignedIn(page);
  await startFreeWorkout(page);
  await advanceWorkout(page, 400, 100);
  await openApp(page, "/workout");
  await expect(page.getByText("Your run is safe")).toBeVisible();
  await advanceWorkout(page, 90, 90);
  await expectMetric(page, "Time", "6:40");
  await getButton(page, "Resume").click();
  await expect(getButton(page, "Pause")).toBeVisible();
  await advanceWorkout(page, 400, 100);

  // The server stores the second chunk, and the page never receives the reply.
  let isChunkStored = false;
  await page.route(
    "**/track-chunks/1",
    async (route) => {
      isChunkStored = (await route.fetch()).ok();
    },
    { times: 1 },
  );
  await finishWorkout(page);
  await expect.poll(() => isChunkStored).toBe(true);
  await openApp(page, page.url());
  await expectMetric(page, "Time", "13:20");
  await getButton(page, "Back").click();
  await expect(page.getByText("13:20")).toHaveCount(1);
  await expectUploadedOnce(page, account, 800);
});

test("a 401 mid-run keeps recording, and the run uploads after the next sign-in", async ({
  page,
  server,
}) => {
  const account = await openSignedIn(page);
  await startFreeWorkout(page);
  await advanceWorkout(page, 100, 100);
  const token = await page.evaluate(() =>
    window.roundwayDev.runtime.session.store
      .getState()
      .account!.credentials.getToken(),
  );
  await createApiClient(server.url, token).delete("/auth/session");
  await page.evaluate(() =>
    window.roundwayDev.runtime.session.store
      .getState()
      .account!.syncQueue.syncNow(),
  );
  await page.waitForFunction(
    () =>
      window.roundwayDev.runtime.session.store.getState().status === "expired",
  );

  await advanceWorkout(page, 100, 100);
  await expectMetric(page, "Time", "3:20");
  await getButton(page, "Minimise workout").click();
  await expect(getButton(page, "Send me a code")).toBeVisible();
  await advanceWorkout(page, 100, 100);
  await getButton(page, /^Open workout: Recording 5:00/).click();
  await finishWorkout(page);
  await getButton(page, "Save").click();
  await expect(getButton(page, "Send me a code")).toBeVisible();

  await page.evaluate(
    (email) => window.roundwayDev.signIn(email),
    account.user.email,
  );
  await expect(page.getByRole("tab", { name: "History" })).toBeVisible();
  await expectUploadedOnce(page, account, 300);
});

test("a full disk is shown, and the run is stored once there is space", async ({
  page,
}) => {
  const account = await openSignedIn(page);
  await startFreeWorkout(page);
  const restoreWrites = await page.evaluateHandle(() => {
    const { database } = window.roundwayDev.runtime;
    const { runTransaction } = database;
    database.runTransaction = () =>
      Promise.reject(new Error("database or disk is full"));
    return () => void (database.runTransaction = runTransaction);
  });
  await advanceWorkout(page, 60, 30);
  await expect(page.getByRole("alert")).toContainText("Still recording");
  await holdButton(page, "Finish");
  await expect(page.getByRole("alert")).toContainText("isn't saved yet");

  await restoreWrites.evaluate((restore) => restore());
  await expect(page.getByRole("heading", { name: "Summary" })).toBeVisible();
  await expectUploadedOnce(page, account, 60);
});
