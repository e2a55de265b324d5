import {mdiFilterRemoveOutline, mdiTablePlus} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {Trouble} from '../components/Trouble';
import {markStale, useConditions} from '../conditions/store';
import {addRow} from '../table/rowActions';
import {Table} from '../table/Table';
import {useVisibleRows} from '../table/useVisibleRows';
import {clearFilters} from '../table/view';
import {Toolbar} from '../toolbar/Toolbar';
import {CardFooter} from './CardFooter';
import styles from './Workspace.module.css';

const SKELETON_ROWS = [0, 1, 2, 3, 4, 5, 6, 7];

/** Says why the table has no rows. */
const NoRows = () => {
  const {t} = useTranslation();
  const {stored, rows, trouble} = useConditions();

  if (!stored) {
    return trouble ? (
      <Trouble error={trouble} onRetry={() => markStale('conditions')} />
    ) : (
      <div className={styles.skeleton} role="progressbar" aria-label={t('conditions.loading')}>
        {SKELETON_ROWS.map(row => (
          <span key={row} />
        ))}
      </div>
    );
  }
  const [reason, icon, leadOn] =
    rows.size === 0
      ? (['none', mdiTablePlus, addRow] as const)
      : (['filtered', mdiFilterRemoveOutline, clearFilters] as const);
  return (
    <EmptyState
      icon={icon}
      title={t(`conditions.${reason}.title`)}
      hint={t(`conditions.${reason}.hint`)}>
      <Button look="primary" onClick={leadOn}>
        {t(`conditions.${reason}.action`)}
      </Button>
    </EmptyState>
  );
};

export const ConditionsCard = () => {
  const rows = useVisibleRows();
  return (
    <div className={styles.card}>
      <Toolbar rows={rows} />
      <Table rows={rows} whenEmpty={<NoRows />} />
      <CardFooter shown={rows.length} />
    </div>
  );
};
