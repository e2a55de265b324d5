import {MAX_PUSH_BYTES, type PushPayload, type PushSender} from '@hayamimi/core';
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';

/** A `PushGateway`'s sending side, with the means to stage what it must cope with. */
export interface PushSenderRig {
  sender: PushSender;
  /** Sets up a phone, and returns its token and the list that its pushes arrive in. */
  addPhone(): Promise<{token: string; received: PushPayload[]}>;
  /** A token that the push service once knew. */
  deadToken(): Promise<string>;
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
export function testPushSender(setUp: () => Promise<PushSenderRig>): void {
  test("a push reaches the given tokens' phones, unchanged, and no other", async () => {
    const rig = await setUp();
    const phones = [await rig.addPhone(), await rig.addPhone()];
    const bystander = await rig.addPhone();
    const payload = summary();
    await rig.sender.send(
      ACCOUNT_ID,
      payload,
      phones.map(({token}) => token),
    );
    await expect.poll(() => phones.map(({received}) => received)).toEqual([[payload], [payload]]);
    expect(bystander.received).toEqual([]);
  });

  test('an account without a token is not an error', async () => {
    const {sender} = await setUp();
    expect(await sender.send(ACCOUNT_ID, summary(), [])).toEqual({deadTokens: []});
  });

  test('a dead token is reported, and does not keep the push from the others', async () => {
    const rig = await setUp();
    const [dead, phone] = [await rig.deadToken(), await rig.addPhone()];
    expect(await rig.sender.send(ACCOUNT_ID, summary(), [dead, phone.token])).toEqual({
      deadTokens: [dead],
    });
    await expect.poll(() => phone.received).toHaveLength(1);
  });

  test('a send that the service has not accepted rejects', async () => {
    const rig = await setUp();
    const {token} = await rig.addPhone();
    await expect(
      rig.sender.send(ACCOUNT_ID, summary('x'.repeat(MAX_PUSH_BYTES)), [token]),
    ).rejects.toThrow();
    await rig.breakService();
    await expect(rig.sender.send(ACCOUNT_ID, summary(), [token])).rejects.toThrow();
  });
}
