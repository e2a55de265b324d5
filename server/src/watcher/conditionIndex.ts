import type {FoldedText, Matcher} from '@hayamimi/core';

const GRAM_LENGTH = 3;
// Grams are hashed below this prime. A collision only adds a candidate, which the rule rejects.
const GRAM_SLOTS = 4_194_301;
const GRAM_MULTIPLIER = 251;
// Roughly how many more titles hold a gram for each character that it is shorter.
const SHORT_GRAM_PENALTY = 30;

const extendGram = (gram: number, code: number) => (gram * GRAM_MULTIPLIER + code) % GRAM_SLOTS;

/** Visits each term's longest grams. A title that holds the term holds every one of them. */
function forEachGram({terms}: Matcher, visit: (gram: number, length: number) => void) {
  for (const {text} of terms) {
    const length = Math.min(GRAM_LENGTH, text.length);
    for (let start = 0; start + length <= text.length; start++) {
      let gram = 0;
      for (let at = start; at < start + length; at++) {
        gram = extendGram(gram, text.charCodeAt(at));
      }
      visit(gram, length);
    }
  }
}

/**
 * Files each condition under its rarest gram, so that a title meets only the conditions it could
 * match. An edit moves one entry, and nothing is ever rebuilt.
 */
export class ConditionIndex<Entry extends Matcher & {id: string}> {
  private readonly byId = new Map<string, Entry>();
  private readonly byGram = new Map<number, Entry[]>();
  /** How many conditions hold each gram. What many people hunt is also what many sellers list. */
  private readonly popularity = new Uint32Array(GRAM_SLOTS);

  values(): Iterable<Entry> {
    return this.byId.values();
  }

  /** The entry's id must not be in the index. */
  add(entry: Entry): void {
    let rarest = 0;
    let lowestCost = Infinity;
    forEachGram(entry, (gram, length) => {
      const cost = ++this.popularity[gram]! * SHORT_GRAM_PENALTY ** (GRAM_LENGTH - length);
      if (cost < lowestCost) {
        rarest = gram;
        lowestCost = cost;
      }
    });
    this.byId.set(entry.id, entry);
    const bucket = this.byGram.get(rarest);
    if (bucket) {
      bucket.push(entry);
    } else {
      this.byGram.set(rarest, [entry]);
    }
  }

  remove(id: string): Entry | undefined {
    const entry = this.byId.get(id);
    if (entry) {
      this.byId.delete(id);
      forEachGram(entry, gram => {
        this.popularity[gram]!--;
        const bucket = this.byGram.get(gram) ?? [];
        const at = bucket.indexOf(entry);
        if (at >= 0) {
          bucket.splice(at, 1);
        }
        if (bucket.length === 0) {
          this.byGram.delete(gram);
        }
      });
    }
    return entry;
  }

  /** Visits, once each, every condition whose keyword the title might hold. */
  forEachCandidate({text}: FoldedText, visit: (entry: Entry) => void): void {
    const visited: number[] = [];
    for (let start = 0; start < text.length; start++) {
      let gram = 0;
      for (let at = start; at < Math.min(start + GRAM_LENGTH, text.length); at++) {
        gram = extendGram(gram, text.charCodeAt(at));
        const bucket = this.byGram.get(gram);
        if (bucket && !visited.includes(gram)) {
          visited.push(gram);
          bucket.forEach(visit);
        }
      }
    }
  }
}
