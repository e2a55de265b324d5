import {
  mdiClose,
  mdiContentCopy,
  mdiCurrencyJpy,
  mdiPauseCircleOutline,
  mdiPlayCircleOutline,
  mdiTrashCanOutline,
} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../components/Button';
import type {Row} from '../conditions/changes';
import {deleteRows, duplicateRows, setActive} from '../table/rowActions';
import {selectOnly} from '../table/view';
import {RepriceDialog} from './RepriceDialog';
import styles from './Toolbar.module.css';

export const BulkBar = ({rows}: {rows: Row[]}) => {
  const {t} = useTranslation();
  const [isRepricing, setRepricing] = useState(false);
  return (
    <div className={styles.bulk}>
      <IconButton icon={mdiClose} label={t('bulk.clear')} onClick={() => selectOnly([])} />
      <strong role="status">{t('bulk.selected', {total: rows.length})}</strong>
      <Button
        look="plain"
        icon={mdiPlayCircleOutline}
        disabled={rows.every(row => row.active)}
        onClick={() => setActive(rows, true)}>
        {t('bulk.activate')}
      </Button>
      <Button
        look="plain"
        icon={mdiPauseCircleOutline}
        disabled={!rows.some(row => row.active)}
        onClick={() => setActive(rows, false)}>
        {t('bulk.pause')}
      </Button>
      <Button look="plain" icon={mdiCurrencyJpy} onClick={() => setRepricing(true)}>
        {t('bulk.reprice')}
      </Button>
      <Button look="plain" icon={mdiContentCopy} onClick={() => duplicateRows(rows)}>
        {t('bulk.duplicate')}
      </Button>
      <Button look="plainDanger" icon={mdiTrashCanOutline} onClick={() => deleteRows(rows)}>
        {t('bulk.delete')}
      </Button>
      {isRepricing && <RepriceDialog rows={rows} onClose={() => setRepricing(false)} />}
    </div>
  );
};
