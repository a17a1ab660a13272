import type { Page } from "@playwright/test";
import { getDistanceM } from "@roundway/core/geo/coordinates";
import { generateEmail } from "../tests/support/api-client";
import { createLiveSession, joinChannel } from "../tests/support/live";
import {
  createAccount,
  getButton,
  openApp,
  openSignedIn,
  pressDialogButton,
  readSignInCode,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  expectSessionEnded,
  getAthleteMarker,
  openInvite,
  readAthletePosition,
  shareWorkoutWith,
} from "./support/live";
import {
  advanceWorkout,
  expectMetric,
  finishWorkout,
  startFreeWorkout,
} from "./support/workout";

async function signInThroughForm(page: Page, email: string) {
  await expect(page.getByText("To watch live, sign in")).toBeVisible();
  await page.getByRole("textbox").fill(email);
  await page.keyboard.press("Enter");
  const codeField = page.getByRole("textbox", { name: /code/i });
  await expect(codeField).toBeVisible();
  await codeField.fill(await readSignInCode(new URL(page.url()).origin, email));
}

test("acceptance check 9: a second account sees the marker move within 10 s, and Session ended after Finish", async ({
  page,
  openDevice,
}) => {
  const watcherPage = await openDevice();
  const [watcher] = await Promise.all([
    openSignedIn(watcherPage),
    openSignedIn(page, { profile: { displayName: "Pacer" } }),
  ]);
  await startFreeWorkout(page);
  await advanceWorkout(page, 10);
  await shareWorkoutWith(page, watcher.user.email);
  await openInvite(watcherPage);
  await expect(getButton(page, "Live share is on, 1 watching")).toBeVisible();

  const firstPosition = await readAthletePosition(watcherPage);
  await advanceWorkout(page, 10);
  await expect
    .poll(async () =>
      getDistanceM(firstPosition, await readAthletePosition(watcherPage)),
    )
    .toBeGreaterThan(10);

  const secondTab = await watcherPage.context().newPage();
  await openApp(secondTab, watcherPage.url());
  await expect(getAthleteMarker(secondTab)).toBeVisible();

  await finishWorkout(page);
  for (const tab of [watcherPage, secondTab]) {
    await expectSessionEnded(tab);
    await expect(
      tab.getByText("Pacer has finished the workout."),
    ).toBeVisible();
    await expectMetric(tab, "Time", "0:20");
  }
  await getButton(watcherPage, "Done").click();
  await expect(watcherPage.getByRole("tab", { name: "Build" })).toBeVisible();
  await expect(getButton(watcherPage, "Watch Pacer live")).toBeHidden();
});

test("a link returns to the map after sign-in, for an invited address only", async ({
  page,
  server,
}) => {
  const athlete = await createAccount(server.url);
  const invitedEmail = generateEmail();
  const otherEmail = generateEmail();
  const session = await createLiveSession(athlete, [invitedEmail]);
  const channel = await joinChannel(server.url, session, athlete.token);
  await channel.publishUpdate(0);

  await openApp(page, `/watch/${session.channelId}`);
  await expect(page.getByText("To watch live, sign in")).toBeVisible();
  await page.reload();
  await signInThroughForm(page, otherEmail);
  const refusal = page.getByText(`Ask your friend to invite ${otherEmail}`);
  await expect(refusal).toBeVisible();

  await athlete.post(`/live-sessions/${session.id}/invites`, {
    email: otherEmail,
  });
  await expect(getAthleteMarker(page)).toBeVisible();
  const { invites } = await channel.readFrame(
    "watchers",
    ({ watcherCount }) => watcherCount === 1,
  );
  await athlete.delete(`/invites/${invites[1].id}`);
  await expect(refusal).toBeVisible();

  await getButton(page, "Use another account").click();
  await pressDialogButton(page, "Sign out");
  await signInThroughForm(page, invitedEmail);
  await expect(getAthleteMarker(page)).toBeVisible();
  await channel.publishUpdate(50);
  await expectMetric(page, "Distance", "1.50 km");

  await page.reload();
  await expect(getAthleteMarker(page)).toBeVisible();
  await getButton(page, "Back").click();
  await expect(page).toHaveURL(/\/onboarding$/);
  channel.socket.close();
});
