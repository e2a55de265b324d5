import {storedDraftSchema} from '@hayamimi/core';
import {z} from 'zod';
import {createStoredStore} from '../createStoredStore';
import {resetWithSession} from '../session';

const changeSchema = z.object({
  conditionId: z.string(),
  /** What the user saw. Null when they created the condition. */
  before: storedDraftSchema.nullable(),
  /** What they want. Null when they deleted it. */
  after: storedDraftSchema.nullable(),
});

const editSchema = changeSchema.extend({
  /** A condition's queued edits all hold the same version, and move on together as each lands. */
  version: z.int(),
  /** It could not be sent at once. */
  waiting: z.boolean(),
});
export type Edit = z.infer<typeof editSchema>;

const refusalSchema = changeSchema.extend({
  cause: z.enum(['changed', 'deleted', 'full', 'refused']),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** Edits on their way, oldest first, and refused ones that the user has yet to reapply or drop. */
export const useEditQueue = createStoredStore(
  {
    key: 'editQueue',
    schema: z.object({edits: z.array(editSchema), refusals: z.array(refusalSchema)}),
  },
  {edits: [], refusals: []},
);
resetWithSession(useEditQueue);

export const exceptFor = <Entry extends {conditionId: string}>(id: string, entries: Entry[]) =>
  entries.filter(({conditionId}) => conditionId !== id);
