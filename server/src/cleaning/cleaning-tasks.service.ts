import { getBusinessDate, getWeekday } from '@domain/businessDay';
import { getDetectionStep } from '@domain/cleaningDetection';
import {
  getDayOfMonth,
  getScheduleVersions,
  normalizeRecurrence,
  type Recurrence,
} from '@domain/cleaningSchedule';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { listLastVersions } from '../sync/last-versions';
import {
  HandlesTable,
  type RowChange,
  type RowWrite,
  type TableHandler,
  type WriteEvaluator,
} from '../sync/table-handler';
import { assertManager, capInstant } from '../sync/write-rules';
import type { WriteTransaction } from '../sync/write-transaction';
import { rewindCheckpoint } from './checkpoints';
import {
  cleaningTaskPayloadSchema,
  type CleaningTaskPayloadDto,
} from './dto/cleaning-task-payload.dto';
import { CleaningTask } from './entities/cleaning-task.entity';
import { MissWithdrawalService } from './miss-withdrawal.service';
import { loadSchedule } from './stored-schedule';

function getRecurrence(
  { payload, current, writtenAt }: RowWrite<CleaningTask, CleaningTaskPayloadDto>,
  timeZone: string,
): Recurrence {
  const date = getBusinessDate(writtenAt, timeZone);
  const defaultWeekdays = current?.frequency === 'weekly' ? current.weekdays : [getWeekday(date)];
  const weekdays = payload.weekdays ?? defaultWeekdays;
  if (payload.frequency === 'weekly' && weekdays.length === 0) {
    throw new ApiError('WEEKDAY_REQUIRED', 'weekdays must not be empty when frequency is weekly');
  }
  const dayOfMonth = payload.dayOfMonth ?? current?.dayOfMonth ?? getDayOfMonth(date);
  return normalizeRecurrence({ ...payload, weekdays, dayOfMonth });
}

@Injectable()
@HandlesTable()
export class CleaningTasksService implements TableHandler<CleaningTask, CleaningTaskPayloadDto> {
  readonly table = 'cleaningTasks';
  readonly entity = CleaningTask;
  readonly payloadSchema = cleaningTaskPayloadSchema;

  constructor(private readonly missWithdrawal: MissWithdrawalService) {}

  createEvaluator(
    transaction: WriteTransaction,
  ): WriteEvaluator<CleaningTask, CleaningTaskPayloadDto> {
    return write => {
      const { payload, current, user, writtenAt } = write;
      assertManager(user);
      const fields = {
        ...getRecurrence(write, transaction.establishment.timezone),
        zone: payload.zone,
        name: payload.name,
        product: payload.product ?? null,
        dose: payload.dose ?? null,
        contactTime: payload.contactTime ?? null,
        method: payload.method ?? null,
        active: payload.active,
      };
      const scheduleVersions = getScheduleVersions(
        current?.scheduleVersions ?? [],
        fields,
        writtenAt,
      );
      return { fields: { ...fields, scheduleVersions } };
    };
  }

  async applySideEffects(
    transaction: WriteTransaction,
    changes: RowChange<CleaningTask>[],
  ): Promise<void> {
    if (changes.length === 0) {
      return;
    }
    const tasks = listLastVersions(changes.map(change => change.after));
    const changedAt = changes
      .map(({ after }) => after.updatedAt ?? after.createdAt)
      .reduce(capInstant);
    await this.missWithdrawal.withdrawCancelledMisses(transaction, changedAt);
    const schedule = await loadSchedule(transaction);
    const { nextCheckAt } = getDetectionStep(tasks, schedule, changedAt, changedAt);
    await rewindCheckpoint(transaction, schedule, nextCheckAt);
  }
}
