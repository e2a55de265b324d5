import {build} from 'esbuild';
import {readFileSync} from 'node:fs';

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: {main: 'src/main.ts', operator: 'src/operator/main.ts'},
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // core is TypeScript source, so it goes into the bundle.
  external: Object.keys(dependencies).filter(name => name !== '@hayamimi/core'),
  logLevel: 'info',
});
