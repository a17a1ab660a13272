import type {
  ApiErrorBody,
  ErrorDetails,
} from "@roundway/core/schemas/api-error";

/** The server replied with an error status. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: ErrorDetails;

  constructor(
    status: number,
    { code, message, ...details }: ApiErrorBody["error"],
  ) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** No reply from the server arrived. The request may or may not have taken effect. */
export class ConnectionError extends Error {}
