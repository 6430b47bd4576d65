/** A seeded xorshift generator: the same seed gives the same draw on every device. */
export class Random {
  private state = 1;

  constructor(seed: string) {
    for (let i = 0; i < seed.length; i++) {
      this.state = Math.imul(this.state ^ seed.charCodeAt(i), 0x9e3779b1);
      this.state ^= this.state >>> 15;
    }
    this.state ||= 1;
  }

  /** A whole number from 0 to `limit - 1`, for limits up to 32,768. */
  below(limit: number): number {
    let state = this.state;
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    this.state = state;
    return ((state >>> 16) * limit) >>> 16;
  }

  shuffled<T>(items: readonly T[]): T[] {
    const result = [...items];
    for (let i = result.length - 1; i > 0; i--) {
      const j = this.below(i + 1);
      [result[i], result[j]] = [result[j]!, result[i]!];
    }
    return result;
  }
}

export const range = (length: number) => Array.from({ length }, (_, i) => i);
