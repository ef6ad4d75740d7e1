import { createHash } from 'node:crypto';

/** Seeded pseudo-random choices. */
export class Random {
  private counter = 0;

  constructor(private readonly seed: number) {}

  /** In [0, 1). */
  drawFraction() {
    this.counter += 1;
    const digest = createHash('sha1').update(`${this.seed}/${this.counter}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  drawInteger(exclusiveMax: number) {
    return Math.floor(this.drawFraction() * exclusiveMax);
  }

  drawBoolean(probability: number) {
    return this.drawFraction() < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(items.length)];
  }

  drawWeightedKey<Key extends string>(weights: Record<Key, number>) {
    const keys = Object.keys(weights) as Key[];
    let remainder = this.drawFraction() * keys.reduce((sum, key) => sum + weights[key], 0);
    return keys.find(key => (remainder -= weights[key]) < 0) ?? keys[0];
  }
}
