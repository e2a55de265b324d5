import {MAX_PUSH_BYTES, type PushPayload, type PushSender} from '@hayamimi/core';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

/** A `PushGateway`'s sending side, with controls for the state that each test needs. */
export interface PushSenderHarness {
  sender: PushSender;
  /** Sets up a phone, and returns its token and the list that its pushes arrive in. */
  addPhone(): Promise<{token: string; received: PushPayload[]}>;
  /** A token that the push service once knew. */
  createDeadToken(): Promise<string>;
  breakService(): Promise<void>;
}

const ACCOUNT_ID = randomUUID();

const summary = (keyword = 'ニコン <b>F3</b> 𠮷'): PushPayload => ({
  id: randomUUID(),
  accountId: ACCOUNT_ID,
  kind: 'summary',
  quiet: true,
  count: 6,
  lowestPriceJpy: null,
  keywords: [keyword],
});

/** What the dispatcher relies on. Call it from a test file. */
export function describePushSender(
  name: string,
  createHarness: () => Promise<PushSenderHarness>,
): void {
  describe(`${name} as a PushSender`, () => {
    test("a push reaches the given tokens' phones, unchanged, and no other", async () => {
      const harness = await createHarness();
      const phones = [await harness.addPhone(), await harness.addPhone()];
      const otherPhone = await harness.addPhone();
      const payload = summary();
      await harness.sender.send(
        ACCOUNT_ID,
        payload,
        phones.map(({token}) => token),
      );
      await expect.poll(() => phones.map(({received}) => received)).toEqual([[payload], [payload]]);
      expect(otherPhone.received).toEqual([]);
    });

    test('a push that is sent again under the same id is accepted', async () => {
      const {sender, addPhone} = await createHarness();
      const {token} = await addPhone();
      const payload = summary();
      await sender.send(ACCOUNT_ID, payload, [token]);
      expect(await sender.send(ACCOUNT_ID, payload, [token])).toEqual({deadTokens: []});
    });

    test('an account without a token is not an error', async () => {
      const {sender} = await createHarness();
      expect(await sender.send(ACCOUNT_ID, summary(), [])).toEqual({deadTokens: []});
    });

    test('a dead token is reported, and does not keep the push from the others', async () => {
      const harness = await createHarness();
      const [dead, phone] = [await harness.createDeadToken(), await harness.addPhone()];
      expect(await harness.sender.send(ACCOUNT_ID, summary(), [dead, phone.token])).toEqual({
        deadTokens: [dead],
      });
      await expect.poll(() => phone.received).toHaveLength(1);
    });

    test('a send that the service has not accepted rejects', async () => {
      const harness = await createHarness();
      const {token} = await harness.addPhone();
      await expect(
        harness.sender.send(ACCOUNT_ID, summary('x'.repeat(MAX_PUSH_BYTES)), [token]),
      ).rejects.toThrow();
      await harness.breakService();
      await expect(harness.sender.send(ACCOUNT_ID, summary(), [token])).rejects.toThrow();
    });
  });
}
