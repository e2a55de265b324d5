import {relative, resolve, sep} from 'node:path';

/** The entries of a source map's `sources` that lie in the project's dev/ folder. */
export const findDevModules = (sources: string[], root: string): string[] =>
  sources
    .map(source => relative(root, resolve(root, source)))
    .filter(path => path.startsWith(`dev${sep}`));
