import type { TableName } from '@domain/tables';
import type { Type } from '@nestjs/common';
import { Anomaly } from '../anomalies/entities/anomaly.entity';
import { CorrectiveAction } from '../anomalies/entities/corrective-action.entity';
import { Calendar } from '../calendars/entities/calendar.entity';
import { Closure } from '../calendars/entities/closure.entity';
import { CleaningRecord } from '../cleaning/entities/cleaning-record.entity';
import { CleaningTask } from '../cleaning/entities/cleaning-task.entity';
import { CoolingCycle } from '../cooling/entities/cooling-cycle.entity';
import { Equipment } from '../equipment/entities/equipment.entity';
import { Establishment } from '../establishments/entities/establishment.entity';
import { LabelPhoto } from '../labels/entities/label-photo.entity';
import { OilLog } from '../oil/entities/oil-log.entity';
import { Reception } from '../receptions/entities/reception.entity';
import { Supplier } from '../suppliers/entities/supplier.entity';
import { TempReading } from '../temperatures/entities/temp-reading.entity';
import { User } from '../users/entities/user.entity';
import { AuditEntry } from './entities/audit-entry.entity';

export const SYNCED_ENTITIES: Record<TableName, Type<object>> = {
  establishments: Establishment,
  users: User,
  calendars: Calendar,
  closures: Closure,
  suppliers: Supplier,
  equipment: Equipment,
  cleaningTasks: CleaningTask,
  receptions: Reception,
  tempReadings: TempReading,
  coolingCycles: CoolingCycle,
  labelPhotos: LabelPhoto,
  oilLogs: OilLog,
  cleaningRecords: CleaningRecord,
  anomalies: Anomaly,
  correctiveActions: CorrectiveAction,
  auditEntries: AuditEntry,
};
