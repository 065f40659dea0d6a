import { createHash } from 'node:crypto';

import { formatAsUuid } from '@/lib/library/conflictCopy';

export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** An integer from 0 to `limit - 1`. */
  nextInt(limit: number): number {
    return this.nextBytes().readUInt32BE() % limit;
  }

  nextBoolean(truePercent: number): boolean {
    return this.nextInt(100) < truePercent;
  }

  nextUuid(): string {
    return formatAsUuid(this.nextBytes().toString('hex'));
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.nextInt(items.length)];
  }

  private nextBytes(): Buffer {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed}/${this.drawCount}`).digest();
  }
}
