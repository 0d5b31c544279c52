import { randomUUID } from 'node:crypto';
import { getAnomalyId } from '@domain/anomaly';
import { getCleaningAnomaly, getLateCleaningAction } from '@domain/cleaningAnomaly';
import { isFinalRecord } from '@domain/cleaningPlan';
import { isLateEntry } from '@domain/recordRules';
import { Injectable } from '@nestjs/common';
import { AnomalyLifecycleService } from '../anomalies/anomaly-lifecycle.service';
import { CorrectiveAction } from '../anomalies/entities/corrective-action.entity';
import { listLastVersions } from '../sync/last-versions';
import {
  HandlesTable,
  type RowChange,
  type TableHandler,
  type WriteEvaluator,
} from '../sync/table-handler';
import { getReferencedRow } from '../sync/write-rules';
import type { WriteTransaction } from '../sync/write-transaction';
import { rewindCheckpointToDates } from './checkpoints';
import {
  cleaningRecordPayloadSchema,
  type CleaningRecordPayloadDto,
} from './dto/cleaning-record-payload.dto';
import { CleaningRecord } from './entities/cleaning-record.entity';
import { CleaningTask } from './entities/cleaning-task.entity';
import { evaluateRecordWrite } from './evaluate-record-write';
import { assertAvailable, buildRecordFields, getPayloadSnapshot } from './record-fields';
import { loadSchedule } from './stored-schedule';

/** Returns true when an entry made in time replaces a miss. An edit or a « Saisie différée » does not count. */
function isMissRefuted({ before, after }: RowChange<CleaningRecord>): boolean {
  return (
    before?.status === 'missed' &&
    after.status !== 'missed' &&
    after.editedAt === before.editedAt &&
    !isLateEntry(after.doneAt ?? after.createdAt, after.createdAt)
  );
}

@Injectable()
@HandlesTable()
export class CleaningRecordsService implements TableHandler<
  CleaningRecord,
  CleaningRecordPayloadDto
> {
  readonly table = 'cleaningRecords';
  readonly entity = CleaningRecord;
  readonly payloadSchema = cleaningRecordPayloadSchema;

  constructor(private readonly anomalies: AnomalyLifecycleService) {}

  async createEvaluator(
    transaction: WriteTransaction,
    payloads: CleaningRecordPayloadDto[],
  ): Promise<WriteEvaluator<CleaningRecord, CleaningRecordPayloadDto>> {
    const schedule = await loadSchedule(transaction);
    const tasksById = await transaction.findRows(
      CleaningTask,
      payloads.map(payload => payload.taskId),
    );
    return write => {
      const task = getReferencedRow(tasksById, 'taskId', write.payload.taskId);
      const entry = buildRecordFields(
        write,
        getPayloadSnapshot(write, task, schedule),
        { userId: write.user.id, createdAt: write.writtenAt },
        transaction.now,
      );
      assertAvailable(entry, task, schedule.timeZone);
      return evaluateRecordWrite(write, entry, transaction.now);
    };
  }

  async applySideEffects(
    transaction: WriteTransaction,
    changes: RowChange<CleaningRecord>[],
  ): Promise<void> {
    // A batch can tick a task and undo it, so only the last version of each record has effects.
    const records = listLastVersions(changes.map(change => change.after));
    const keptRecords = records.filter(record => record.deletedAt === null);
    const refutedIds = new Set(changes.filter(isMissRefuted).map(change => change.after.id));

    await this.anomalies.openAnomaliesForChanges(transaction, changes, getCleaningAnomaly);
    await this.anomalies.withdrawAnomalies(
      transaction,
      keptRecords
        .filter(record => refutedIds.has(record.id) && record.status !== 'missed')
        .map(record => getAnomalyId('cleaning', record.id)),
    );
    await this.addMissingLateActions(transaction, keptRecords);

    // These occurrences can still become missed, even if the job has already examined them.
    const undecidedDates = records
      .filter(record => record.deletedAt !== null || !isFinalRecord(record))
      .map(record => record.dueDate);
    await rewindCheckpointToDates(transaction, undecidedDates);
  }

  /** The app sends the `recleaned` action before the record. This covers edits and imports. */
  private async addMissingLateActions(
    transaction: WriteTransaction,
    records: CleaningRecord[],
  ): Promise<void> {
    const actions = records.flatMap(({ id, status, doneAt, userId }) =>
      status === 'missed' && doneAt && userId ? getLateCleaningAction(id, doneAt, userId) : [],
    );
    const idsWithAction = await this.anomalies.findIdsWithAction(
      transaction,
      actions.map(action => action.anomalyId),
    );
    await transaction.saveChanges(
      { table: 'correctiveActions', entity: CorrectiveAction },
      'create',
      actions
        .filter(action => !idsWithAction.has(action.anomalyId))
        .map(action => ({
          before: undefined,
          after: {
            ...transaction.createRowMetadata(randomUUID()),
            ...action,
            createdAt: action.at,
          },
        })),
    );
  }
}
