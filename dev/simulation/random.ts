import {hash} from 'node:crypto';

const WORD_RANGE = 2 ** 32;

/** A pseudorandom sequence that depends only on its seed. */
export class Random {
  private readonly seed: string;
  private drawCount = 0;

  constructor(seed: string) {
    this.seed = seed;
  }

  /** Both bounds are inclusive. */
  pickInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.drawFraction() * (maximum - minimum + 1));
  }

  pickBoolean(probability = 0.5): boolean {
    return this.drawFraction() < probability;
  }

  /** Returns undefined if `items` is empty. */
  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickInteger(0, items.length - 1)];
  }

  pickWeighted<Item>(entries: readonly [item: Item, weight: number][]): Item {
    return this.pickItem(entries.flatMap(([item, weight]) => Array<Item>(weight).fill(item)));
  }

  private drawFraction(): number {
    return hash('sha256', `${this.seed}/${this.drawCount++}`, 'buffer').readUInt32BE() / WORD_RANGE;
  }
}
