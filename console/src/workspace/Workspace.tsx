import {useEffect} from 'react';
import type {StoreApi} from 'zustand';
import {Notices} from '../components/Notices';
import {Page} from '../components/Page';
import {useConditions} from '../conditions/store';
import {startSync} from '../conditions/sync';
import {ImportDialog} from '../import/ImportDialog';
import {useImport} from '../import/importFlow';
import {useImportGestures} from '../import/useImportGestures';
import {useNotices} from '../stores/notices';
import {useCursor} from '../table/cursor';
import {useView} from '../table/view';
import {AccountMenu} from './AccountMenu';
import {ConditionsCard} from './ConditionsCard';
import {Heading} from './Heading';
import {SaveStatus, TroubleBanner} from './SaveStatus';
import {useHistoryKeys} from './useHistoryKeys';
import {useUnloadWarning} from './useUnloadWarning';

const ACCOUNT_STORES: StoreApi<object>[] = [
  useConditions,
  useView,
  useCursor,
  useImport,
  useNotices,
];

export const Workspace = () => {
  useImportGestures();
  useHistoryKeys();
  useUnloadWarning();

  useEffect(() => {
    const stopSync = startSync();
    return () => {
      stopSync();
      // Whoever signs in next must find nothing of this account.
      ACCOUNT_STORES.forEach(store => store.setState(store.getInitialState(), true));
    };
  }, []);

  return (
    <Page status={<SaveStatus />} account={<AccountMenu />}>
      <Heading />
      <TroubleBanner />
      <ConditionsCard />
      <ImportDialog />
      <Notices />
    </Page>
  );
};
