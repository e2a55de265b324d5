import {rm} from 'node:fs/promises';
import {z} from 'zod';
import {buildFrontEnd, FRONT_ENDS} from '../../dev/frontEnds';
import {setup as requireDatabase} from '../../server/test/requireDatabase';
import {buildFolder} from './runFolder';

/** Builds both front ends once for the run, or only the one that `FRONT_END` names. */
export default async function buildFrontEnds() {
  await requireDatabase();
  const only = z.enum(FRONT_ENDS).optional().parse(process.env.FRONT_END);
  const names = only ? [only] : FRONT_ENDS;
  await Promise.all(names.map(name => buildFrontEnd(name, buildFolder(name))));
  return () => Promise.all(names.map(name => rm(buildFolder(name), {recursive: true})));
}
