/**
 * How often each pair of players has met in one role, past and planned, and what a meeting costs.
 * The pair (a, b) is at `a * size + b`. The price tables hold a second copy, from `size * size` on,
 * for the round being drawn, where a meeting can carry a surcharge.
 */
export class Ledger {
  total = 0;
  /** What one more meeting would cost. */
  readonly toAdd: Int32Array;
  /** What one meeting fewer would save. */
  readonly toDrop: Int32Array;
  private readonly counts: Int32Array;

  constructor(
    private readonly size: number,
    private readonly prices: PairPrices
  ) {
    this.counts = prices.past.slice();
    this.toAdd = new Int32Array(2 * size * size);
    this.toDrop = new Int32Array(2 * size * size);
    this.toAdd.set(prices.surcharges, size * size);
    this.toDrop.set(prices.surcharges, size * size);
    for (const pair of prices.metPairs) this.reprice(pair);
  }

  /** `table` is 0, or `size * size` in the round being drawn. */
  record(table: number, a: number, b: number, change: 1 | -1): void {
    const pair = a * this.size + b;
    const mirror = b * this.size + a;
    this.total += change > 0 ? this.toAdd[table + pair]! : -this.toDrop[table + pair]!;
    this.counts[mirror] = this.counts[pair]! += change;
    this.reprice(pair);
    this.reprice(mirror);
  }

  private reprice(pair: number): void {
    const { byCount, surcharges } = this.prices;
    const count = this.counts[pair]!;
    const now = pair + this.counts.length;
    this.toAdd[now] = (this.toAdd[pair] = byCount[count]!) + surcharges[pair]!;
    this.toDrop[now] = (this.toDrop[pair] = count > 0 ? byCount[count - 1]! : 0) + surcharges[pair]!;
  }
}

export interface PairPrices {
  /** Meetings in rounds already played. */
  past: Int32Array;
  /** The pairs whose `past` is above zero. */
  metPairs: number[];
  /** The cost of a meeting, by how many the pair has had already. It starts at 0 and rises. */
  byCount: Int32Array;
  surcharges: Int32Array;
}
