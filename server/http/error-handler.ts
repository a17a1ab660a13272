import { STATUS_CODES } from "node:http";
import type { ApiErrorBody } from "@roundway/core/schemas/api-error";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";
import { isDatabaseUnavailable, isMissingUserError } from "../database/errors";
import { ApiError, UnauthorizedError } from "./api-error";

/** An error of Express itself, such as an undecodable path or an unsatisfiable range. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isMissingUserError(error)) return new UnauthorizedError();
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status) {
    const code = status === 404 ? "not_found" : "invalid_request";
    return new ApiError(status, code, STATUS_CODES[status] ?? "Bad Request");
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, "unavailable", "The database is unavailable");
  }
  return new ApiError(500, "internal_error", "Internal server error");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    if (response.destroyed) return;
    const { status, code, message, details, headers } =
      convertToApiError(error);
    if (status >= 500 && !(error instanceof ApiError)) {
      logger.error({ error }, "Request failed");
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const body: ApiErrorBody = { error: { code, message, ...details } };
    response
      .status(status)
      .set({ ...headers, "Cache-Control": "no-store" })
      .type("json")
      .json(body);
  };
}
