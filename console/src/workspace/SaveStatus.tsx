import {UnreachableError} from '@hayamimi/core';
import {mdiCloudCheckOutline, mdiCloudOffOutline, mdiCloudSyncOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Icon} from '../components/Icon';
import {Banner} from '../components/Tone';
import {useConditions} from '../conditions/store';
import styles from './Workspace.module.css';

const ICONS = {
  saved: mdiCloudCheckOutline,
  saving: mdiCloudSyncOutline,
  cutOff: mdiCloudOffOutline,
};

export const SaveStatus = () => {
  const {t} = useTranslation();
  const {stored, pending, trouble} = useConditions();
  const progress = pending.length > 0 ? 'saving' : 'saved';
  const status = trouble ? 'cutOff' : progress;
  return (
    stored && (
      <p className={styles.status}>
        <Icon path={ICONS[status]} size={18} />
        {t(`sync.${status}`)}
      </p>
    )
  );
};

export const TroubleBanner = () => {
  const {t} = useTranslation();
  const {stored, pending, trouble} = useConditions();
  if (!stored || !trouble) {
    return null;
  }
  return (
    <Banner tone="warning" icon={mdiCloudOffOutline}>
      <strong>{t(trouble instanceof UnreachableError ? 'sync.offline' : 'sync.serverBusy')}</strong>{' '}
      {t('sync.waiting', {count: pending.length})}
    </Banner>
  );
};
