import { Type } from 'class-transformer';
import { IsInt, Max, Min } from 'class-validator';
import { Anomaly } from '../../anomalies/entities/anomaly.entity';
import { CorrectiveAction } from '../../anomalies/entities/corrective-action.entity';
import { Calendar } from '../../calendars/entities/calendar.entity';
import { Closure } from '../../calendars/entities/closure.entity';
import { CleaningRecord } from '../../cleaning/entities/cleaning-record.entity';
import { CleaningTask } from '../../cleaning/entities/cleaning-task.entity';
import { CoolingCycle } from '../../cooling/entities/cooling-cycle.entity';
import { Equipment } from '../../equipment/entities/equipment.entity';
import { Establishment } from '../../establishments/entities/establishment.entity';
import { LabelPhoto } from '../../labels/entities/label-photo.entity';
import { OilLog } from '../../oil/entities/oil-log.entity';
import { Reception } from '../../receptions/entities/reception.entity';
import { Supplier } from '../../suppliers/entities/supplier.entity';
import { TempReading } from '../../temperatures/entities/temp-reading.entity';
import { User } from '../../users/entities/user.entity';
import { AuditEntry } from '../entities/audit-entry.entity';

export class PullQueryDto {
  @Type(() => Number)
  @IsInt()
  @Min(0)
  @Max(Number.MAX_SAFE_INTEGER)
  since!: number;
}

export class ChangesDto {
  establishments!: Establishment[];
  users!: User[];
  calendars!: Calendar[];
  closures!: Closure[];
  suppliers!: Supplier[];
  equipment!: Equipment[];
  cleaningTasks!: CleaningTask[];
  receptions!: Reception[];
  tempReadings!: TempReading[];
  coolingCycles!: CoolingCycle[];
  labelPhotos!: LabelPhoto[];
  oilLogs!: OilLog[];
  cleaningRecords!: CleaningRecord[];
  anomalies!: Anomaly[];
  correctiveActions!: CorrectiveAction[];
  auditEntries!: AuditEntry[];
}

export class PullResponseDto {
  changes!: ChangesDto;
  cursor!: number;
  hasMore!: boolean;
  serverTime!: string;
  /** Changes each time the database is restored from a backup; null until the first restore. */
  restoreId!: string | null;
}
