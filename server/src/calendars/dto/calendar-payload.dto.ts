import { MAX_CALENDAR_ENTRY_COUNT } from '@domain/limits';
import { ArrayUnique } from 'class-validator';
import { IsOptionalString } from '../../common/is-optional-string';
import { IsInstant, IsListOf } from '../../common/validators';
import { RowPayloadDto } from '../../sync/dto/row-payload.dto';
import { MealServiceDto, RoundDto, type CalendarEntryDto } from './calendar-entry.dto';

function HasUniqueIds(): PropertyDecorator {
  return ArrayUnique((entry: CalendarEntryDto | null) => entry?.id, {
    message: '$property must have unique ids',
  });
}

export class CalendarPayloadDto extends RowPayloadDto {
  /** Raised to the operation's createdAt when it is earlier or absent. */
  @IsOptionalString()
  @IsInstant()
  effectiveFrom?: string;

  @IsListOf(MealServiceDto, MAX_CALENDAR_ENTRY_COUNT)
  @HasUniqueIds()
  mealServices!: MealServiceDto[];

  @IsListOf(RoundDto, MAX_CALENDAR_ENTRY_COUNT)
  @HasUniqueIds()
  rounds!: RoundDto[];
}
