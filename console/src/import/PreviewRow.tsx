import {changedFields, DRAFT_FIELDS, type ImportRow} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';
import {Badge} from '../components/Tone';
import {ValueChange} from '../components/ValueChange';
import {useDescribeField} from '../conditions/useDescribeField';
import {previewWith, type Choices, type Preview} from './importFlow';
import styles from './Preview.module.css';
import type {PreviewLine} from './previewLines';

const TONES = {add: 'good', update: 'accent', skip: 'neutral', refuse: 'error'} as const;

const flipLine = ({onMatch, exceptLines}: Choices, line: number): Choices => ({
  onMatch,
  exceptLines: exceptLines.includes(line)
    ? exceptLines.filter(other => other !== line)
    : [...exceptLines, line],
});

/** What an update changes, or else the fields that are set. */
const Details = ({row: {action, draft, before}}: {row: ImportRow}) => {
  const {t} = useTranslation();
  const describe = useDescribeField();
  const updated = action === 'update' ? before : null;
  const shown = updated
    ? changedFields(updated, draft)
    : DRAFT_FIELDS.filter(field => field !== 'keyword' && field !== 'active').filter(
        field => draft[field] !== false && describe(draft, field),
      );
  return (
    <p className={styles.details}>
      {shown.map(field => (
        <span key={field}>
          {(updated || field !== 'marketplaces') && `${t(`columns.${field}`)} `}
          {updated ? (
            <ValueChange from={describe(updated, field)} to={describe(draft, field)} />
          ) : (
            <span className={styles.value}>{describe(draft, field)}</span>
          )}
        </span>
      ))}
    </p>
  );
};

export const PreviewRow = ({entry, preview}: {entry: PreviewLine; preview: Preview}) => {
  const {t} = useTranslation();
  const {line, action} = entry;
  return (
    <>
      <span className={styles.line}>{t('import.line', {line})}</span>
      <span>
        <Badge tone={TONES[action]}>{t(`import.groups.${action}`)}</Badge>
      </span>
      {action === 'refuse' ? (
        <p>{entry.message}</p>
      ) : (
        <>
          <div>
            <p className={styles.title}>
              <strong>{entry.draft.keyword}</strong>
              {entry.keywordExists && <Badge tone="warning">{t('import.keywordExists')}</Badge>}
              {entry.leftInactive && (
                <Badge tone="warning">{t('import.groups.leftInactive')}</Badge>
              )}
              {!entry.leftInactive && !entry.draft.active && (
                <Badge tone="neutral">{t('toolbar.statuses.paused')}</Badge>
              )}
            </p>
            <Details row={entry} />
          </div>
          {entry.before && !preview.isDone && (
            <Button
              look="plain"
              onClick={() => previewWith(preview, flipLine(preview.choices, line))}>
              {t(`import.instead.${action === 'add' ? 'update' : 'add'}`)}
            </Button>
          )}
        </>
      )}
    </>
  );
};
