import {MINUTE, SECOND, type NotificationSettings, type PushPayload} from '@hayamimi/core';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {backoffMs} from '../runtime/backoff';

export const SEND_TIMEOUT_MS = 8 * SECOND;

/** A claimed push falls due again after this long, in case its dispatcher has died. */
export const CLAIM_MS = 30 * SECOND;

export const retryAt = (attempts: number, now: number): Date =>
  new Date(now + backoffMs(attempts, 5 * MINUTE));

/** What a claim reads about the account, in a query that has `accounts` in scope. */
export interface Recipient {
  notifications: NotificationSettings;
  tokens: string[];
}

export const PUSH_TOKENS = sql<string[]>`array(
  select push_token from sessions where account_id = accounts.id and push_token is not null
)`;

/** A claimed push, with the outbox rows that it stands for. */
export interface Delivery<Row> {
  payload: PushPayload;
  tokens: string[];
  rows: Row[];
}

export interface Attempt<Row> extends Delivery<Row> {
  /** `noGateway` is final: open apps have had the push, and nothing can take it to closed ones. */
  result: 'accepted' | 'refused' | 'noGateway';
  at: number;
}

/** A table of pushes to send. */
export interface Outbox<Row> {
  name: string;
  /** Takes what is due. Null when nothing was. A row may need no push, so the list can be empty. */
  claim(tx: Db, limit: number): Promise<Delivery<Row>[] | null>;
  settle(attempts: Attempt<Row>[]): Promise<void>;
}
