import { MAX_INVITE_COUNT } from "@roundway/core/schemas/live";
import { RATE_LIMITS } from "@roundway/server/rate-limits/rules";
import { afterAll, beforeAll, expect, it } from "vitest";
import { createAccount, generateEmail, signIn } from "../support/api-client";
import {
  createLiveSession,
  joinChannel,
  openTestSocket,
} from "../support/live";
import { startLiveServer, type LiveServer } from "./live-server";
import { expectRefusal, POLL_OPTIONS, startWatchedSession } from "./scenario";

let server: LiveServer;
beforeAll(async () => {
  server = await startLiveServer({ rateLimits: RATE_LIMITS });
});
afterAll(() => server.close());

it("delivers an invite to the open inbox, and withdraws it when the session ends", async () => {
  const athlete = await createAccount(server);
  const watcher = await createAccount(server);
  const inbox = await openTestSocket(server.url, "/inbox", watcher.token);
  expect((await inbox.readFrame("snapshot")).invites).toEqual([]);
  const session = await createLiveSession(
    athlete,
    [` ${watcher.user.email.toUpperCase()} `],
    { activity: "ride" },
  );
  expect(await inbox.readFrame("invite")).toMatchObject({
    channelId: session.channelId,
    activity: "ride",
    athlete: { id: athlete.user.id },
  });
  await athlete.delete(`/live-sessions/${session.id}`);
  expect((await inbox.readFrame("snapshot")).invites).toEqual([]);
});

it("mails a link, and admits someone who signs up afterwards", async () => {
  const athlete = await createAccount(server);
  await athlete.patch("/me", { displayName: "Vélo <b>" });
  const email = generateEmail();
  const session = await createLiveSession(athlete, [email]);
  await expect
    .poll(() => server.mailCatcher.listMessages(email), POLL_OPTIONS)
    .toMatchObject([
      {
        subject: "Follow Vélo <b> live on Roundway",
        text: expect.stringContaining(
          `\n${server.url}/watch/${session.channelId}\n`,
        ),
      },
    ]);
  const watcher = await signIn(server, email);
  expect((await watcher.get("/invites")).body.invites).toMatchObject([
    { sessionId: session.id },
  ]);
  await joinChannel(server.url, session, watcher.token);
});

it("shows the sender no difference between an unknown address, an account, a decline and a block", async () => {
  const { athlete, watcher: blocker } = await startWatchedSession(server);
  await blocker.put(`/blocked-users/${athlete.user.id}`);
  const decliner = await createAccount(server);
  const emails = [
    generateEmail(),
    (await createAccount(server)).user.email,
    decliner.user.email,
    blocker.user.email,
  ];
  const session = await createLiveSession(athlete, emails);
  const [{ id }] = (await decliner.get("/invites")).body.invites;
  await decliner.delete(`/invites/${id}`);

  const { frames } = await joinChannel(server.url, session, athlete.token);
  expect(frames[1].invites).toEqual(
    emails.map((email) => ({
      id: expect.any(String),
      email,
      isWatching: false,
      mailFailure: null,
    })),
  );
  expect((await athlete.get("/me/export")).body.liveSessions[1]).toMatchObject({
    invitedEmails: emails,
    watcherIds: [],
  });
});

it("withholds a blocked sender's invites until the block is undone", async () => {
  const { athlete, watcher } = await startWatchedSession(server);
  const blockPath = `/blocked-users/${athlete.user.id}`;
  await watcher.put(blockPath);
  const expectedUsers = [
    { id: athlete.user.id, email: athlete.user.email, displayName: "" },
  ];
  expect((await watcher.get("/blocked-users")).body.users).toEqual(
    expectedUsers,
  );
  expect((await watcher.get("/me/export")).body.blockedUsers).toEqual(
    expectedUsers,
  );

  const session = await createLiveSession(athlete, [watcher.user.email]);
  expect((await watcher.get("/invites")).body.invites).toEqual([]);
  await expectRefusal(server, session.channelId, watcher.token, "notFound");

  await watcher.delete(blockPath);
  expect((await watcher.get("/blocked-users")).body.users).toEqual([]);
  await joinChannel(server.url, session, watcher.token);
});

it("readmits a removed watcher only on a new invite", async () => {
  const { athlete, watcher, session, inviteId } =
    await startWatchedSession(server);
  await athlete.delete(`/invites/${inviteId}`);
  await watcher.delete(`/invites/${inviteId}`);
  await watcher.put(`/blocked-users/${athlete.user.id}`);
  await watcher.delete(`/blocked-users/${athlete.user.id}`);
  await expectRefusal(server, session.channelId, watcher.token, "notFound");
  await athlete.post(`/live-sessions/${session.id}/invites`, {
    email: watcher.user.email,
  });
  await joinChannel(server.url, session, watcher.token);

  const nextSession = await createLiveSession(athlete, []);
  await expectRefusal(server, nextSession.channelId, watcher.token, "notFound");
});

it("refuses the sender's own address, too many watchers and too frequent invites", async () => {
  const athlete = await createAccount(server);
  const session = await createLiveSession(athlete, []);
  const sendInvite = async (email = generateEmail()) =>
    (await athlete.post(`/live-sessions/${session.id}/invites`, { email })).body
      .error?.code ?? "accepted";
  expect(await sendInvite(athlete.user.email)).toBe("own_address");
  const { maxCount } = RATE_LIMITS.invitesPerUser;
  const codes = await Promise.all(
    Array.from({ length: maxCount + 1 }, () => sendInvite()),
  );
  expect(codes.sort()).toEqual([
    ...Array(MAX_INVITE_COUNT).fill("accepted"),
    ...Array(maxCount - MAX_INVITE_COUNT).fill("limit_reached"),
    "rate_limited",
  ]);
});
