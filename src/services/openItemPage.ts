import {isOnOrigin, type Item} from '@hayamimi/core';
import {showNotice} from '../components/notices';
import {i18n} from '../i18n';
import {findMarketplace, refreshMarketplaces} from '../stores/marketplaces';
import {services} from './registry';

/** Opens the item's page, but only on its own marketplace: the address came from outside. */
export async function openItemPage({marketplace, pageUrl}: Item): Promise<void> {
  const isAllowed = () => isOnOrigin(pageUrl, findMarketplace(marketplace)?.origins ?? []);
  try {
    if (!isAllowed()) {
      await refreshMarketplaces();
    }
    if (isAllowed()) {
      await services().links.open(pageUrl);
    } else {
      showNotice(i18n.t('item.openRefused'), {tone: 'error'});
    }
  } catch {
    showNotice(i18n.t('item.openFailed'), {tone: 'error'});
  }
}
