import type {FoldedText, Matcher} from '@hayamimi/core';

const GRAM_LENGTH = 3;
// Grams are hashed below this prime. A collision only adds a candidate, which `judge` rejects.
const GRAM_SLOTS = 4_194_301;
const GRAM_MULTIPLIER = 251;
// Roughly how many more titles contain a gram for each character that it is shorter.
const SHORT_GRAM_PENALTY = 8;
const TITLE_FILTER_SLOTS = 8192;

const extendGram = (gram: number, code: number) => (gram * GRAM_MULTIPLIER + code) % GRAM_SLOTS;

/** Each term's longest grams. A title that contains the term contains all of them. */
function listKeywordGrams({terms}: Matcher) {
  const grams = [];
  for (const [termIndex, {text}] of terms.entries()) {
    const length = Math.min(GRAM_LENGTH, text.length);
    for (let start = 0; start + length <= text.length; start++) {
      let gram = 0;
      for (let index = start; index < start + length; index++) {
        gram = extendGram(gram, text.charCodeAt(index));
      }
      grams.push({gram, length, termIndex});
    }
  }
  return grams;
}

function listTitleGrams({text}: FoldedText): number[] {
  const grams: number[] = [];
  for (let start = 0; start < text.length; start++) {
    let gram = 0;
    for (let index = start; index < Math.min(start + GRAM_LENGTH, text.length); index++) {
      gram = extendGram(gram, text.charCodeAt(index));
      grams.push(gram);
    }
  }
  return grams;
}

interface Bucket<Entry> {
  entries: Entry[];
  /** A second gram of each entry. It rejects most entries without a cache miss on the entry. */
  secondaryGrams: number[];
}

/**
 * Indexes each condition by its rarest gram, so that a title is compared only with the conditions
 * it could match. An edit moves one entry, and the index is never rebuilt.
 */
export class ConditionIndex<Entry extends Matcher & {id: string}> {
  private readonly byId = new Map<string, Entry>();
  private readonly byGram = new Map<number, Bucket<Entry>>();
  /** The number of conditions with each gram, which approximates its frequency in titles. */
  private readonly gramCounts = new Uint32Array(GRAM_SLOTS);
  /** A Bloom filter of the current title's grams. It is reused, and much faster than a `Set`. */
  private readonly titleFilter = new Uint8Array(TITLE_FILTER_SLOTS);

  values(): Iterable<Entry> {
    return this.byId.values();
  }

  /** The entry's id must not be in the index. */
  add(entry: Entry): void {
    this.byId.set(entry.id, entry);
    const [primary, ...others] = listKeywordGrams(entry)
      .map(({gram, length, termIndex}) => {
        const count = ++this.gramCounts[gram]!;
        return {gram, termIndex, cost: count * SHORT_GRAM_PENALTY ** (GRAM_LENGTH - length)};
      })
      .sort((a, b) => a.cost - b.cost);
    if (!primary) {
      return;
    }
    // Grams of one term tend to occur together, so another term's gram rejects more titles.
    const {gram: secondaryGram} =
      others.find(({termIndex}) => termIndex !== primary.termIndex) ?? others[0] ?? primary;
    const bucket = this.byGram.get(primary.gram);
    if (bucket) {
      bucket.entries.push(entry);
      bucket.secondaryGrams.push(secondaryGram);
    } else {
      this.byGram.set(primary.gram, {entries: [entry], secondaryGrams: [secondaryGram]});
    }
  }

  remove(id: string): Entry | undefined {
    const entry = this.byId.get(id);
    if (entry) {
      this.byId.delete(id);
      for (const {gram} of listKeywordGrams(entry)) {
        this.gramCounts[gram]!--;
        this.removeFromBucket(gram, entry);
      }
    }
    return entry;
  }

  /** Visits, once each, every condition whose keyword the title might contain. */
  forEachCandidate(title: FoldedText, visit: (entry: Entry) => void): void {
    const titleFilter = this.titleFilter.fill(0);
    const buckets: Bucket<Entry>[] = [];
    for (const gram of listTitleGrams(title)) {
      titleFilter[gram % TITLE_FILTER_SLOTS] = 1;
      const bucket = this.byGram.get(gram);
      if (bucket && !buckets.includes(bucket)) {
        buckets.push(bucket);
      }
    }
    for (const {entries, secondaryGrams} of buckets) {
      secondaryGrams.forEach((gram, index) => {
        if (titleFilter[gram % TITLE_FILTER_SLOTS] === 1) {
          visit(entries[index]!);
        }
      });
    }
  }

  private removeFromBucket(gram: number, entry: Entry): void {
    const bucket = this.byGram.get(gram);
    const index = bucket?.entries.indexOf(entry) ?? -1;
    if (bucket && index >= 0) {
      bucket.entries.splice(index, 1);
      bucket.secondaryGrams.splice(index, 1);
      if (bucket.entries.length === 0) {
        this.byGram.delete(gram);
      }
    }
  }
}
