import type {Change} from './changes';

const activates = ({before, after}: Change) => Boolean(after?.active && !before?.active);
const frees = ({before, after}: Change) => Boolean(before?.active && !after?.active);

/** Lets changes activate in order while there is room. The rest go ahead, but paused. */
export function fitToLimit(changes: readonly Change[], room: number) {
  const places = Math.max(0, room + changes.filter(frees).length);
  const excess = new Set(changes.filter(activates).slice(places));
  const fitted = changes.map(change =>
    change.after && excess.has(change)
      ? {...change, after: {...change.after, active: false}}
      : change,
  );
  return {fitted, leftPaused: excess.size};
}
