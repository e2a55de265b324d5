import {join} from 'node:path';
import type {FrontEnd} from '../../dev/frontEnds';

// Workers inherit the variable, so a run has one folder and two runs never share one.
process.env.E2E_RUN ??= String(process.pid);

export const runFolder = join(import.meta.dirname, '../test-results', process.env.E2E_RUN);

export const buildFolder = (name: FrontEnd) => join(runFolder, name);
