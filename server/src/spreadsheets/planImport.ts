import {randomUUID} from 'node:crypto';
import {
  ApiError,
  changedFields,
  conditionDraftSchema,
  describeProblem,
  draftOf,
  MAX_CONDITIONS,
  pickFields,
  type Condition,
  type ConditionBatch,
  type ImportReport,
  type ImportRow,
  type Language,
} from '@hayamimi/core';
import {createLossyTextFinder} from './lossyText';
import {foldedKeyword, pairRows} from './pairRows';
import type {Sheet, SheetRow} from './readSheet';
import {IMPORT_WORDING} from './wording';

interface ImportOptions {
  activeLimit: number;
  language: Language;
  /** Whether the row on this line is added even though it could update a stored condition. */
  addsInstead(line: number): boolean;
}

interface Step extends SheetRow {
  /** The stored condition that the row stands for. */
  paired?: Condition;
  /** The same, unless the row is added instead. */
  target?: Condition;
}

/** Lays each row over the condition that it updates, so that absent columns keep their values. */
function toSteps(sheet: Sheet, stored: readonly Condition[], options: ImportOptions) {
  const pairs = pairRows(sheet, stored);
  const steps: Step[] = [];
  const errors = [...sheet.errors];
  const words = IMPORT_WORDING[options.language];
  const findLossyText = createLossyTextFinder(
    sheet.rows.map(row => row.draft),
    stored,
  );
  for (const row of sheet.rows) {
    const lossy = findLossyText(row.draft);
    if (lossy) {
      errors.push({line: row.line, message: words.lossyText(lossy.text, lossy.original)});
      continue;
    }
    const paired = pairs.get(row);
    const merged = paired && {...paired, ...pickFields(row.draft, sheet.fields)};
    if (!merged || (options.addsInstead(row.line) && changedFields(paired, merged).length > 0)) {
      steps.push({...row, paired});
      continue;
    }
    const {data: draft, error} = conditionDraftSchema.safeParse(merged);
    if (draft) {
      steps.push({line: row.line, draft, paired, target: paired});
    } else {
      const causes = error.issues.map(({message}) => describeProblem(message, options.language));
      errors.push({line: row.line, message: [words.againstStored, ...causes].join(' ')});
    }
  }
  return {steps, errors: errors.sort((a, b) => a.line - b.line)};
}

/** Decides what an import does, without doing it: the report, and the writes that carry it out. */
export function planImport(sheet: Sheet, stored: readonly Condition[], options: ImportOptions) {
  const {steps, errors} = toSteps(sheet, stored, options);
  const added = steps.filter(step => !step.target).length;
  if (added > 0 && stored.length + added > MAX_CONDITIONS) {
    throw new ApiError('condition_limit', IMPORT_WORDING[options.language].tooManyConditions);
  }

  // A row that pauses a condition frees its place, wherever in the file it is.
  const paused = steps.filter(({target, draft}) => target?.active && !draft.active).length;
  let freePlaces = options.activeLimit - stored.filter(({active}) => active).length + paused;
  const keywords = new Set(stored.map(foldedKeyword));
  const save: ConditionBatch['save'] = [];

  const rows = steps.map(({line, draft: wanted, paired, target}): ImportRow => {
    const needsPlace = wanted.active && !target?.active;
    freePlaces -= Number(needsPlace);
    const leftInactive = needsPlace && freePlaces < 0;
    const draft = leftInactive ? {...wanted, active: false} : wanted;
    if (target && changedFields(target, draft).length === 0) {
      return {line, action: 'skip', draft, before: null, keywordExists: false, leftInactive};
    }
    const keyword = foldedKeyword(draft);
    const keywordExists = !target && keywords.has(keyword);
    keywords.add(keyword);
    save.push({id: target?.id ?? randomUUID(), version: target?.version ?? 0, draft});
    const before = paired ? draftOf(paired) : null;
    return {line, action: target ? 'update' : 'add', draft, before, keywordExists, leftInactive};
  });

  const {hasHeader, ignoredColumns, ignoredLines} = sheet;
  const counts = {imported: save.length, skipped: rows.length - save.length};
  const report: ImportReport = {...counts, errors, rows, hasHeader, ignoredColumns, ignoredLines};
  return {report, save};
}
