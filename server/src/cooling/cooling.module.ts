import { Module } from '@nestjs/common';
import { AnomaliesModule } from '../anomalies/anomalies.module';
import { SyncModule } from '../sync/sync.module';
import { CoolingExpiryJob } from './cooling-expiry.job';
import { CoolingService } from './cooling.service';

@Module({ imports: [AnomaliesModule, SyncModule], providers: [CoolingService, CoolingExpiryJob] })
export class CoolingModule {}
