import { Module } from '@nestjs/common';
import { AnomaliesModule } from '../anomalies/anomalies.module';
import { SyncModule } from '../sync/sync.module';
import { CleaningRecordsService } from './cleaning-records.service';
import { CleaningTasksService } from './cleaning-tasks.service';
import { MissDetectionService } from './miss-detection.service';
import { MissWithdrawalService } from './miss-withdrawal.service';

@Module({
  imports: [AnomaliesModule, SyncModule],
  providers: [
    CleaningRecordsService,
    CleaningTasksService,
    MissDetectionService,
    MissWithdrawalService,
  ],
  exports: [MissWithdrawalService],
})
export class CleaningModule {}
