import { once } from "node:events";
import { createInviteMailer } from "@roundway/server/live/invite-mailer";
import { storeInvite } from "@roundway/server/live/invites";
import { createLogger } from "@roundway/server/logger";
import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";
import { createAccount, generateEmail } from "../support/api-client";
import { createLiveSession, joinChannel } from "../support/live";
import { startLiveServer, type LiveServer } from "./live-server";
import { POLL_OPTIONS } from "./scenario";

/** The step of the SMTP exchange that the mail server refuses. */
let refusedStep: string | null = null;
const recipients: string[] = [];
const getStepError = (step: string) =>
  step === refusedStep ? new Error(`Refused ${step}`) : null;
const smtpServer = new SMTPServer({
  disabledCommands: ["AUTH", "STARTTLS"],
  disableReverseLookup: true,
  onConnect: (_session, callback) => callback(getStepError("connection")),
  onMailFrom: (_address, _session, callback) =>
    callback(getStepError("sender")),
  onRcptTo: (_address, _session, callback) =>
    callback(getStepError("recipient")),
  onData: (stream, { envelope }, callback) =>
    stream.resume().on("end", () => {
      const error = getStepError("message");
      if (!error) recipients.push(envelope.rcptTo[0].address);
      callback(error);
    }),
}).on("error", () => {});

let server: LiveServer;
beforeAll(async () => {
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  server = await startLiveServer({
    environment: { SMTP_URL: `smtp://127.0.0.1:${listener.address().port}` },
    logger: createLogger("silent"),
  });
});
beforeEach(() => {
  refusedStep = null;
});
afterAll(async () => {
  await server.close();
  smtpServer.close();
});

function countMails(email: string) {
  return recipients.filter((recipient) => recipient === email).length;
}

/** Makes every scheduled attempt due, and runs it as another instance would. */
async function runRetries() {
  await server.database.query(
    "UPDATE invite_mails SET due_at = '-infinity' WHERE due_at IS NOT NULL",
  );
  const inviteMailer = createInviteMailer(server.context);
  inviteMailer.sendDueMails();
  await inviteMailer.close();
}

async function startSender() {
  const athlete = await createAccount(server);
  const session = await createLiveSession(athlete, []);
  const { frames } = await joinChannel(server.url, session, athlete.token);
  const findInvite = (email: string) =>
    frames.at(-1).invites.find((invite) => invite.email === email);
  /** Waits for the stored status, and then for its effect on the athlete's socket. */
  async function expectStatus(email: string, expectedStatus: string) {
    const query = `SELECT mail.status FROM invite_mails mail JOIN live_invites ON id = invite_id
      WHERE session_id = $1 AND email = $2`;
    await expect
      .poll(
        async () =>
          (await server.database.query(query, [session.id, email])).rows,
        POLL_OPTIONS,
      )
      .toEqual([{ status: expectedStatus }]);
    await expect
      .poll(() => findInvite(email)?.mailFailure, POLL_OPTIONS)
      .toBe(expectedStatus === "sent" ? null : expectedStatus);
  }
  return {
    athlete,
    session,
    expectStatus,
    async sendInvite(email: string, expectedStatus: string) {
      const path = `/live-sessions/${session.id}/invites`;
      expect((await athlete.post(path, { email })).status).toBe(204);
      await expectStatus(email, expectedStatus);
    },
    async revokeInvite(email: string) {
      await athlete.delete(`/invites/${findInvite(email).id}`);
      await expect.poll(() => findInvite(email), POLL_OPTIONS).toBeUndefined();
    },
  };
}

it.each(["connection", "sender", "recipient", "message"])(
  "reports a refused %s to the athlete, and mails again on a repeated invite",
  async (step) => {
    const { sendInvite } = await startSender();
    const email = generateEmail();
    refusedStep = step;
    await sendInvite(email, "failed");
    refusedStep = null;
    await sendInvite(email, "sent");
    await sendInvite(email, "sent");
    await runRetries();
    expect(countMails(email)).toBe(1);
  },
);

it.each([
  ["connection", "failed"],
  ["sender", "failed"],
  ["message", "failed"],
  [null, "sent"],
])(
  "with refusedStep=%s, reports %s alike for an unknown address, an account and a block",
  async (step, expectedStatus) => {
    const { athlete, sendInvite } = await startSender();
    const friend = await createAccount(server);
    const blocker = await createAccount(server);
    await server.database.query("INSERT INTO blocked_users VALUES ($1, $2)", [
      blocker.user.id,
      athlete.user.id,
    ]);
    refusedStep = step;
    for (const email of [
      generateEmail(),
      friend.user.email,
      blocker.user.email,
    ])
      await sendInvite(email, expectedStatus);
    expect(countMails(blocker.user.email)).toBe(0);
  },
);

it("renews a declined invite without a mail, whose status would reveal the decline", async () => {
  const { sendInvite } = await startSender();
  const friend = await createAccount(server);
  await sendInvite(friend.user.email, "sent");
  const [{ id }] = (await friend.get("/invites")).body.invites;
  await friend.delete(`/invites/${id}`);
  refusedStep = "connection";
  await sendInvite(friend.user.email, "sent");
  expect((await friend.get("/invites")).body.invites).toHaveLength(1);
});

it.each([
  [2, "sent", 1],
  [3, "failed", 0],
])(
  "after %i failed retries, ends as %s with %i mails",
  async (failedRetryCount, expectedStatus, expectedMailCount) => {
    const { sendInvite, expectStatus } = await startSender();
    const email = generateEmail();
    refusedStep = "connection";
    await sendInvite(email, "failed");
    for (let count = 0; count < failedRetryCount; count++) await runRetries();
    refusedStep = null;
    await runRetries();
    await expectStatus(email, expectedStatus);
    expect(countMails(email)).toBe(expectedMailCount);
  },
);

it("sends the mail of an instance that stopped after storing the invite", async () => {
  const { athlete, session, expectStatus } = await startSender();
  const email = generateEmail();
  await storeInvite(server.database, {
    userId: athlete.user.id,
    sessionId: session.id,
    email,
  });
  await runRetries();
  await expectStatus(email, "sent");
});

it("retries for neither a removed watcher nor an ended session", async () => {
  const [removing, ending] = [await startSender(), await startSender()];
  const email = generateEmail();
  refusedStep = "connection";
  await removing.sendInvite(email, "failed");
  await ending.sendInvite(email, "failed");
  await removing.revokeInvite(email);
  await ending.athlete.delete(`/live-sessions/${ending.session.id}`);
  refusedStep = null;
  await runRetries();
  expect(countMails(email)).toBe(0);
});

it("mails at most ten times a day from one sender to one address, and reports the limit", async () => {
  const { athlete, sendInvite, revokeInvite } = await startSender();
  const email = generateEmail();
  for (let count = 0; count < 10; count++) {
    await sendInvite(email, "sent");
    await revokeInvite(email);
  }
  await sendInvite(email, "limited");
  const nextSession = await createLiveSession(athlete, [email]);
  const { frames } = await joinChannel(server.url, nextSession, athlete.token);
  expect(frames[1].invites).toMatchObject([{ mailFailure: "limited" }]);
  await runRetries();
  expect(countMails(email)).toBe(10);
});
