export class ActivePeriodDto {
  from!: string;
  until!: string | null;
}
