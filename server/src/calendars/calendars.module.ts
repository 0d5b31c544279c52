import { Module } from '@nestjs/common';
import { CleaningModule } from '../cleaning/cleaning.module';
import { CalendarsService } from './calendars.service';
import { ClosuresService } from './closures.service';

@Module({ imports: [CleaningModule], providers: [CalendarsService, ClosuresService] })
export class CalendarsModule {}
