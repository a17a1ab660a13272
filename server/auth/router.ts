import {
  codeRequestSchema,
  codeVerificationSchema,
  revocationRequestSchema,
} from "@roundway/core/schemas/auth";
import { Router } from "express";
import { parseInput } from "../http/validation";
import type { ServerContext, ServerModule } from "../module";
import { getClientKey } from "../rate-limits/client-key";
import { deleteExpiredCounters } from "../rate-limits/rate-limiter";
import { sendSignInCode, signInWithCode } from "./email-sign-in";
import { getSession, requireSession } from "./require-session";
import { deleteExpiredSessions, deleteSession, listSessions } from "./sessions";
import { deleteCode, deleteExpiredCodes } from "./sign-in-codes";

export function createAuthModule(context: ServerContext): ServerModule {
  const { database, rateLimiter, settings } = context;
  const router = Router();

  router.post("/auth/code", async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await rateLimiter.consumeQuota(
      "codeRequestsPerClient",
      getClientKey(request),
    );
    await sendSignInCode(context, email);
    response.sendStatus(204);
  });

  router.post("/auth/verify", async (request, response) => {
    const signInCode = parseInput(codeVerificationSchema, request.body);
    await rateLimiter.consumeQuota(
      "signInAttemptsPerClient",
      getClientKey(request),
    );
    response.json(await signInWithCode(context, signInCode));
  });

  router.delete(
    "/auth/session",
    requireSession(database),
    async (request, response) => {
      await deleteSession(database, getSession(request).id);
      response.sendStatus(204);
    },
  );

  // Needs no token, so that a device that signs out offline does not have to keep one.
  router.post("/auth/revoke", async (request, response) => {
    const { signInId } = parseInput(revocationRequestSchema, request.body);
    await deleteSession(database, signInId);
    response.sendStatus(204);
  });

  return {
    router,
    exportSections: { sessions: (user) => listSessions(database, user.id) },
    prepareAccountDeletion: (transaction, user) =>
      deleteCode(transaction, settings.authSecret, user.email),
    async deleteExpiredRows() {
      await deleteExpiredCodes(database);
      await deleteExpiredSessions(database);
      await deleteExpiredCounters(database);
    },
  };
}
