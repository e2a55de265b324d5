import {errorCodes, type FastifyInstance} from 'fastify';
import {finished} from 'node:stream/promises';

const MAX_DISCARDED_BYTES = 100 * 1024 * 1024;

/**
 * Treats an empty body as no body, whatever its Content-Type. HTTP clients label a POST without
 * data as JSON or, like axios and curl, as a form.
 */
export function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) => (text === '' ? done(null, undefined) : parseJson(request, text, done)),
  );
  app.addContentTypeParser<Buffer>('*', {parseAs: 'buffer'}, (_request, bytes, done) =>
    done(bytes.length === 0 ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE(), undefined),
  );
}

/**
 * Reads an oversized body to its end, without storing it, before the 413 is sent. Fastify closes
 * the connection with that response, and a client that is still uploading sees only a reset.
 */
export function discardOversizedBodies(app: FastifyInstance): void {
  app.addHook('onError', async (request, _reply, error) => {
    // A chunked body declares no length. The server's `requestTimeout` bounds it.
    const declaredBytes = Number(request.headers['content-length'] ?? 0);
    const isTooLarge = error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE;
    if (isTooLarge && declaredBytes <= MAX_DISCARDED_BYTES) {
      // Rejects when the client aborts the upload, which needs no handling.
      await Promise.allSettled([finished(request.raw.resume())]);
    }
  });
}
