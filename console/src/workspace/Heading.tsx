import {mdiPlus, mdiTrayArrowDown, mdiTrayArrowUp} from '@mdi/js';
import {useTransition} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';
import {Badge} from '../components/Tone';
import {useConditions} from '../conditions/store';
import {saveExport} from '../import/csvFiles';
import {chooseSource} from '../import/importFlow';
import {notifyOfError} from '../stores/notices';
import {activeLimitOf, tierOf, useSession} from '../stores/session';
import {addRow} from '../table/rowActions';
import styles from './Workspace.module.css';

const ActiveCount = () => {
  const {t} = useTranslation();
  const active = useConditions(state => state.activeCount);
  const tier = useSession(tierOf);
  const limit = useSession(activeLimitOf);
  return (
    <p className={styles.count}>
      <span className={styles.meter} data-full={active >= limit}>
        <span style={{width: `${(100 * active) / limit}%`}} />
      </span>
      <span>{t('conditions.activeCount', {active, limit})}</span>
      <Badge tone={tier === 'pro' ? 'accent' : 'neutral'}>{t(`account.tiers.${tier}`)}</Badge>
    </p>
  );
};

export const Heading = () => {
  const {t} = useTranslation();
  const isLoaded = useConditions(state => state.stored !== null);
  const isEmpty = useConditions(state => state.rows.size === 0);
  const [isExporting, startExport] = useTransition();

  return (
    <div className={styles.heading}>
      <h1>{t('conditions.title')}</h1>
      {isLoaded && <ActiveCount />}
      <div className={styles.actions}>
        <Button icon={mdiTrayArrowUp} disabled={!isLoaded} onClick={chooseSource}>
          {t('conditions.import')}
        </Button>
        <Button
          icon={mdiTrayArrowDown}
          disabled={isEmpty}
          isBusy={isExporting}
          onClick={() => startExport(() => saveExport().catch(notifyOfError))}>
          {t('conditions.export')}
        </Button>
        <Button look="primary" icon={mdiPlus} disabled={!isLoaded} onClick={addRow}>
          {t('conditions.add')}
        </Button>
      </div>
    </div>
  );
};
