import {MARKETPLACE_IDS} from '@hayamimi/core';
import {mdiFilterVariant, mdiMagnify} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';
import fields from '../components/fields.module.css';
import {Icon} from '../components/Icon';
import {Menu, MenuChoices} from '../components/Menu';
import {Segments} from '../components/Segments';
import {useConditions} from '../conditions/store';
import {useMarketplaceName} from '../conditions/useDescribeField';
import {STATUSES} from '../table/arrange';
import {NamedMarketplace} from '../table/MarketplaceMarks';
import {setFilters, useView} from '../table/view';
import styles from './Toolbar.module.css';

export const FilterBar = () => {
  const {t} = useTranslation();
  const filters = useView(view => view.filters);
  const all = useConditions(state => state.rows.size);
  const active = useConditions(state => state.activeCount);
  const nameOf = useMarketplaceName();
  const counts = {all, active, paused: all - active};

  return (
    <>
      <div className={styles.search}>
        <Icon path={mdiMagnify} />
        <input
          type="search"
          className={fields.input}
          aria-label={t('toolbar.filter')}
          placeholder={t('toolbar.filter')}
          value={filters.query}
          onChange={event => setFilters({query: event.target.value})}
        />
      </div>
      <Segments
        label={t('toolbar.status')}
        options={STATUSES.map(value => ({
          value,
          label: t(`toolbar.statuses.${value}`),
          count: all > 0 ? counts[value] : undefined,
        }))}
        value={filters.status}
        onChange={status => setFilters({status})}
      />
      <Menu
        trigger={
          <Button icon={mdiFilterVariant}>
            {filters.marketplace ? nameOf(filters.marketplace) : t('toolbar.allMarketplaces')}
          </Button>
        }>
        <MenuChoices
          options={[null, ...MARKETPLACE_IDS].map(id => ({
            value: id,
            label: id ? <NamedMarketplace id={id} /> : t('toolbar.allMarketplaces'),
          }))}
          value={filters.marketplace}
          onChange={marketplace => setFilters({marketplace})}
        />
      </Menu>
    </>
  );
};
