import { Ledger } from "./ledger.ts";
import { evenGap, signRound, type Night } from "./night.ts";
import { leastCost, priceGap, type Prices } from "./prices.ts";
import { claimAfterRound, seatByClaim } from "./sitOuts.ts";

// One number ranks schedules: by mates, then skill gaps, then being new to the host, then rivals.
const MATES_RANK = 1e11;
const GAPS_RANK = 1e6;
const REJECTED_RANK = GAPS_RANK / 2;

/** What no schedule can beat: the cost of its mates, its whole cost, and the most it costs with such mates. */
export function findFloor({ size, seatCount, doubles }: Night, prices: Prices, rounds: number) {
  const mates = leastCost(prices.mates, size, (rounds * seatCount) / 2);
  const rivals = doubles ? leastCost(prices.rivals, size, rounds * seatCount) : 0;
  return { mates, cost: MATES_RANK * mates + rivals, costWithBestMates: MATES_RANK * (mates + 1) - 1 };
}

/**
 * The coming rounds, with their cost kept up to date. Each round has a row of `size` places, the seats on
 * court and then the bench; `row` is always the index at which a round's row starts.
 */
export class Schedule {
  readonly mates: Ledger;
  readonly rivals: Ledger;
  /** The cost of all lopsided games. */
  gaps = 0;
  readonly evenGap: number;
  readonly roundCount: number;
  /** The player at `row + seat`. */
  readonly seats: Int32Array;
  /** The seat of `row + player`. */
  readonly seatOf: Int32Array;
  /** The claim to play that `row + player` brings to the round. */
  readonly claims: Int32Array;

  /** Each of `rounds` orders all players. Where it benches somebody out of turn, that is put right. */
  constructor(
    readonly night: Night,
    prices: Prices,
    rounds: number[][]
  ) {
    const { size, seatCount } = night;
    this.mates = new Ledger(size, prices.mates);
    this.rivals = new Ledger(size, prices.rivals);
    this.evenGap = evenGap(night.doubles);
    this.roundCount = rounds.length;
    this.seats = new Int32Array(rounds.length * size);
    this.seatOf = this.seats.slice();
    this.claims = this.seats.slice();
    const claims = [...night.claims];
    rounds.forEach((order, round) => {
      const row = round * size;
      this.claims.set(claims, row);
      seatByClaim(order, claims, seatCount).forEach((player, seat) => {
        this.seats[row + seat] = player;
        this.seatOf[row + player] = seat;
        claims[player] = claimAfterRound(claims[player]!, seat < seatCount);
      });
      for (let seat = 0; seat < seatCount; seat += night.doubles ? 4 : 2) this.bookGame(row, seat);
    });
  }

  /** Lower is fairer. A caller that only wants a cost below `toBeat` is spared the slow part. */
  cost(toBeat = Infinity): number {
    const cost = MATES_RANK * this.mates.total + GAPS_RANK * this.gaps + this.rivals.total;
    const { rejected, seatCount, doubles } = this.night;
    if (rejected === null || cost >= toBeat) return cost;
    const isRejected = signRound([...this.seats.subarray(0, seatCount)], doubles) === rejected;
    return isRejected ? cost + REJECTED_RANK : cost;
  }

  /** An open-ended night may stop at any time, so it puts lopsided games off. */
  gapRate(row: number): number {
    return row === 0 && this.night.roundsLeft === null ? 2 : 1;
  }

  /** Where the ledgers keep a round's prices. */
  table(row: number): number {
    return row === 0 ? this.night.size * this.night.size : 0;
  }

  /** By how much the side with `seat` outrates the other side. */
  lead(row: number, seat: number): number {
    const { seats } = this;
    const { skills, doubles } = this.night;
    const own = skills[seats[row + seat]!]!;
    const mate = skills[seats[row + (seat ^ 1)]!]!;
    if (!doubles) return own - mate;
    return own + mate - skills[seats[row + (seat ^ 2)]!]! - skills[seats[row + (seat ^ 3)]!]!;
  }

  swap(row: number, seat: number, other: number): void {
    const a = this.seats[row + seat]!;
    const b = this.seats[row + other]!;
    this.replace(row, seat, b);
    this.replace(row, other, a);
  }

  private replace(row: number, seat: number, player: number): void {
    const onCourt = seat < this.night.seatCount;
    if (onCourt) this.bookSeat(row, seat, -1);
    this.seats[row + seat] = player;
    this.seatOf[row + player] = seat;
    if (onCourt) this.bookSeat(row, seat, 1);
  }

  private bookSeat(row: number, seat: number, change: 1 | -1): void {
    this.bookPair(this.mates, row, seat, seat ^ 1, change);
    this.gaps += change * this.gapRate(row) * priceGap(this.lead(row, seat), this.evenGap);
    if (!this.night.doubles) return;
    this.bookPair(this.rivals, row, seat, seat ^ 2, change);
    this.bookPair(this.rivals, row, seat, seat ^ 3, change);
  }

  private bookGame(row: number, first: number): void {
    this.bookSeat(row, first, 1);
    if (!this.night.doubles) return;
    this.bookPair(this.mates, row, first + 2, first + 3, 1);
    this.bookPair(this.rivals, row, first + 1, first + 2, 1);
    this.bookPair(this.rivals, row, first + 1, first + 3, 1);
  }

  private bookPair(ledger: Ledger, row: number, seat: number, other: number, change: 1 | -1): void {
    const a = this.seats[row + seat]!;
    const b = this.seats[row + other]!;
    // Halfway through a swap within one game, a player holds two seats.
    if (a !== b) ledger.record(this.table(row), a, b, change);
  }
}
