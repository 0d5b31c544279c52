import type { Instant } from '@domain/businessDay';
import { Injectable } from '@nestjs/common';

@Injectable()
export class Clock {
  getTime(): number {
    return Date.now();
  }

  getNow(): Instant {
    return new Date(this.getTime()).toISOString();
  }
}
