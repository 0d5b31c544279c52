import type { CleaningFrequency } from '@domain/enums';
import { ActivePeriodDto } from '../../equipment/dto/active-period.dto';

export class ScheduleVersionDto extends ActivePeriodDto {
  frequency!: CleaningFrequency;
  dueTime!: string;
  weekdays!: number[];
  dayOfMonth!: number | null;
}
