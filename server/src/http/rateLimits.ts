import {ApiError, HOUR, MINUTE, SECOND} from '@hayamimi/core';
import {mapValues} from 'es-toolkit';
import type {FastifyRequest} from 'fastify';
import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {sha256} from '../runtime/secrets';

// Many phones share a carrier's address, so an address gets more than an account does.
const LIMITS = {
  signUp: {perMs: HOUR, address: 20},
  search: {perMs: MINUTE, account: 60, address: 300},
  itemRead: {perMs: MINUTE, account: 60, address: 300},
  priceAnalysis: {perMs: MINUTE, account: 20, address: 100},
  bulkChange: {perMs: MINUTE, account: 120, address: 600},
  support: {perMs: HOUR, account: 5, address: 25},
  testAlert: {perMs: 10 * MINUTE, account: 10},
  proofCheck: {perMs: 10 * MINUTE, account: 20, address: 100},
  codeIssue: {perMs: 10 * MINUTE, account: 20},
  codeSend: {perMs: HOUR, account: 5, address: 20, recipient: 5},
  consoleSignIn: {perMs: 10 * MINUTE, address: 10},
};

type Subject = 'account' | 'address' | 'recipient';

export interface RateLimits {
  /** Counts one use, or refuses with `rate_limited`. The count is shared by all processes. */
  spend(action: keyof typeof LIMITS, request: FastifyRequest, recipient?: string): Promise<void>;
}

/** One IPv6 customer holds a whole /64. */
function networkOf(ip: string): string {
  const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : ip;
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : String(address);
}

export function createRateLimits(pool: pg.Pool, scale: number): RateLimits {
  const limiters = mapValues(LIMITS, ({perMs, ...allowances}, action) =>
    Object.entries(allowances).map(([subject, allowance]) => ({
      subject: subject as Subject,
      limiter: new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: `${action}:${subject}`,
        points: Math.ceil(allowance * scale),
        duration: perMs / SECOND,
      }),
    })),
  );

  return {
    async spend(action, request, recipient) {
      const keys = {account: request.session?.accountId, address: networkOf(request.ip), recipient};
      try {
        // In turn, so that an account past its limit stops using up its neighbours' allowance.
        for (const {subject, limiter} of limiters[action]) {
          await limiter.consume(sha256(String(keys[subject])));
        }
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) {
          throw refusal;
        }
        const retryAfterSeconds = Math.max(1, Math.ceil(refusal.msBeforeNext / SECOND));
        const message = `Too many requests. Try again in ${retryAfterSeconds} seconds.`;
        throw new ApiError('rate_limited', message, {retryAfterSeconds});
      }
    },
  };
}
