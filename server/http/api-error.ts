import type { ErrorDetails } from "@roundway/core/schemas/api-error";

/** Thrown by a handler to reply with `status` and `{error: {code, message, ...details}}`. */
export class ApiError extends Error {
  readonly headers: Record<string, string> = {};

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName: string) {
    super(404, "not_found", `${resourceName} not found`);
  }
}

export class UnauthorizedError extends ApiError {
  constructor() {
    super(
      401,
      "unauthorized",
      "The bearer token is missing, expired or revoked",
    );
    this.headers["WWW-Authenticate"] = "Bearer";
  }
}

export class LimitReachedError extends ApiError {
  constructor(maxCount: number, unit: string) {
    super(
      422,
      "limit_reached",
      `An account can hold at most ${maxCount} ${unit}`,
    );
  }
}
