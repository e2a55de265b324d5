import {ApiError} from '@hayamimi/core';
import {errorCodes, type FastifyInstance} from 'fastify';

/** Hands this scope's routes the body's bytes, whatever type the client calls them. */
export function acceptRawBodies(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', {parseAs: 'buffer'}, (_request, bytes, done) => done(null, bytes));
  // These wrap a file in text of their own, which would be read as keywords.
  app.addContentTypeParser(['multipart/form-data', 'application/json'], (_request, _body, done) =>
    done(new ApiError('unsupported_type', "Send the file's bytes as text/csv.")),
  );
  // No parser runs for an empty body that has no type.
  app.addHook('preValidation', async request => {
    request.body ??= new Uint8Array();
  });
  app.setErrorHandler(error => {
    throw error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE
      ? new ApiError('too_large', 'An import can be at most 5 MB. Split the file.')
      : error;
  });
}
