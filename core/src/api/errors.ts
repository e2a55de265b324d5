import {z} from 'zod';
import {conditionSchema} from '../condition';

/** Every error the API can give, with its HTTP status. */
export const ERROR_STATUS = {
  bad_request: 400,
  unauthorized: 401,
  invalid_code: 401,
  invalid_identity: 401,
  forbidden: 403,
  active_limit: 403,
  condition_limit: 403,
  pro_required: 403,
  not_found: 404,
  version_conflict: 409,
  purchase_in_use: 409,
  ticket_expired: 410,
  too_large: 413,
  unsupported_type: 415,
  invalid: 422,
  purchase_rejected: 422,
  rate_limited: 429,
  internal: 500,
  not_configured: 501,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

const errorDetailsSchema = z.object({
  /** With `version_conflict`: the server's copy. */
  current: conditionSchema.optional(),
  /** With `rate_limited`. */
  retryAfterSeconds: z.int().optional(),
});
type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorReplySchema = z.object({
  error: errorDetailsSchema.extend({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
  }),
});

/** A refusal by the API. The server throws it, and the client throws the same on its side. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

export const isApiError = (error: unknown, code: ErrorCode): error is ApiError =>
  error instanceof ApiError && error.code === code;

/** The backend did not answer: no network, too slow, or a proxy or Wi-Fi portal spoke instead. */
export class UnreachableError extends Error {
  constructor(cause: unknown) {
    super('The server could not be reached.');
    Object.assign(this, {name: 'UnreachableError', cause});
  }
}
