import {accountEndpoints} from './accounts';
import {conditionEndpoints} from './conditions';
import {consoleAccessEndpoints} from './consoleAccess';
import {identityEndpoints} from './identity';
import {itemEndpoints} from './items';
import {marketplaceEndpoints} from './marketplaces';
import {matchEndpoints} from './matches';
import {priceEndpoints} from './prices';
import {purchaseEndpoints} from './purchases';
import {searchEndpoints} from './search';
import {spreadsheetEndpoints} from './spreadsheets';
import {supportEndpoints} from './support';

export const endpoints = {
  ...accountEndpoints,
  ...identityEndpoints,
  ...consoleAccessEndpoints,
  ...purchaseEndpoints,
  ...supportEndpoints,
  ...conditionEndpoints,
  ...spreadsheetEndpoints,
  ...matchEndpoints,
  ...marketplaceEndpoints,
  ...searchEndpoints,
  ...itemEndpoints,
  ...priceEndpoints,
};

export * from './accounts';
export * from './client';
export * from './conditions';
export * from './consoleAccess';
export * from './endpoint';
export * from './errors';
export * from './identity';
export * from './items';
export * from './live';
export * from './liveClient';
export * from './marketplaces';
export * from './matches';
export * from './prices';
export * from './purchases';
export * from './search';
export * from './spreadsheets';
export * from './support';
