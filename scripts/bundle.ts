import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join, relative} from 'node:path';
import {findDevModules} from './devModules';

const EXAMPLE_API_URL = 'https://api.hayamimi.example';

const HERMES_COMPILERS: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const root = join(import.meta.dirname, '..');
const apiUrl = process.env.HAYAMIMI_API_URL ?? EXAMPLE_API_URL;

const packageFolder = (name: string) =>
  dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));

const run = (program: string, args: string[]) =>
  execFileSync(program, args, {
    cwd: root,
    env: {...process.env, HAYAMIMI_API_URL: apiUrl},
    stdio: ['ignore', 'ignore', 'inherit'],
  });

function bundle(platform: string): string {
  const folder = join(root, 'build', platform);
  const file = join(folder, 'index.bundle');
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});
  run(process.execPath, [
    join(packageFolder('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--assets-dest=${folder}`,
  ]);

  const {sources} = JSON.parse(readFileSync(`${file}.map`, 'utf8')) as {sources: string[]};
  const devModules = findDevModules(sources, root);
  if (devModules.length > 0) {
    rmSync(folder, {recursive: true});
    throw new Error(`The ${platform} release bundle holds ${devModules.join(', ')}.`);
  }
  return file;
}

function compile(file: string): string {
  const machine = `${process.platform}-${process.arch}`;
  const compiler = HERMES_COMPILERS[machine];
  if (!compiler) {
    console.warn(`Hermes ships no compiler for ${machine}, so this bundle stays JavaScript.`);
    return file;
  }
  const hermesc = join(packageFolder('hermes-compiler'), 'hermesc', compiler);
  run(hermesc, ['-emit-binary', '-O', '-w', `-out=${file}.hbc`, file]);
  return `${file}.hbc`;
}

try {
  console.log(`Bundling for ${apiUrl}. HAYAMIMI_API_URL sets the address.`);
  for (const platform of ['ios', 'android']) {
    const file = compile(bundle(platform));
    const megabytes = (statSync(file).size / 1e6).toFixed(1);
    console.log(`${relative(root, file)}: ${megabytes} MB, with nothing from dev/`);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
