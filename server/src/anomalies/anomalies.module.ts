import { Module } from '@nestjs/common';
import { AnomalyLifecycleService } from './anomaly-lifecycle.service';

@Module({ providers: [AnomalyLifecycleService], exports: [AnomalyLifecycleService] })
export class AnomaliesModule {}
