import { MAX_DAY_OF_MONTH } from '@domain/cleaningSchedule';
import { CLEANING_FREQUENCIES, type CleaningFrequency } from '@domain/enums';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@domain/limits';
import { IsBoolean, IsIn, IsInt, IsOptional, Max, Min } from 'class-validator';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsRequiredText, IsText, IsWallTime, IsWeekdayList } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';

export class CleaningTaskPayloadDto extends RowPayloadDto {
  @IsRequiredText(MAX_NAME_LENGTH)
  zone!: string;

  @IsRequiredText(MAX_NAME_LENGTH)
  name!: string;

  @IsIn(CLEANING_FREQUENCIES)
  frequency!: CleaningFrequency;

  @IsWallTime()
  dueTime!: string;

  /** When omitted, a weekly task keeps its weekdays or takes the weekday of the operation. */
  @IsOptional()
  @IsWeekdayList()
  weekdays?: number[];

  /** When omitted, a monthly task keeps its day or takes the day of the operation. */
  @IsOptional()
  @IsInt()
  @Min(1)
  @Max(MAX_DAY_OF_MONTH)
  dayOfMonth?: number | null;

  @IsOptionalString()
  @IsText(MAX_NAME_LENGTH)
  product?: string | null;

  @IsOptionalString()
  @IsText(MAX_NAME_LENGTH)
  dose?: string | null;

  @IsOptionalString()
  @IsText(MAX_NAME_LENGTH)
  contactTime?: string | null;

  @IsOptionalString()
  @IsText(MAX_TEXT_LENGTH)
  method?: string | null;

  @IsBoolean()
  active!: boolean;
}
