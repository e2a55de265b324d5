import {conditionSchema, type Condition} from '@hayamimi/core';
import {z} from 'zod';
import {createStoredStore} from '../createStoredStore';
import {resetWithSession} from '../session';

/** Even at three bytes each, this stays under the 2 MB that a stored value may have. */
const CACHED_CHARACTERS = 600_000;

function fitInCache(conditions: Condition[]): Condition[] {
  const activeFirst = [...conditions].reverse().sort((a, b) => Number(b.active) - Number(a.active));
  let room = CACHED_CHARACTERS;
  const kept = new Set(
    activeFirst.filter(each => room > 0 && (room -= JSON.stringify(each).length) > 0),
  );
  return conditions.filter(each => kept.has(each));
}

/** The conditions as the server last gave them, oldest first. Null until it first has. */
export const useServerCopy = createStoredStore(
  {
    key: 'conditions',
    isCache: true,
    schema: z.object({conditions: z.array(conditionSchema).nullable()}),
    trim: ({conditions}) => ({conditions: conditions && fitInCache(conditions)}),
  },
  {conditions: null},
  {error: null as unknown},
);
resetWithSession(useServerCopy);

/** Notes what the server now holds under this id. Null means nothing. */
export function noteServerCopy(id: string, condition: Condition | null): void {
  const conditions = [...(useServerCopy.getState().conditions ?? [])];
  const index = conditions.findIndex(each => each.id === id);
  conditions.splice(index < 0 ? conditions.length : index, 1, ...(condition ? [condition] : []));
  useServerCopy.setState({conditions});
}
