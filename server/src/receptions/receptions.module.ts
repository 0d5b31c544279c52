import { Module } from '@nestjs/common';
import { AnomaliesModule } from '../anomalies/anomalies.module';
import { ReceptionsService } from './receptions.service';

@Module({ imports: [AnomaliesModule], providers: [ReceptionsService] })
export class ReceptionsModule {}
