import {
  ApiError,
  CONSOLE_CODE_LENGTH,
  CONSOLE_CODE_LIFETIME_MS,
  normalizeConsoleCode,
} from '@hayamimi/core';
import {randomInt} from 'node:crypto';
import type {Context} from '../context';
import {dateOn} from '../runtime/clock';
import {sha256} from '../runtime/secrets';

// Without 0/O/Q/D, 1/I/L, 2/Z, 5/S, 6/G, 8/B and U/V.
const ALPHABET = '3479ACEFHJKMNPRTWXY';

const hashOf = (code: string) => sha256(normalizeConsoleCode(code));

const refusal = () =>
  new ApiError('invalid_code', 'This code is wrong, used or expired. Get a new one in the app.');

export async function issueCode({db, clock}: Context, accountId: string) {
  const pick = () => ALPHABET[randomInt(ALPHABET.length)];
  const code = Array.from({length: CONSOLE_CODE_LENGTH}, pick).join('');
  const stored = {codeHash: hashOf(code), expiresAt: dateOn(clock, CONSOLE_CODE_LIFETIME_MS)};
  await db
    .insertInto('consoleCodes')
    .values({...stored, accountId})
    .onConflict(conflict => conflict.column('accountId').doUpdateSet(stored))
    .execute();
  return {code, expiresAt: stored.expiresAt.toISOString()};
}

export async function requireOwnCode({db, clock}: Context, accountId: string, code: string) {
  await db
    .selectFrom('consoleCodes')
    .select('accountId')
    .where(eb => eb.and({accountId, codeHash: hashOf(code)}))
    .where('expiresAt', '>', dateOn(clock))
    .executeTakeFirstOrThrow(refusal);
}

/** Spends a code. Returns the account that it signs in to. */
export async function redeemCode({db, clock}: Context, code: string): Promise<string> {
  const {accountId} = await db
    .deleteFrom('consoleCodes')
    .where('codeHash', '=', hashOf(code))
    .where('expiresAt', '>', dateOn(clock))
    .returning('accountId')
    .executeTakeFirstOrThrow(refusal);
  return accountId;
}
