import { Module } from '@nestjs/common';
import { AnomaliesModule } from '../anomalies/anomalies.module';
import { TemperaturesService } from './temperatures.service';

@Module({ imports: [AnomaliesModule], providers: [TemperaturesService] })
export class TemperaturesModule {}
