import {errorCodes, type FastifyInstance} from 'fastify';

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
