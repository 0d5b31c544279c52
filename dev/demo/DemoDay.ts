import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';
import {
  addMinutesToInstant,
  getBusinessInstant,
  type Instant,
  type IsoDate,
  type WallTime,
} from '../../domain/businessDay';
import { DEFAULT_TIME_ZONE } from '../../domain/calendar';
import type { SeedOperation } from '../ApiClient';
import type { TEST_LOGINS } from '../testLogins';

export type Author = keyof typeof TEST_LOGINS;

export interface DemoOperation extends SeedOperation {
  author: Author;
}

/** One open day of a generated kitchen. The same seed and date give the same values. */
export class DemoDay {
  private readonly generator: RandomGenerator;

  constructor(
    readonly date: IsoDate,
    seed: number,
  ) {
    this.generator = xoroshiro128plus(seed + Number(date.replaceAll('-', '')));
    // Consecutive seeds start with similar outputs, which a jump decorrelates.
    this.generator.unsafeJump?.();
  }

  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  /** Returns a value with one decimal. */
  pickMeasurement(min: number, max: number): number {
    return this.pickInteger(Math.round(min * 10), Math.round(max * 10)) / 10;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.pickInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new Error('items must not be empty');
    }
    return item;
  }

  /** Returns true with a probability of 1 / denominator. */
  pickChance(denominator: number): boolean {
    return this.pickInteger(1, denominator) === 1;
  }

  pickAuthor(): Author {
    return this.pickItem<Author>(['staff', 'staff', 'secondStaff', 'secondStaff', 'manager']);
  }

  pickInstant(earliestTime: WallTime, spreadMinutes: number): Instant {
    return addMinutesToInstant(
      getBusinessInstant(this.date, earliestTime, DEFAULT_TIME_ZONE),
      this.pickInteger(0, spreadMinutes),
    );
  }
}
