import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import websocket from '@fastify/websocket';
import {ApiError, SECOND} from '@hayamimi/core';
import Fastify, {type FastifyBaseLogger, type FastifyInstance} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import {sql} from 'kysely';
import {join} from 'node:path';
import type {Context} from '../context';
import {authenticate} from './authenticate';
import {drainConnectionsOnClose} from './drain';
import {sendError} from './errors';
import {serveOpenApi} from './openApi';
import {warnOfUntrustedProxy} from './proxyWarning';
import {acceptEmptyBodies, discardOversizedBodies} from './requestBodies';
import {API_ROUTES} from './routes';
import {securityHeaders} from './securityHeaders';

const MAX_BODY_BYTES = 64 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 1024;

interface AppOptions {
  /** The built web console. */
  consoleDirectory?: string;
  isReady(): boolean;
}

export async function buildApp(context: Context, options: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    trustProxy: context.config.TRUST_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60 * SECOND,
    routerOptions: {maxParamLength: 512},
    frameworkErrors: sendError,
  });
  drainConnectionsOnClose(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is nothing at this address.');
  });

  app.get('/healthz', {logLevel: 'warn'}, async () => ({status: 'ok'}));
  app.get('/readyz', {logLevel: 'warn'}, async (_request, reply) => {
    await sql`select 1`.execute(context.db);
    return options.isReady() ? {status: 'ready'} : reply.code(503).send({status: 'starting'});
  });

  if (context.config.ROLE !== 'worker') {
    await serveProduct(app, context, options);
  }
  return app;
}

async function serveProduct(app: FastifyInstance, context: Context, options: AppOptions) {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  acceptEmptyBodies(app);
  discardOversizedBodies(app);
  warnOfUntrustedProxy(app);

  await app.register(helmet, securityHeaders);
  await app.register(compress, {encodings: ['gzip'], globalDecompression: false});
  await app.register(cookie);
  await app.register(websocket, {
    options: {maxPayload: MAX_SOCKET_MESSAGE_BYTES},
    // A client's broken frame is not the server's error.
    errorHandler: (_error, socket) => socket.terminate(),
  });
  await serveOpenApi(app);
  app.decorateRequest('session', null);
  app.addHook('onRequest', authenticate(context));

  for (const routes of API_ROUTES) {
    await app.register(async scope => routes(scope, context));
  }
  if (options.consoleDirectory) {
    await serveConsole(app, options.consoleDirectory);
  }
}

async function serveConsole(app: FastifyInstance, consoleDirectory: string) {
  await app.register(serveStatic, {
    root: consoleDirectory,
    wildcard: false,
    setHeaders(reply, filePath) {
      // Vite puts a content hash in the name of every file in this directory.
      if (filePath.startsWith(join(consoleDirectory, 'assets'))) {
        reply.header('cache-control', 'public, max-age=31536000, immutable');
      }
    },
  });
}
