import type {ImportReport, ImportRow} from '@hayamimi/core';

export type PreviewLine = ImportRow | {action: 'refuse'; line: number; message: string};

export const GROUPS = ['all', 'add', 'update', 'skip', 'leftInactive', 'refuse'] as const;
export type Group = (typeof GROUPS)[number];

/** The report's lines under each tab. Under "all", those that change nothing come last. */
export function groupLines({rows, errors}: ImportReport): Record<Group, PreviewLine[]> {
  const withAction = (action: ImportRow['action']) => rows.filter(row => row.action === action);
  const [add, update, skip] = [withAction('add'), withAction('update'), withAction('skip')];
  const refuse = errors.map(error => ({action: 'refuse' as const, ...error}));
  const all = [...[...add, ...update, ...refuse].sort((a, b) => a.line - b.line), ...skip];
  return {all, add, update, skip, refuse, leftInactive: rows.filter(row => row.leftInactive)};
}
