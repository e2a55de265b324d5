import {useVirtualizer} from '@tanstack/react-virtual';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';
import fields from '../components/fields.module.css';
import {Segments} from '../components/Segments';
import {previewWith, type Preview} from './importFlow';
import styles from './Preview.module.css';
import {groupLines, GROUPS, type Group, type PreviewLine} from './previewLines';
import {PreviewNotes} from './PreviewNotes';
import {PreviewRow} from './PreviewRow';

const TYPICAL_ROW_HEIGHT = 62;

const LineList = ({lines, preview}: {lines: PreviewLine[]; preview: Preview}) => {
  const {t} = useTranslation();
  const scroller = useRef<HTMLDivElement>(null);
  const virtualizer = useVirtualizer({
    count: lines.length,
    getScrollElement: () => scroller.current,
    estimateSize: () => TYPICAL_ROW_HEIGHT,
    overscan: 4,
  });
  return (
    <div
      ref={scroller}
      className={styles.list}
      role="group"
      aria-label={t('import.lines')}
      tabIndex={0}>
      {lines.length === 0 && <p className={styles.none}>{t('import.noLines')}</p>}
      <ul style={{height: virtualizer.getTotalSize()}}>
        {virtualizer.getVirtualItems().map(({index, start}) => (
          <li key={index} ref={virtualizer.measureElement} data-index={index} style={{top: start}}>
            <PreviewRow entry={lines[index]!} preview={preview} />
          </li>
        ))}
      </ul>
    </div>
  );
};

export const PreviewStep = ({preview}: {preview: Preview}) => {
  const {t} = useTranslation();
  const {report, isDone} = preview;
  const groups = useMemo(() => groupLines(report), [report]);
  const [group, setGroup] = useState<Group>(isDone ? 'refuse' : 'all');
  const hasSeveralMatches = report.rows.filter(row => row.before).length > 1;
  const onMatch = groups.update.length > 0 ? 'add' : 'update';

  return (
    <>
      <PreviewNotes preview={preview} />
      <Segments
        label={t('import.show')}
        options={GROUPS.map(value => ({
          value,
          label: t(`import.groups.${value}`),
          count: groups[value].length,
        }))}
        value={group}
        onChange={setGroup}
      />
      <LineList key={group} lines={groups[group]} preview={preview} />
      {!isDone && (
        <div className={styles.footnote}>
          <p className={fields.hint}>{t('import.nothingSavedYet')}</p>
          {hasSeveralMatches && (
            <Button look="plain" onClick={() => previewWith(preview, {onMatch, exceptLines: []})}>
              {t(`import.allInstead.${onMatch}`)}
            </Button>
          )}
        </div>
      )}
    </>
  );
};
