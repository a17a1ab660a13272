import pg from "pg";
import { createLiveSession } from "../../tests/support/live";
import {
  createAccount,
  getButton,
  openSignedIn,
  openTab,
  pressDialogButton,
} from "../support/app";
import {
  expectSessionEnded,
  getAthleteMarker,
  inviteByEmail,
  openInvite,
  startLiveShare,
} from "../support/live";
import { expect, test } from "../support/screen-capture";
import {
  advanceWorkout,
  buildLoops,
  connectWatch,
  finishWorkout,
  openWorkoutSetup,
  pressStart,
  startFreeWorkout,
} from "../support/workout";

async function markMailAsFailed(databaseUrl: string, email: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const query = `UPDATE invite_mails mail SET status = 'failed' FROM live_invites
    WHERE id = invite_id AND email = $1 AND mail.status = 'sent'`;
  await expect
    .poll(async () => (await client.query(query, [email])).rowCount)
    .toBe(1);
  await client.end();
}

test("screens of a shared run", async ({
  page,
  server,
  openDevice,
  captureScreen,
}) => {
  const watcherPage = await openDevice();
  const [athlete] = await Promise.all([
    openSignedIn(page, { profile: { displayName: "Trail Runner" } }),
    openSignedIn(watcherPage, {
      account: await createAccount(server.url, {}, "pacer@roundway.test"),
    }),
  ]);
  await connectWatch(page);
  const [route] = await buildLoops(page, athlete);
  await openWorkoutSetup(page, route);
  await pressStart(page);
  await advanceWorkout(page, 5);
  await startLiveShare(page);
  await page.getByRole("textbox").fill("friend@");
  await getButton(page, "Invite").click();
  await expect(page.getByText("Enter an e-mail address")).toBeVisible();
  await captureScreen("live-share-invalid-address");
  await inviteByEmail(page, "friend@roundway.test");

  await getButton(page, "Choose from contacts").click();
  await expect(getButton(page, "Show my contacts")).toBeVisible();
  await captureScreen("live-contacts-access");
  await getButton(page, "Show my contacts").click();
  await getButton(page, /^Invite Pacer/).click();
  await openInvite(watcherPage);
  await captureScreen("live-contacts");
  await getButton(page, "Back").click();
  await expect(page.getByText("1 watching · 2 invited")).toBeVisible();
  await captureScreen("live-share");

  await markMailAsFailed(server.databaseUrl, "friend@roundway.test");
  const resendButton = getButton(page, "Send again to friend@roundway.test");
  await resendButton.scrollIntoViewIfNeeded();
  await captureScreen("live-share-mail-failed");
  await resendButton.click();
  await expect(resendButton).toBeHidden();

  await getButton(page, "Remove Pacer").click();
  await pressDialogButton(page, "Remove");
  await expect(watcherPage.getByText("You need an invite")).toBeVisible();
  await captureScreen("watch-not-invited", watcherPage);
  await inviteByEmail(page, "pacer@roundway.test");
  await expect(getAthleteMarker(watcherPage)).toBeVisible();
  await getButton(page, "Stop sharing").click();
  await pressDialogButton(page, "Stop sharing");
  await expect(watcherPage.getByText("has stopped sharing")).toBeVisible();
  await getButton(watcherPage, "Done").click();

  await startLiveShare(page);
  await getButton(page, "Invite pacer@roundway.test").click();
  await openInvite(watcherPage);
  await captureScreen("live-share-recent");
  await getButton(page, "Back").click();
  await advanceWorkout(page, 350, 50);
  await captureScreen("live-workout");
  await captureScreen("watch-live", watcherPage);

  await getButton(page, "Pause").click();
  await expect(watcherPage.getByText("Paused")).toBeVisible();
  await getButton(watcherPage, "Follow Trail Runner").click();
  await watcherPage.evaluate(() =>
    window.roundwayDev.clock.advanceTime(60_000),
  );
  await expect(watcherPage.getByText("Stale")).toBeVisible();
  await expect(watcherPage.getByText(/Last update \d+s ago/)).toBeVisible();
  await captureScreen("watch-stale", watcherPage);

  await finishWorkout(page);
  await expectSessionEnded(watcherPage);
  await captureScreen("watch-ended", watcherPage);
});

test("screens of invites, blocks and a lost connection", async ({
  page,
  server,
  captureScreen,
}) => {
  await page.routeWebSocket(/\/live\//, (socket) =>
    socket.close({ code: 1001 }),
  );
  const { user } = await openSignedIn(page);
  for (const [displayName, email, activity] of [
    ["Ride Leader", "leader@roundway.test", "ride"],
    ["Équipe de course du dimanche matin", "equipe@roundway.test", "run"],
  ]) {
    const sender = await createAccount(server.url, { displayName }, email);
    await createLiveSession(sender, [user.email], { activity });
  }
  await expect(getButton(page, /^Watch .* live$/)).toHaveCount(2);
  await captureScreen("live-invites");

  await getButton(page, /^More actions for Équipe/).click();
  await captureScreen("live-invite-menu");
  await pressDialogButton(page, /^Decline invite/);
  await getButton(page, "More actions for Ride Leader").click();
  await pressDialogButton(page, /^Block sender/);
  await pressDialogButton(page, "Block");
  await expect(getButton(page, /^Watch .* live$/)).toHaveCount(0);

  await openTab(page, "Settings");
  await getButton(page, "Blocked people").click();
  await expect(getButton(page, "Unblock Ride Leader")).toBeVisible();
  await captureScreen("live-blocked");
  await getButton(page, "Unblock Ride Leader").click();
  await expect(page.getByText("Nobody is blocked")).toBeVisible();
  await captureScreen("live-blocked-empty");
  await getButton(page, "Back").click();

  await getButton(page, "Watch Ride Leader live").click();
  await expect(
    page.getByRole("heading", { name: "No connection" }),
  ).toBeVisible();
  await captureScreen("watch-offline");
  await getButton(page, "Back").click();

  await startFreeWorkout(page);
  await getButton(page, "Share live").click();
  await expect(page.getByText("Reconnecting")).toBeVisible();
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  // Chromium has a share sheet on some systems only.
  await page.evaluate(() =>
    Reflect.deleteProperty(Navigator.prototype, "share"),
  );
  await getButton(page, /^Send a link/).click();
  await expect(page.getByText("Link copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    new RegExp(`^${server.url}/watch/[\\da-f-]{36}$`),
  );
  await captureScreen("live-share-offline");
  await page.evaluate(() => window.roundwayDev.contacts.setAccess("denied"));
  await getButton(page, "Choose from contacts").click();
  await expect(page.getByText("Contacts are off")).toBeVisible();
  await getButton(page, "Type an address").click();
  await getButton(page, "Back").click();
  await getButton(page, "Minimise workout").click();
  await captureScreen("live-bars");
});
