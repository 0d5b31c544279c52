import { MAX_NAME_LENGTH } from '@domain/limits';
import { Matches } from 'class-validator';
import { IsRequiredText, IsWallTime, IsWeekdayList } from '../../common/validators';

export class CalendarEntryDto {
  /** Short and free of colons, because cleaning record ids embed it. */
  @Matches(/^[\w-]{1,40}$/)
  id!: string;

  @IsRequiredText(MAX_NAME_LENGTH)
  name!: string;

  @IsWeekdayList()
  weekdays!: number[];
}

export class MealServiceDto extends CalendarEntryDto {
  @IsWallTime()
  endTime!: string;
}

export class RoundDto extends CalendarEntryDto {
  @IsWallTime()
  startTime!: string;

  @IsWallTime()
  dueTime!: string;
}
