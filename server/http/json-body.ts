import express, { type RequestHandler } from "express";
import { ApiError } from "./api-error";

const MAX_BODY_BYTES = 1024 * 1024;
/** zod reports each invalid element before it checks an array's length, which can take seconds. */
const MAX_ARRAY_LENGTH = 10_000;

const parseJson = express.json({ limit: MAX_BODY_BYTES });

/** The parser's own messages quote the body. */
function convertParserError({ status }: { status?: number }): ApiError {
  return status === 413
    ? new ApiError(
        413,
        "body_too_large",
        `body: Expected at most ${MAX_BODY_BYTES} bytes`,
      )
    : new ApiError(
        400,
        "invalid_request",
        "body: Expected a JSON object in UTF-8",
      );
}

function findArrayLengthError(body: object = {}): ApiError | undefined {
  const fields = Array.isArray(body) ? { body } : body;
  const [name] =
    Object.entries(fields).find(
      ([, value]) => Array.isArray(value) && value.length > MAX_ARRAY_LENGTH,
    ) ?? [];
  if (name === undefined) return undefined;
  return new ApiError(
    400,
    "invalid_request",
    `${name}: No array may exceed ${MAX_ARRAY_LENGTH} elements`,
  );
}

/** Parses a JSON body of bounded size into `request.body`. */
export const parseJsonBody: RequestHandler = (request, response, next) => {
  parseJson(request, response, (error) => {
    next(
      error ? convertParserError(error) : findArrayLengthError(request.body),
    );
  });
};
