import { infiniteStream, nat, noBias, sample } from 'fast-check';

/** The only source of randomness in an episode. */
export class Random {
  private readonly numbers: Iterator<number, never>;

  constructor(seed: number) {
    const [stream] = sample(noBias(infiniteStream(nat())), { seed, numRuns: 1 });
    this.numbers = stream as Iterator<number, never>;
  }

  /** Returns an integer from 0 to `limit - 1`. */
  pickInteger(limit: number): number {
    return this.numbers.next().value % limit;
  }

  pickBoolean(percentTrue: number): boolean {
    return this.pickInteger(100) < percentTrue;
  }

  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.pickInteger(Math.max(items.length, 1))];
  }
}
