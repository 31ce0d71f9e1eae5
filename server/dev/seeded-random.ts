import { createHash } from 'node:crypto';

/** A deterministic random source for sample data: the same seed yields the same sequence. */
export class SeededRandom {
  private state: number;

  constructor(seed: string | number) {
    this.state = createHash('sha256').update(String(seed)).digest().readUInt32LE();
  }

  /** A number in [0, 1), from a linear congruential generator (Numerical Recipes constants). */
  getFloat(): number {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return this.state / 2 ** 32;
  }

  /** An integer in [min, max]. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFloat() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items must not be empty.');
    return item;
  }

  /** Up to `count` distinct items, in random order. */
  pickItems<Item>(items: readonly Item[], count: number): Item[] {
    return items
      .map((item) => ({ item, sortKey: this.getFloat() }))
      .sort((left, right) => left.sortKey - right.sortKey)
      .slice(0, count)
      .map(({ item }) => item);
  }
}
