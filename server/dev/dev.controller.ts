import { Body, Controller, Inject, Post } from '@nestjs/common';
import { SchedulerRegistry } from '@nestjs/schedule';
import { Public } from '../src/auth/authenticated-request';
import { Clock } from '../src/common/clock';
import { AdjustableClock } from './adjustable-clock';

/** Lets the demo seed and the tests control time and the scheduled jobs. */
@Public()
@Controller('dev')
export class DevController {
  constructor(
    @Inject(Clock) private readonly clock: AdjustableClock,
    private readonly scheduler: SchedulerRegistry,
  ) {}

  @Post('clock')
  setClock(@Body('now') now?: string): void {
    this.clock.setNow(now);
  }

  @Post('jobs/run')
  async runJobs(): Promise<void> {
    for (const job of this.scheduler.getCronJobs().values()) {
      await job.fireOnTick();
    }
  }

  @Post('jobs/stop')
  async stopJobs(): Promise<void> {
    for (const job of this.scheduler.getCronJobs().values()) {
      await job.stop();
    }
  }

  @Post('jobs/start')
  startJobs(): void {
    this.scheduler.getCronJobs().forEach(job => job.start());
  }
}
