import {z} from 'zod';
import {create} from 'zustand';
import {persist, type PersistStorage} from 'zustand/middleware';
import {shallow} from 'zustand/shallow';
import {showNotice} from '../components/notices';
import {i18n} from '../i18n';
import {reportError, services} from '../services/registry';

interface StoredFormat<Saved> {
  key: string;
  /** The fields to store. Other state lasts only as long as the process. */
  schema: z.ZodType<Saved> & {shape: object};
  /** One for each format after the first, turning the one before into it. Only ever append. */
  upgrades?: ((older: unknown) => unknown)[];
  /** The server can give it again, so failing to read or write it is no loss. */
  isCache?: boolean;
  /** Cuts what is stored down to size. */
  trim?(saved: Saved): Saved;
}

const envelopeSchema = z.object({version: z.int().min(1), state: z.unknown()});

function deviceStorage<Saved>(format: StoredFormat<Saved>, version: number): PersistStorage<Saved> {
  const {schema, upgrades = [], isCache, trim} = format;
  let hasRead = false;
  let written: Saved | undefined;

  const decode = (text: string): Saved => {
    const stored = envelopeSchema.parse(JSON.parse(text));
    return schema.parse(
      upgrades.slice(stored.version - 1).reduce((state, upgrade) => upgrade(state), stored.state),
    );
  };

  return {
    async getItem(key) {
      hasRead = false;
      written = undefined;
      const {storage} = services();
      const text = await (isCache ? storage.getItem(key).catch(() => null) : storage.getItem(key));
      try {
        written = text === null ? undefined : decode(text);
      } catch (error) {
        reportError(error);
        if (!isCache && text) {
          // Set aside, not overwritten, so that a later release can still recover it.
          await storage.setItem(`${key}.unreadable`, text);
        }
      }
      hasRead = true;
      return written ? {state: written, version} : null;
    },
    async setItem(key, {state}) {
      if (!hasRead || shallow(state, written)) {
        return;
      }
      written = state;
      try {
        const text = JSON.stringify({version, state: trim?.(state) ?? state});
        await services().storage.setItem(key, text);
      } catch (error) {
        written = undefined;
        reportError(error);
        if (!isCache) {
          showNotice(i18n.t('errors.storage'), {tone: 'error'});
        }
      }
    },
    removeItem: key => services().storage.removeItem(key),
  };
}

/** A store kept on the device, versioned and validated. It writes nothing until it has been read. */
export function createStoredStore<Saved extends object, Passing extends object = object>(
  format: StoredFormat<Saved>,
  initial: NoInfer<Saved>,
  passing?: Passing,
) {
  const version = (format.upgrades?.length ?? 0) + 1;
  return create(
    persist(() => ({...initial, ...passing}) as Saved & Passing, {
      name: format.key,
      version,
      storage: deviceStorage(format, version),
      skipHydration: true,
      partialize: state =>
        Object.fromEntries(
          Object.entries(state).filter(([field]) => field in format.schema.shape),
        ) as Saved,
    }),
  );
}
