/** A Park-Miller generator: the same seed gives the same sequence. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns an integer from 0 to `limit` - 1. */
  getInteger(limit: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state % limit;
  }

  hasChance(percent: number): boolean {
    return this.getInteger(100) < percent;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(items.length || 1)];
  }
}
