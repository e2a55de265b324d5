import {ApiError, describeProblem, ERROR_STATUS, type ErrorCode} from '@hayamimi/core';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import pg from 'pg';
import {signedOutError} from '../accounts/sessions';

const MAX_LISTED_PROBLEMS = 10;
const FRAMEWORK_CODES: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

// Node's socket errors, and PostgreSQL's classes for connections, resources and shutdown.
const OUTAGE_CODE = /^(E[A-Z_]+$|08|53|57)/;
const OUTAGE_MESSAGE = /connection terminated|connection error|timeout exceeded/i;

function toApiError(error: FastifyError): ApiError {
  if (error.validation) {
    const problems = error.validation.slice(0, MAX_LISTED_PROBLEMS).map(problem => {
      const field = problem.instancePath.slice(1) || error.validationContext;
      return `${field}: ${describeProblem(problem.message ?? 'invalid')}`;
    });
    return new ApiError('invalid', problems.join(' '));
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(FRAMEWORK_CODES[error.statusCode] ?? 'bad_request', error.message);
  }
  // The account was deleted while this request ran.
  if (error instanceof pg.DatabaseError && error.constraint?.endsWith('account_id_fkey')) {
    return signedOutError();
  }
  return OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message)
    ? new ApiError('unavailable', 'The server is briefly unavailable. Try again.')
    : new ApiError('internal', 'Something went wrong on the server.');
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {code, message, details} = error instanceof ApiError ? error : toApiError(error);
  if (code === 'internal' || code === 'unavailable') {
    request.log.error({err: error}, 'A request failed');
  }
  if (details.retryAfterSeconds) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  reply.code(ERROR_STATUS[code]).send({error: {code, message, ...details}});
}
