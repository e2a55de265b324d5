import type {DraftField} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import type {Row} from '../conditions/changes';
import styles from './Cell.module.css';
import {ChoiceEditor} from './ChoiceEditor';
import {isChoice, isSwitch} from './columns';
import {finishEditing, saveCell} from './cursor';
import {MarketplaceMarks} from './MarketplaceMarks';
import tableStyles from './Table.module.css';
import {TextEditor} from './TextEditor';

interface Props {
  row: Row;
  field: DraftField;
  label: string;
  /** The value in words. */
  text: string;
  hasCursor: boolean;
}

const Any = () => <span className={styles.blank}>{useTranslation().t('any')}</span>;

/** Only the cell with the cursor has an editor, which keeps the others cheap to scroll. */
export const Cell = ({row, field, label, text, hasCursor}: Props) => {
  if (isSwitch(field)) {
    return (
      <label className={tableStyles.target}>
        <input
          type="checkbox"
          role="switch"
          className={styles.switch}
          aria-label={label}
          checked={row[field]}
          tabIndex={hasCursor ? 0 : -1}
          onChange={({target}) => finishEditing() && saveCell(row, {[field]: target.checked})}
        />
      </label>
    );
  }

  const value = text && (
    <span className={styles.value} title={text}>
      {field === 'marketplaces' ? <MarketplaceMarks ids={row.marketplaces} label={text} /> : text}
    </span>
  );

  if (isChoice(field)) {
    const shown = value || <Any />;
    return hasCursor ? (
      <ChoiceEditor row={row} field={field} label={label}>
        {shown}
      </ChoiceEditor>
    ) : (
      shown
    );
  }
  return (
    <>
      {value || <span className={styles.blank}>–</span>}
      {hasCursor && <TextEditor row={row} field={field} label={label} />}
    </>
  );
};
