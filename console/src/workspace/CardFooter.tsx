import {mdiKeyboardOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';
import {useConditions} from '../conditions/store';
import {NamedMarketplace} from '../table/MarketplaceMarks';
import {ShortcutsDialog} from './ShortcutsDialog';
import styles from './Workspace.module.css';

export const CardFooter = ({shown}: {shown: number}) => {
  const {t} = useTranslation();
  const count = useConditions(state => state.rows.size);
  const marketplaces = useConditions(state => state.marketplaces);
  const [showsShortcuts, setShowsShortcuts] = useState(false);

  return (
    <>
      <div className={styles.cardFooter}>
        <p>
          {count > 0 &&
            t(shown < count ? 'conditions.shownOf' : 'conditions.total', {shown, count})}
        </p>
        {marketplaces.map(({id}) => (
          <NamedMarketplace key={id} id={id} />
        ))}
        <Button look="plain" icon={mdiKeyboardOutline} onClick={() => setShowsShortcuts(true)}>
          {t('shortcuts.title')}
        </Button>
      </div>
      {showsShortcuts && <ShortcutsDialog onClose={() => setShowsShortcuts(false)} />}
    </>
  );
};
