import express, { type RequestHandler } from "express";
import { ApiError } from "./api-error";

const MAX_BODY_BYTES = 1024 * 1024;

const parseJson = express.json({ limit: MAX_BODY_BYTES });

/** Parses a JSON body into `request.body`. The errors do not quote the body, as the parser's own do. */
export const parseJsonBody: RequestHandler = (request, response, next) => {
  parseJson(request, response, (error?: { status?: number }) => {
    if (!error) return next();
    next(
      error.status === 413
        ? new ApiError(
            413,
            "body_too_large",
            `body: Expected at most ${MAX_BODY_BYTES} bytes`,
          )
        : new ApiError(
            400,
            "invalid_request",
            "body: Expected a JSON object in UTF-8",
          ),
    );
  });
};
