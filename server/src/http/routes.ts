import {accountRoutes} from '../accounts/routes';
import {feedRoutes} from '../alerts/routes';
import {billingRoutes} from '../billing/routes';
import {conditionRoutes} from '../conditions/routes';
import {consoleAccessRoutes} from '../consoleAccess/routes';
import {identityRoutes} from '../identity/routes';
import {itemRoutes} from '../items/routes';
import {liveRoutes} from '../live/routes';
import {marketplaceRoutes} from '../marketplaces/routes';
import {priceRoutes} from '../prices/routes';
import {searchRoutes} from '../search/routes';
import {spreadsheetRoutes} from '../spreadsheets/routes';
import {supportRoutes} from '../support/routes';

export const API_ROUTES = [
  accountRoutes,
  identityRoutes,
  consoleAccessRoutes,
  billingRoutes,
  supportRoutes,
  conditionRoutes,
  spreadsheetRoutes,
  feedRoutes,
  marketplaceRoutes,
  searchRoutes,
  itemRoutes,
  priceRoutes,
  liveRoutes,
];
