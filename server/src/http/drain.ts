import type {FastifyInstance} from 'fastify';

/**
 * Makes `app.close()` resolve as soon as the last in-flight response is sent. Node closes only the
 * connections that are idle when `close` is called, and waits out the keep-alive timeout on the rest.
 */
export function drainConnectionsOnClose(app: FastifyInstance): void {
  let inFlightCount = 0;
  let isClosing = false;

  const closeIfDrained = () => {
    if (isClosing && inFlightCount === 0) {
      app.server.closeAllConnections();
    }
  };

  app.server.on('request', (_request, response) => {
    inFlightCount++;
    response.once('close', () => {
      inFlightCount--;
      closeIfDrained();
    });
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    closeIfDrained();
  });
}
