import {endpoints} from '@hayamimi/core';
import {api} from '../services/api';
import {services} from '../services/registry';
import {setAccount, useAccount} from '../stores/account';
import {oneAtATime} from '../stores/oneAtATime';
import {useSession} from '../stores/session';

let registered: {pushToken: string; session: string | null} | undefined;

/** Registering again in a new session takes the token from the account that the phone has left. */
export const registerPushToken = oneAtATime(async () => {
  const pushToken = await services().push?.registerToken();
  const session = useSession.getState().token;
  const isKnown = session && registered?.session === session && registered.pushToken === pushToken;
  if (pushToken && !isKnown) {
    await api(endpoints.registerPushToken, {body: {token: pushToken}});
    registered = {pushToken, session};
  }
});

/** Quiet hours follow the phone as it travels. */
export async function reportTimeZone(): Promise<void> {
  const settings = useAccount.getState().account?.notifications;
  const timeZone = services().locale.timeZone();
  if (settings && settings.timeZone !== timeZone) {
    setAccount(await api(endpoints.saveNotificationSettings, {body: {...settings, timeZone}}));
  }
}
