import type {FastifyRequest} from 'fastify';
import {pino, stdSerializers, type Logger} from 'pino';

export const createLogger = (level: string): Logger =>
  pino({
    level,
    serializers: {
      // No headers and no query string: they hold tokens and what people search for.
      req: ({method, url, ip}: FastifyRequest) => ({method, path: url.split('?')[0], ip}),
      // Libraries hang whole requests, rows and connections on their errors.
      err(error: Error) {
        const {type, message, stack, code} = stdSerializers.err(error);
        return {type, message, stack, code};
      },
    },
  });
