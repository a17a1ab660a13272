import { randomUUID } from "node:crypto";
import type { User } from "@roundway/core/schemas/user";
import { findOrCreateUser } from "@roundway/server/account/users";
import { createSession } from "@roundway/server/auth/sessions";
import type { Queryable } from "@roundway/server/database/pool";
import type { MailCatcher } from "../../dev/mail/mail-catcher";

export interface ApiReply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the text of any other content type. */
  body: any;
}

export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<ApiReply> {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "Content-Type": "application/json" }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }
  return {
    sendRequest,
    get: (path: string) => sendRequest("GET", path),
    post: (path: string, body?: unknown) => sendRequest("POST", path, body),
    put: (path: string, body?: unknown) => sendRequest("PUT", path, body),
    patch: (path: string, body?: unknown) => sendRequest("PATCH", path, body),
    delete: (path: string) => sendRequest("DELETE", path),
  };
}
export type ApiClient = ReturnType<typeof createApiClient>;

export interface TestAccount extends ApiClient {
  token: string;
  user: User;
}

export function generateEmail() {
  return `${randomUUID()}@roundway.test`;
}

/** Signs in through the e-mail code flow. The default address gives a new account. */
export async function signIn(
  server: { url: string; mailCatcher: MailCatcher },
  email = generateEmail(),
): Promise<TestAccount> {
  const client = createApiClient(server.url);
  await client.post("/auth/code", { email });
  const code = server.mailCatcher.listMessages(email)[0]?.code;
  const { status, body } = await client.post("/auth/verify", { email, code });
  if (status !== 200) {
    throw new Error(`Sign-in failed with ${status}: ${JSON.stringify(body)}`);
  }
  return { ...createApiClient(server.url, body.token), ...body };
}

/** Creates a signed-in account directly in the database, without the delay of an SMTP exchange. */
export async function createAccount(server: {
  url: string;
  database: Queryable;
}): Promise<TestAccount> {
  const user = await findOrCreateUser(server.database, generateEmail());
  const token = await createSession(server.database, user.id);
  return { ...createApiClient(server.url, token), token, user };
}

/** Reads all pages of the changes after `since` from the synced resource at `path`. */
export async function readAllChanges(
  client: ApiClient,
  path: string,
  since = 0,
) {
  const changes = {
    items: [] as any[],
    deletedIds: [] as string[],
    revision: since,
    pageCount: 0,
  };
  for (;;) {
    const { status, body } = await client.get(
      `${path}?since=${changes.revision}`,
    );
    if (status !== 200) throw new Error(`GET ${path} failed with ${status}`);
    changes.items.push(...body.items);
    changes.deletedIds.push(...body.deletedIds);
    changes.revision = body.revision;
    changes.pageCount++;
    if (!body.hasMore) return changes;
  }
}
