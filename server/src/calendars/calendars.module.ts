import { Module } from '@nestjs/common';
import { CalendarsService } from './calendars.service';
import { ClosuresService } from './closures.service';

@Module({ providers: [CalendarsService, ClosuresService] })
export class CalendarsModule {}
