import {mdiRedo, mdiUndo} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../components/Button';
import type {Row} from '../conditions/changes';
import {redo, undo} from '../conditions/history';
import {useConditions} from '../conditions/store';
import {useView} from '../table/view';
import {BulkBar} from './BulkBar';
import {FilterBar} from './FilterBar';
import styles from './Toolbar.module.css';

/** Takes the visible rows, so that a bulk action never reaches one that is filtered out. */
export const Toolbar = ({rows}: {rows: readonly Row[]}) => {
  const {t} = useTranslation();
  const selected = useView(view => view.selected);
  const canUndo = useConditions(state => state.undoable.length > 0);
  const canRedo = useConditions(state => state.redoable.length > 0);
  const chosen = rows.filter(({id}) => selected.has(id));

  return (
    <div className={styles.toolbar}>
      {chosen.length > 0 ? <BulkBar rows={chosen} /> : <FilterBar />}
      <div className={styles.history}>
        <IconButton icon={mdiUndo} label={t('toolbar.undo')} disabled={!canUndo} onClick={undo} />
        <IconButton icon={mdiRedo} label={t('toolbar.redo')} disabled={!canRedo} onClick={redo} />
      </div>
    </div>
  );
};
