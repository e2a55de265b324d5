import {CATEGORIES, describeProblem, ITEM_CONDITIONS, MARKETPLACE_IDS} from '@hayamimi/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import fields from '../components/fields.module.css';
import {Menu, MenuCheckbox, MenuChoices, MenuNote} from '../components/Menu';
import type {Row} from '../conditions/changes';
import {currentLanguage} from '../i18n';
import styles from './Cell.module.css';
import type {ChoiceField} from './columns';
import {saveCell, startEditing, stopEditing, useCursor} from './cursor';
import {NamedMarketplace} from './MarketplaceMarks';

interface Props {
  row: Row;
  field: ChoiceField;
  label: string;
  children: ReactNode;
}

export const ChoiceEditor = ({row, field, label, children}: Props) => {
  const {t} = useTranslation();
  const editing = useCursor(state => state.editing);

  const checkbox = (chosen: readonly string[], id: string, name: ReactNode) => (
    <MenuCheckbox
      key={id}
      checked={chosen.includes(id)}
      onCheckedChange={isOn =>
        saveCell(row, {[field]: isOn ? [...chosen, id] : chosen.filter(other => other !== id)})
      }>
      {name}
    </MenuCheckbox>
  );

  return (
    <Menu
      open={editing !== null}
      onOpenChange={isOpen => (isOpen ? startEditing(row, field) : stopEditing())}
      trigger={
        <button type="button" className={styles.trigger} aria-description={label}>
          {children}
        </button>
      }>
      {field === 'conditions' && (
        <>
          {ITEM_CONDITIONS.map(id => checkbox(row.conditions, id, t(`itemConditions.${id}`)))}
          <MenuNote>{t('table.noneMeansAny')}</MenuNote>
        </>
      )}
      {field === 'marketplaces' &&
        MARKETPLACE_IDS.map(id => checkbox(row.marketplaces, id, <NamedMarketplace id={id} />))}
      {field === 'category' && (
        <MenuChoices
          options={[null, ...CATEGORIES].map(id => ({
            value: id,
            label: id ? t(`categories.${id}`) : t('any'),
          }))}
          value={row.category}
          onChange={category => saveCell(row, {category})}
        />
      )}
      {editing?.problem && (
        <MenuNote>
          <span className={fields.error} role="alert">
            {describeProblem(editing.problem, currentLanguage())}
          </span>
        </MenuNote>
      )}
    </Menu>
  );
};
