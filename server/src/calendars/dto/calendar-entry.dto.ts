export class CalendarEntryDto {
  id!: string;
  name!: string;
  weekdays!: number[];
}

export class MealServiceDto extends CalendarEntryDto {
  endTime!: string;
}

export class RoundDto extends CalendarEntryDto {
  startTime!: string;
  dueTime!: string;
}
