import { findOrCreateUser } from "@roundway/server/account/users";
import { startLiveSession } from "@roundway/server/live/live-sessions";
import { generateEmail, type TestAccount } from "./api-client";
import type { ExampleRequest } from "./endpoints";
import { createLiveSession, insertInvite, joinChannel } from "./live";
import type { TestServer } from "./test-server";

/** All accounts share the sender, so that only the invite is added to the database. */
async function inviteFrom(
  { database }: TestServer,
  senderEmail: string,
  email: string,
) {
  const sender = await findOrCreateUser(database, senderEmail);
  await database.query(
    `INSERT INTO sessions (id, user_id, token_hash, expires_at)
     VALUES ($1, $1, $2, 'infinity') ON CONFLICT DO NOTHING`,
    [sender.id, senderEmail],
  );
  const signIn = { id: sender.id, userId: sender.id };
  const session = await startLiveSession(database, signIn, {
    activityId: sender.id,
    activity: "run",
    routePolyline: null,
  });
  await insertInvite(database, session, email);
  return sender;
}

/** Gives `account` a live session with a trail, a sent invite, a received invite and a block. */
export async function populateLiveShare(
  server: TestServer,
  account: TestAccount,
  routePolyline: string,
) {
  const email = generateEmail();
  const session = await createLiveSession(account, [], { routePolyline });
  await insertInvite(server.database, session, email);
  const channel = await joinChannel(server.url, session, account.token);
  const [invite] = channel.frames[1].invites;
  await channel.publishUpdate(0);
  channel.socket.close();

  const friend = await inviteFrom(
    server,
    "friend@roundway.test",
    account.user.email,
  );
  const blocked = await inviteFrom(
    server,
    "blocked@roundway.test",
    account.user.email,
  );
  const blockPath = `/blocked-users/${blocked.id}`;
  await account.put(blockPath);

  const sessionPath = `/live-sessions/${session.id}`;
  const examples: Record<string, ExampleRequest> = {
    "POST /live-sessions": {
      body: { activityId: session.activityId, activity: "run", routePolyline },
    },
    "POST /live-sessions/:id/invites": {
      path: `${sessionPath}/invites`,
      body: { email },
    },
    "DELETE /live-sessions/:id": { path: `${sessionPath}?reason=finished` },
    "GET /invites": {},
    "DELETE /invites/:id": { path: `/invites/${invite.id}` },
    "GET /blocked-users": {},
    "PUT /blocked-users/:id": { path: blockPath },
    "DELETE /blocked-users/:id": { path: blockPath },
  };
  return {
    examples,
    privateValues: [email, session.id, invite.id, friend.email, blocked.email],
  };
}
