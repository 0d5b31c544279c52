import { Module } from '@nestjs/common';
import { AnomaliesModule } from '../anomalies/anomalies.module';
import { OilChangeActionsService } from './oil-change-actions.service';
import { OilService } from './oil.service';

@Module({ imports: [AnomaliesModule], providers: [OilService, OilChangeActionsService] })
export class OilModule {}
