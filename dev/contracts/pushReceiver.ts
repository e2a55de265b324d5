import type {PushPayload, PushReceiver} from '@hayamimi/core';
import {randomUUID} from 'node:crypto';
import {describe, expect, onTestFinished, test} from 'vitest';

export interface PushReceiverHarness {
  receiver: PushReceiver;
  /** Sends through the push service, as the server would. */
  send(token: string, payload: PushPayload): Promise<unknown>;
}

const silentPush = (): PushPayload => ({kind: 'silent', id: randomUUID(), accountId: randomUUID()});

/** What the app relies on in any `PushReceiver`. `start` gives a new installation. */
export function describePushReceiver(
  name: string,
  start: () => PushReceiverHarness | Promise<PushReceiverHarness>,
) {
  async function listen({receiver, send}: PushReceiverHarness) {
    const token = String(await receiver.registerToken());
    const heard: PushPayload[] = [];
    const stop = receiver.onSilentPush(payload => void heard.push(payload));
    onTestFinished(stop);
    /** Sends until the push is heard, since a receiver may take a moment to connect. */
    const deliver = (payload: PushPayload) =>
      expect.poll(() => send(token, payload).then(() => heard)).toContainEqual(payload);
    return {heard, stop, deliver};
  }

  describe(`${name} as a PushReceiver`, () => {
    test('gives the same token each time it is asked', async () => {
      const {receiver} = await start();
      const token = await receiver.registerToken();
      expect(token).toMatch(/^\S{1,1024}$/);
      expect(await receiver.registerToken()).toBe(token);
    });

    test('hands over an alert unchanged, with its numbers, nulls and Japanese', async () => {
      const {deliver} = await listen(await start());
      await deliver({
        ...silentPush(),
        kind: 'new_listing',
        quiet: false,
        itemId: 'A:1',
        title: '美品 ニコン <F3> 📷',
        priceJpy: 12_800,
        marketplaceName: 'A',
        imageUrl: null,
        endsAt: null,
        keywords: ['ニコン', 'F3'],
        percentBelowGoing: null,
      });
    });

    test("does not hear another installation's pushes", async () => {
      const [mine, theirs] = [await listen(await start()), await listen(await start())];
      const forThem = silentPush();
      await mine.deliver(silentPush());
      await theirs.deliver(forThem);
      await mine.deliver(silentPush());
      expect(mine.heard).not.toContainEqual(forThem);
    });

    test('a handler that has stopped listening hears no more', async () => {
      const harness = await start();
      const first = await listen(harness);
      await first.deliver(silentPush());
      first.stop();
      const later = silentPush();
      await (await listen(harness)).deliver(later);
      expect(first.heard).not.toContainEqual(later);
    });
  });
}
