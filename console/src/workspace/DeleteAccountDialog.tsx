import type {Account} from '@hayamimi/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';
import {Dialog} from '../components/Dialog';
import {Banner} from '../components/Tone';
import {useRequest} from '../components/useRequest';
import {deleteAccount} from '../stores/session';
import styles from './Workspace.module.css';

export const DeleteAccountDialog = ({account, onClose}: {account: Account; onClose(): void}) => {
  const {t} = useTranslation();
  const [isSure, setSure] = useState(false);
  const {run, isBusy, problem} = useRequest();
  const renews = account.proSource === 'monthly' || account.proSource === 'yearly';

  return (
    <Dialog
      title={t('account.deleteTitle')}
      onClose={onClose}
      actions={
        <>
          <Button onClick={onClose}>{t('cancel')}</Button>
          <Button
            look="danger"
            disabled={!isSure}
            isBusy={isBusy}
            onClick={() => run(deleteAccount)}>
            {t('account.delete')}
          </Button>
        </>
      }>
      <p>{t('account.deleteWarning')}</p>
      {renews && <Banner tone="warning">{t('account.cancelSubscription')}</Banner>}
      {account.providerLinks.apple && <Banner tone="neutral">{t('account.revokeApple')}</Banner>}
      <label className={styles.confirmation}>
        <input type="checkbox" checked={isSure} onChange={event => setSure(event.target.checked)} />
        {t('account.deleteConfirmation')}
      </label>
      {problem && <Banner tone="error">{problem}</Banner>}
    </Dialog>
  );
};
