import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AnomaliesModule } from '../anomalies/anomalies.module';
import { SyncModule } from '../sync/sync.module';
import { CoolingExpiryService } from './cooling-expiry.service';
import { CoolingService } from './cooling.service';
import { CoolingCycle } from './entities/cooling-cycle.entity';

@Module({
  imports: [TypeOrmModule.forFeature([CoolingCycle]), AnomaliesModule, SyncModule],
  providers: [CoolingService, CoolingExpiryService],
})
export class CoolingModule {}
