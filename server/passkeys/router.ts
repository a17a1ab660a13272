import { Router, type Request } from "express";
import {
  authenticateRequest,
  getSession,
  requireSession,
} from "../auth/require-session";
import { NotFoundError } from "../http/api-error";
import { idParametersSchema, parseInput } from "../http/validation";
import type { ServerContext, ServerModule } from "../module";
import { getClientKey } from "../rate-limits/client-key";
import {
  createAndroidAssetLinks,
  createAppleAssociation,
} from "./association-files";
import { deleteExpiredChallenges } from "./challenges";
import { deletePasskey, listPasskeys } from "./credentials";
import { createRegistrationOptions, registerPasskey } from "./registration";
import { createSignInOptions, signInWithPasskey } from "./sign-in";

export function createPasskeysModule(context: ServerContext): ServerModule {
  const { database, rateLimiter, settings } = context;
  const router = Router();
  const authenticate = requireSession(database);

  /** Returns the user's ID for a registration, which carries a token, and `null` for a sign-in. */
  async function authorizeCeremony(request: Request): Promise<string | null> {
    await rateLimiter.consumeQuota(
      "signInAttemptsPerClient",
      getClientKey(request),
    );
    if (!request.headers.authorization) return null;
    return (await authenticateRequest(database, request)).userId;
  }

  router.post("/auth/passkey/options", async (request, response) => {
    const userId = await authorizeCeremony(request);
    response.json(
      userId
        ? await createRegistrationOptions(context, userId)
        : await createSignInOptions(context),
    );
  });

  router.post("/auth/passkey/verify", async (request, response) => {
    const userId = await authorizeCeremony(request);
    response.json(
      userId
        ? await registerPasskey(context, userId, request.body)
        : await signInWithPasskey(context, request.body),
    );
  });

  router.get("/auth/passkeys", authenticate, async (request, response) => {
    const { userId } = getSession(request);
    response.json({ passkeys: await listPasskeys(database, userId) });
  });

  router.delete(
    "/auth/passkeys/:id",
    authenticate,
    async (request, response) => {
      const { id } = parseInput(idParametersSchema, request.params);
      if (!(await deletePasskey(database, getSession(request).userId, id))) {
        throw new NotFoundError("Passkey");
      }
      response.sendStatus(204);
    },
  );

  router.get(
    "/.well-known/apple-app-site-association",
    (_request, response) => {
      response.json(createAppleAssociation(settings));
    },
  );

  router.get("/.well-known/assetlinks.json", (_request, response) => {
    response.json(createAndroidAssetLinks(settings));
  });

  return {
    router,
    exportSections: { passkeys: (user) => listPasskeys(database, user.id) },
    deleteExpiredRows: () => deleteExpiredChallenges(database),
  };
}
