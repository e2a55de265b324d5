import type {FastifyInstance} from 'fastify';

/** Logs one warning when a request arrives through a proxy that `TRUST_PROXY` does not list. */
export function warnOfUntrustedProxy(app: FastifyInstance): void {
  let hasWarned = false;
  app.addHook('onRequest', async request => {
    const {remoteAddress} = request.socket;
    const forwardedFor = request.headers['x-forwarded-for'];
    const isHeaderIgnored = forwardedFor !== remoteAddress && request.ip === remoteAddress;
    if (!hasWarned && forwardedFor && isHeaderIgnored) {
      hasWarned = true;
      request.log.warn(
        `X-Forwarded-For from ${remoteAddress} is ignored. If that is your proxy, add it to TRUST_PROXY, or all clients share one rate limit`,
      );
    }
  });
}
