import {sortBy} from 'es-toolkit';
import {readdir, readFile, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {z} from 'zod';
import {UsageError} from '../../runtime/runMain';
import {profileSchema, type Profile} from './profile';

export async function loadProfile(file: string): Promise<Profile> {
  try {
    return profileSchema.parse(JSON.parse(new TextDecoder().decode(await readFile(file))));
  } catch (error) {
    const cause = error instanceof z.ZodError ? `\n${z.prettifyError(error)}` : String(error);
    throw new UsageError(`${file} is not a usable profile. ${cause}`);
  }
}

async function filesAt(path: string): Promise<string[]> {
  return (await stat(path)).isDirectory()
    ? (await readdir(path)).filter(name => name.endsWith('.json')).map(name => join(path, name))
    : [path];
}

/** Reads profile files, and folders of them. */
export async function loadProfiles(paths: readonly string[]): Promise<Profile[]> {
  try {
    const files = (await Promise.all(paths.map(filesAt))).flat();
    const profiles = await Promise.all(files.map(loadProfile));
    if (profiles.length === 0) {
      throw new Error('names no .json file');
    }
    if (new Set(profiles.map(({id}) => id)).size < profiles.length) {
      throw new Error('two profiles have the same id');
    }
    return sortBy(profiles, ['id']);
  } catch (error) {
    throw new UsageError(`MARKETPLACE_PROFILES: ${(error as Error).message}`);
  }
}
