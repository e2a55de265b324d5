import {mdiFileDelimitedOutline, mdiTrayArrowDown} from '@mdi/js';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';
import fields from '../components/fields.module.css';
import {Icon} from '../components/Icon';
import {saveTemplate, STANDARD_HEADER} from './csvFiles';
import {previewFile, useImport} from './importFlow';
import styles from './SourceStep.module.css';

function takeFile(picker: HTMLInputElement) {
  const file = picker.files?.[0];
  if (file) {
    void previewFile(file);
  }
  // Otherwise choosing the same file again, after fixing it, would not count as a change.
  picker.value = '';
}

export const SourceStep = () => {
  const {t} = useTranslation();
  const {pasted, work} = useImport();
  const picker = useRef<HTMLInputElement>(null);

  return (
    <>
      <div className={styles.sources}>
        <label className={fields.labelled}>
          {t('import.pasteLabel')}
          <textarea
            className={fields.input}
            data-autofocus
            wrap="off"
            spellCheck={false}
            placeholder={t('import.pastePlaceholder')}
            value={pasted}
            onChange={event => useImport.setState({pasted: event.target.value})}
          />
        </label>
        <div className={fields.labelled}>
          {t('import.fileLabel')}
          <div className={styles.dropZone}>
            <Icon path={mdiFileDelimitedOutline} size={48} />
            <p>{t('import.drop')}</p>
            <Button disabled={work !== null} onClick={() => picker.current?.click()}>
              {t('import.chooseFile')}
            </Button>
            <small>{t('import.fileLimits')}</small>
            <input ref={picker} type="file" hidden onChange={event => takeFile(event.target)} />
          </div>
        </div>
      </div>
      <div className={styles.format}>
        <div>
          <ol aria-label={t('import.columns')}>
            {STANDARD_HEADER.map(column => (
              <li key={column}>{column}</li>
            ))}
          </ol>
          <p className={fields.hint}>{t('import.formatHint')}</p>
        </div>
        <Button look="plain" icon={mdiTrayArrowDown} onClick={saveTemplate}>
          {t('import.template')}
        </Button>
      </div>
    </>
  );
};
