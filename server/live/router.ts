import {
  endRequestSchema,
  inviteRequestSchema,
  liveSessionRequestSchema,
} from "@roundway/core/schemas/live";
import { Router } from "express";
import { getUser } from "../account/users";
import { getSession, requireSession } from "../auth/require-session";
import { ApiError } from "../http/api-error";
import { idParametersSchema, parseInput } from "../http/validation";
import type { ServerContext, ServerModule } from "../module";
import { blockUser, listBlockedUsers, unblockUser } from "./blocks";
import { createInviteMailer } from "./invite-mailer";
import {
  cancelInvite,
  deleteInvitesTo,
  listReceivedInvites,
  storeInvite,
} from "./invites";
import {
  deleteOldSessions,
  endExpiredSessions,
  endLiveSession,
  exportLiveSessions,
  startLiveSession,
} from "./live-sessions";
import { startSocketServer } from "./socket-server";

export async function createLiveModule(
  context: ServerContext,
): Promise<ServerModule> {
  const { database, rateLimiter } = context;
  const socketServer = await startSocketServer(context);
  const inviteMailer = createInviteMailer(context);
  const router = Router();
  const authenticate = requireSession(database);

  router.post("/live-sessions", authenticate, async (request, response) => {
    const signIn = getSession(request);
    const body = parseInput(liveSessionRequestSchema, request.body);
    await rateLimiter.consumeQuota("liveSessionsPerUser", signIn.userId);
    response.json(await startLiveSession(database, signIn, body));
  });

  router.post(
    "/live-sessions/:id/invites",
    authenticate,
    async (request, response) => {
      const { id } = parseInput(idParametersSchema, request.params);
      const { email } = parseInput(inviteRequestSchema, request.body);
      const user = await getUser(database, getSession(request).userId);
      if (email === user.email) {
        throw new ApiError(
          422,
          "own_address",
          "email: Expected another person's address",
        );
      }
      await rateLimiter.consumeQuota("invitesPerUser", user.id);
      await rateLimiter.consumeQuota("dailyInvitesPerUser", user.id);
      await storeInvite(database, { userId: user.id, sessionId: id, email });
      response.sendStatus(204);
      inviteMailer.sendDueMails();
    },
  );

  router.delete(
    "/live-sessions/:id",
    authenticate,
    async (request, response) => {
      const { id } = parseInput(idParametersSchema, request.params);
      const { reason } = parseInput(endRequestSchema, request.query);
      await endLiveSession(database, getSession(request).userId, id, reason);
      response.sendStatus(204);
    },
  );

  router.get("/invites", authenticate, async (request, response) => {
    const { userId } = getSession(request);
    response.json({ invites: await listReceivedInvites(database, userId) });
  });

  router.delete("/invites/:id", authenticate, async (request, response) => {
    const { id } = parseInput(idParametersSchema, request.params);
    await cancelInvite(database, getSession(request).userId, id);
    response.sendStatus(204);
  });

  router.get("/blocked-users", authenticate, async (request, response) => {
    const { userId } = getSession(request);
    response.json({ users: await listBlockedUsers(database, userId) });
  });

  router.put("/blocked-users/:id", authenticate, async (request, response) => {
    const { id } = parseInput(idParametersSchema, request.params);
    await blockUser(database, getSession(request).userId, id);
    response.sendStatus(204);
  });

  router.delete(
    "/blocked-users/:id",
    authenticate,
    async (request, response) => {
      const { id } = parseInput(idParametersSchema, request.params);
      await unblockUser(database, getSession(request).userId, id);
      response.sendStatus(204);
    },
  );

  return {
    router,
    exportSections: {
      liveSessions: (user) => exportLiveSessions(database, user.id),
      invites: (user) => listReceivedInvites(database, user.id),
      blockedUsers: (user) => listBlockedUsers(database, user.id),
    },
    prepareAccountDeletion: (transaction, user) =>
      deleteInvitesTo(transaction, user.email),
    async deleteExpiredRows() {
      await endExpiredSessions(database);
      await deleteOldSessions(database);
    },
    closeConnections: socketServer.closeConnections,
    async close() {
      await Promise.all([socketServer.close(), inviteMailer.close()]);
    },
  };
}
