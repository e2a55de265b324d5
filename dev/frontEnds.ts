import {join} from 'node:path';
import {
  build,
  createLogger,
  createServer,
  preview,
  type InlineConfig,
  type Logger,
  type ServerOptions,
} from 'vite';

export const FRONT_ENDS = ['preview', 'console'] as const;
export type FrontEnd = (typeof FRONT_ENDS)[number];

interface Backend {
  apiUrl: string;
  devUrl: string;
}

const HOST = '127.0.0.1';

export const localUrl = (port: number) => `http://${HOST}:${port}`;

const configOf = (name: FrontEnd): InlineConfig => ({
  root: join(import.meta.dirname, name),
  configFile: join(import.meta.dirname, name, 'vite.config.mts'),
  cacheDir: join(import.meta.dirname, '../node_modules/.vite', name),
  clearScreen: false,
  logLevel: 'error',
});

/** The backend sends no CORS headers, so a front end reaches it through its own address. */
const listenOn = (port: number, {apiUrl, devUrl}: Backend): ServerOptions => ({
  host: HOST,
  port,
  strictPort: true,
  proxy: {
    '/v1/': {target: apiUrl, ws: true},
    '/dev/': {target: devUrl, ws: true, rewrite: path => path.slice('/dev'.length)},
  },
});

/** The proxy otherwise prints a stack trace for each socket that a closing tab drops. */
function createErrorLogger(): Logger {
  const logger = createLogger('error', {allowClearScreen: false});
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!message.includes('ws proxy')) {
      logError(message, options);
    }
  };
  return logger;
}

/** Serves a front end from its source, reloading on every edit. */
export async function startFrontEnd(name: FrontEnd, port: number, backend: Backend) {
  const server = await createServer({
    ...configOf(name),
    customLogger: createErrorLogger(),
    server: listenOn(port, backend),
  });
  return server.listen();
}

export const buildFrontEnd = (name: FrontEnd, outDir: string) =>
  build({...configOf(name), build: {outDir, emptyOutDir: true, reportCompressedSize: false}});

/** Serves what `buildFrontEnd` wrote. */
export const serveFrontEnd = (name: FrontEnd, outDir: string, port: number, backend: Backend) =>
  preview({
    ...configOf(name),
    // The proxy reports every socket that a closing page drops.
    logLevel: 'silent',
    build: {outDir},
    preview: listenOn(port, backend),
  });
