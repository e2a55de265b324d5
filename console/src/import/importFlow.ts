import {
  endpoints,
  MAX_IMPORT_BYTES,
  ApiError,
  type ErrorCode,
  type ImportReport,
} from '@hayamimi/core';
import {t} from 'i18next';
import {create} from 'zustand';
import {markStale, untilSaved} from '../conditions/store';
import {currentLanguage} from '../i18n';
import {describeError} from '../i18n/describeError';
import {api} from '../services/api';
import {notify} from '../stores/notices';
import {clearFilters} from '../table/view';

/** Whether rows that can update a stored condition do so, and the lines that do the opposite. */
export interface Choices {
  onMatch: 'update' | 'add';
  exceptLines: number[];
}

interface Upload {
  /** Null for pasted rows. */
  fileName: string | null;
  bytes: Uint8Array<ArrayBuffer>;
  choices: Choices;
}

export interface Preview extends Upload {
  report: ImportReport;
  /** The report is of the real import. */
  isDone: boolean;
}

interface ImportFlow {
  isOpen: boolean;
  pasted: string;
  preview: Preview | null;
  work: 'checking' | 'importing' | null;
  problem: string | null;
}

export const useImport = create<ImportFlow>(() => ({
  isOpen: false,
  pasted: '',
  preview: null,
  work: null,
  problem: null,
}));

// The import words these refusals itself, in the language asked for.
const WORDED_REFUSALS: ErrorCode[] = ['unsupported_type', 'too_large', 'condition_limit'];

const describeFailure = (error: unknown) =>
  error instanceof ApiError && WORDED_REFUSALS.includes(error.code)
    ? error.message
    : describeError(error);

/** Runs one request at a time. Resolves to its report, or to null if there is none to act on. */
async function attempt(work: ImportFlow['work'], task: () => Promise<Preview>) {
  if (useImport.getState().work) {
    return null;
  }
  useImport.setState({isOpen: true, work, problem: null});
  const outcome: Partial<ImportFlow> = await task().then(
    preview => ({preview}),
    // A failure must be seen, even if the dialog was closed meanwhile.
    error => ({isOpen: true, problem: describeFailure(error)}),
  );
  const hasSignedOut = useImport.getState().work === null;
  if (hasSignedOut) {
    return null;
  }
  useImport.setState({...outcome, work: null});
  return outcome.preview?.report ?? null;
}

async function send(upload: Upload, dryRun: boolean): Promise<Preview> {
  await untilSaved();
  const query = {...upload.choices, dryRun: String(dryRun), language: currentLanguage()};
  const report = await api(endpoints.importConditions, {query, body: upload.bytes});
  return {...upload, report, isDone: !dryRun};
}

const previewSource = (source: Blob, fileName: string | null) =>
  attempt('checking', async () => {
    useImport.setState({preview: null});
    if (source.size > MAX_IMPORT_BYTES) {
      throw new ApiError('too_large', t('import.tooLarge'));
    }
    const bytes = new Uint8Array(await source.arrayBuffer());
    return send({fileName, bytes, choices: {onMatch: 'update', exceptLines: []}}, true);
  });

export const previewFile = (file: File) => previewSource(file, file.name);

export function previewPasted(pasted: string) {
  useImport.setState({pasted});
  return previewSource(new Blob([pasted]), null);
}

export const previewWith = (preview: Preview, choices: Choices) =>
  attempt('checking', () => send({...preview, choices}, true));

export const chooseSource = () => useImport.setState({isOpen: true, preview: null, problem: null});

/** Pasted text is kept, so that closing by accident loses nothing. */
export const closeImport = () => useImport.setState({isOpen: false});

export async function confirmImport(preview: Preview) {
  const report = await attempt('importing', () => send(preview, false));
  markStale('conditions');
  if (!report) {
    return;
  }
  clearFilters();
  if (report.errors.length > 0) {
    useImport.setState({isOpen: true});
  } else {
    useImport.setState({isOpen: false, pasted: ''});
    notify({topic: 'edit', tone: 'good', text: t('import.done', {count: report.imported})});
  }
}
