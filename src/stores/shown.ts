import {z} from 'zod';
import {createStoredStore} from './createStoredStore';

/** What this phone has already shown, so that it shows each thing once. */
export const useShown = createStoredStore(
  {
    key: 'shown',
    schema: z.object({
      welcome: z.boolean(),
      lapseAt: z.string().nullable(),
      /** Oldest first. */
      pushIds: z.array(z.string()),
    }),
  },
  {welcome: false, lapseAt: null, pushIds: []},
);
