import {truncate} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {Banner} from '../components/Tone';
import {activeLimitOf, useSession} from '../stores/session';
import {STANDARD_HEADER} from './csvFiles';
import type {Preview} from './importFlow';

/** What is worth knowing about the file as a whole. */
export const PreviewNotes = ({preview: {report, isDone}}: {preview: Preview}) => {
  const {t} = useTranslation();
  const limit = useSession(activeLimitOf);
  const {rows, errors, hasHeader, ignoredColumns, ignoredLines} = report;
  const isEmpty = rows.length + errors.length === 0;
  const leftInactive = rows.filter(row => row.leftInactive).length;
  const duplicateKeywordLines = rows.filter(row => row.keywordExists).map(row => row.line);
  const listOf = (values: (string | number)[]) => ({
    count: values.length,
    list: truncate(values.join(t('listSeparator')), 160),
  });

  const warnings = [
    isEmpty && t('import.empty'),
    errors.length > 0 &&
      t(isDone ? 'import.wereRefused' : 'import.willRefuse', {count: errors.length}),
    !isDone &&
      duplicateKeywordLines.length > 0 &&
      t('import.duplicateKeywords', listOf(duplicateKeywordLines)),
    leftInactive > 0 && t('import.overLimit', {count: leftInactive, limit}),
  ].filter(Boolean);
  const remarks = [
    !hasHeader && !isEmpty && t('import.noHeader', listOf(STANDARD_HEADER)),
    ignoredColumns.length > 0 && t('import.ignoredColumns', listOf(ignoredColumns)),
    ignoredLines.length > 0 && t('import.ignoredLines', listOf(ignoredLines)),
  ].filter(Boolean);

  return (
    <>
      {warnings.length > 0 && <Banner tone="warning">{warnings.join(' ')}</Banner>}
      {remarks.length > 0 && !isDone && <Banner tone="accent">{remarks.join(' ')}</Banner>}
    </>
  );
};
