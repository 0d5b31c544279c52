import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module';
import { AnomaliesService } from './anomalies.service';
import { AnomalyLifecycleService } from './anomaly-lifecycle.service';
import { CorrectiveActionsService } from './corrective-actions.service';

@Module({
  imports: [NotificationsModule],
  providers: [AnomaliesService, AnomalyLifecycleService, CorrectiveActionsService],
  exports: [AnomalyLifecycleService],
})
export class AnomaliesModule {}
