import type {Services} from '@hayamimi/server/context';
import {createConnector} from '@hayamimi/server/marketplaces/connector/connector';
import {createSimulator} from '../simulator/simulator';
import {Inbox} from './inbox';
import {LocalPushGateway} from './localPushGateway';
import {LocalStore} from './localStore';
import type {DevOptions} from './options';
import {openTestClock} from './testClock';
import {createTestLogins} from './testLogins';

// With generated traffic no feed is quiet for this long, unless it is set to freeze.
const FROZEN_AFTER_SECONDS = 180;

export type StandIns = Awaited<ReturnType<typeof createStandIns>>;

/** The outside world, on this machine. */
export async function createStandIns({databaseUrl, seed, simulator}: DevOptions) {
  const clock = await openTestClock(databaseUrl);
  const pacing = {
    frozenAfterSeconds: seed ? FROZEN_AFTER_SECONDS : undefined,
    ...simulator?.pacing,
  };
  return {
    clock,
    simulator: createSimulator(clock, {...simulator, pacing}),
    gateway: new LocalPushGateway(clock),
    store: new LocalStore(clock),
    inbox: new Inbox(clock),
    logins: await createTestLogins(clock),
  };
}

/** The simulator must be listening. */
export const servicesOf = ({
  clock,
  simulator,
  gateway,
  store,
  inbox,
  logins,
}: StandIns): Services => ({
  clock,
  sources: simulator.profiles().map(profile => createConnector(profile, {})),
  identity: logins.providers,
  push: gateway,
  purchases: store,
  mail: inbox.senderFor('mail'),
  sms: inbox.senderFor('sms'),
});
