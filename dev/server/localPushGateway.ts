import {MAX_PUSH_BYTES, type PushPayload, type PushReceipt, type PushSender} from '@hayamimi/core';
import type {Clock} from '@hayamimi/server/runtime/clock';
import {EventEmitter} from 'node:events';

/** The push service, in memory. */
export class LocalPushGateway implements PushSender {
  /** Every accepted send, in order. */
  readonly sent: (PushPayload & {sentAt: string})[] = [];
  /** Emits each accepted push under every token that it was sent to. */
  readonly devices = new EventEmitter<Record<`token ${string}`, [PushPayload]>>();
  readonly deadTokens = new Set<string>();
  failing = false;

  constructor(private readonly clock: Clock) {}

  async send(
    _accountId: string,
    payload: PushPayload,
    tokens: readonly string[],
  ): Promise<PushReceipt> {
    if (this.failing) {
      throw new Error('The gateway is set to refuse sends');
    }
    if (Buffer.byteLength(JSON.stringify(payload)) > MAX_PUSH_BYTES) {
      throw new Error('The payload is too large');
    }
    this.sent.push({...payload, sentAt: new Date(this.clock.now()).toISOString()});
    const isDead = (token: string) => this.deadTokens.has(token);
    tokens
      .filter(token => !isDead(token))
      .forEach(token => this.devices.emit(`token ${token}`, payload));
    return {deadTokens: tokens.filter(isDead)};
  }
}
