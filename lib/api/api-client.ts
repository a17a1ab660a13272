import { apiErrorBodySchema } from "@roundway/core/schemas/api-error";
import { ApiError, ConnectionError } from "./errors";

export const REQUEST_TIMEOUT_MS = 10_000;

type HttpMethod = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

interface RequestOptions {
  body?: unknown;
  signal?: AbortSignal;
}

export interface Credentials {
  getToken(): Promise<string>;
  /** Called when the server reports that `token` is invalid. */
  reportInvalidToken(token: string): void;
}

export interface ApiClient {
  /** Throws `ApiError` or `ConnectionError`. */
  requestJson<Reply = void>(
    method: HttpMethod,
    path: string,
    options?: RequestOptions,
  ): Promise<Reply>;
}

/** A body that is not JSON came from a proxy or a captive portal, not from the server. */
function parseReply(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ConnectionError("The reply body is not JSON", { cause });
  }
}

async function fetchText(
  url: string,
  init: RequestInit,
  signal?: AbortSignal,
): Promise<{ status: number; text: string }> {
  if (signal?.aborted)
    throw new ConnectionError(`${init.method} request was aborted`);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener("abort", abortRequest);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    throw new ConnectionError(`${init.method} request received no reply`, {
      cause,
    });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
}

export function createApiClient(
  apiUrl: string,
  credentials?: Credentials,
): ApiClient {
  async function requestJson<Reply>(
    method: HttpMethod,
    path: string,
    options: RequestOptions = {},
  ): Promise<Reply> {
    const token = await credentials?.getToken();
    const headers: Record<string, string> = {};
    if (token) headers.Authorization = `Bearer ${token}`;
    if (options.body !== undefined)
      headers["Content-Type"] = "application/json";
    const { status, text } = await fetchText(
      apiUrl + path,
      { method, headers, body: JSON.stringify(options.body) },
      options.signal,
    );
    if (status === 204) return undefined as Reply;
    if (status < 300) {
      // This rejects after a sign-out, so that the caller stores nothing of an erased account.
      await credentials?.getToken();
      return parseReply(text) as Reply;
    }

    const reply = apiErrorBodySchema.safeParse(parseReply(text));
    if (!reply.success)
      throw new ConnectionError(`Status ${status} came without an error body`);
    if (status === 401 && token) credentials?.reportInvalidToken(token);
    throw new ApiError(status, reply.data.error);
  }
  return { requestJson };
}
