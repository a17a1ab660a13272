import type { IncomingMessage } from "node:http";
import type { RequestHandler } from "express";
import type { Queryable } from "../database/pool";
import { UnauthorizedError } from "../http/api-error";
import { authenticateToken, type Session } from "./sessions";

const sessionsByRequest = new WeakMap<IncomingMessage, Session>();

/** Returns the session of the request's bearer token, or throws a 401. */
export async function authenticateRequest(
  database: Queryable,
  request: IncomingMessage,
): Promise<Session> {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const session = token && (await authenticateToken(database, token));
  if (!session) throw new UnauthorizedError();
  return session;
}

/** Creates middleware that replies 401 unless the request has a valid bearer token. */
export function requireSession(database: Queryable): RequestHandler {
  return async (request, _response, next) => {
    sessionsByRequest.set(
      request,
      await authenticateRequest(database, request),
    );
    next();
  };
}

export function getSession(request: IncomingMessage): Session {
  const session = sessionsByRequest.get(request);
  if (!session) throw new Error("requireSession must run before getSession");
  return session;
}
