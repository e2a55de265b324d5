import type {Match} from '@hayamimi/core';
import {z} from 'zod';
import {createStoredStore} from './createStoredStore';
import {useFeed, useFeedMatches} from './feed';
import {resetWithSession} from './session';

const MAX_READ_IDS = 5000;
const MAX_BADGE = 99;

/** Everything up to `readUntil` (epoch ms) is read, and so are the later matches in `readIds`. */
export const useReadMarks = createStoredStore(
  {
    key: 'readMarks',
    isCache: true,
    schema: z.object({readUntil: z.number(), readIds: z.array(z.string())}),
  },
  {readUntil: 0, readIds: []},
);
resetWithSession(useReadMarks);

const isUnread = (match: Match, {readUntil, readIds} = useReadMarks.getState()) =>
  Date.parse(match.scheduledFor) > readUntil && !readIds.includes(match.id);

export const useIsUnread = (match: Match): boolean => useReadMarks(marks => isUnread(match, marks));

/** The number for a badge, with a plus where there may be more. Null when all is read. */
export function useUnreadLabel(): string | null {
  const matches = useFeedMatches() ?? [];
  const hasMore = useFeed(state => state.nextCursor !== null);
  return useReadMarks(marks => {
    let count = 0;
    for (const match of matches) {
      if (Date.parse(match.scheduledFor) <= marks.readUntil) {
        return count > 0 ? String(count) : null;
      }
      if (isUnread(match, marks) && ++count > MAX_BADGE) {
        return `${MAX_BADGE}+`;
      }
    }
    return count > 0 ? `${count}${hasMore ? '+' : ''}` : null;
  });
}

export function markRead(match: Match): void {
  if (isUnread(match)) {
    useReadMarks.setState(({readIds}) => ({readIds: [...readIds, match.id].slice(-MAX_READ_IDS)}));
  }
}

export function markAllRead(): void {
  const newest = useFeed.getState().matches?.[0];
  if (newest) {
    useReadMarks.setState({readUntil: Date.parse(newest.scheduledFor), readIds: []});
  }
}
