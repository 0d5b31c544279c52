export class MealServiceDto {
  id!: string;
  name!: string;
  weekdays!: number[];
  endTime!: string;
}

export class RoundDto {
  id!: string;
  name!: string;
  weekdays!: number[];
  startTime!: string;
  dueTime!: string;
}
