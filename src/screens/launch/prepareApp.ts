import {listenForPushes} from '../../alerts/listenForPushes';
import {followLanguage} from '../../i18n';
import {reportError} from '../../services/registry';
import type {Services} from '../../services/types';
import {loadStores} from '../../stores/loadStores';
import {refreshPermission, usePermission} from '../../stores/permission';
import {useShown} from '../../stores/shown';

/** The keychain can outlive an uninstall, so a token alone does not show that all is set up. */
const needsWelcome = async ({tokenStorage}: Services) =>
  !useShown.getState().welcome &&
  (usePermission.getState().permission === 'unasked' ||
    (await tokenStorage.read().catch(reportError)) === null);

/** Reads what the phone holds, with no network. */
export async function prepareApp(services: Services): Promise<void> {
  listenForPushes(services);
  followLanguage(services.locale.languageTag());
  await Promise.all([loadStores(), refreshPermission().catch(reportError)]);
  if (!(await needsWelcome(services))) {
    useShown.setState({welcome: true});
  }
}
