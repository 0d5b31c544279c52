import { getOilAnomaly } from '@domain/oilAnomaly';
import { getStricterLimits } from '@domain/temperature';
import { Injectable } from '@nestjs/common';
import { AnomalyLifecycleService } from '../anomalies/anomaly-lifecycle.service';
import { ApiError } from '../common/api-error';
import { Equipment } from '../equipment/entities/equipment.entity';
import {
  HandlesTable,
  type RowChange,
  type TableHandler,
  type WriteEvaluator,
} from '../sync/table-handler';
import { assertCanEdit, capInstant, getReferencedRow } from '../sync/write-rules';
import type { WriteTransaction } from '../sync/write-transaction';
import { OilLogPayloadDto } from './dto/oil-log-payload.dto';
import { OilLog } from './entities/oil-log.entity';
import { OilChangeActionsService } from './oil-change-actions.service';

type ImmutableFields = Pick<OilLog, 'fryerId' | 'type' | 'maxC' | 'isOilChanged'>;

function getImmutableFields(
  payload: OilLogPayloadDto,
  equipmentById: Map<string, Equipment>,
): ImmutableFields {
  const { fryerId, type, maxC = null } = payload;
  const fryer = getReferencedRow(equipmentById, 'fryerId', fryerId);
  if (fryer.kind !== 'fryer') {
    throw new ApiError(
      'WRONG_EQUIPMENT_KIND',
      `fryerId ${fryerId} must be a fryer, received kind ${fryer.kind}`,
    );
  }
  return {
    fryerId,
    type,
    maxC: getStricterLimits({ minC: null, maxC }, fryer).maxC,
    isOilChanged: type === 'check' && payload.isOilChanged === true,
  };
}

/** Returns the former version of each oil change that was deleted or given another time. */
function listDisplacedOilChanges(changes: RowChange<OilLog>[]): OilLog[] {
  return changes.flatMap(({ before, after }) =>
    before?.type === 'change' && (after.deletedAt !== null || after.loggedAt !== before.loggedAt)
      ? before
      : [],
  );
}

@Injectable()
@HandlesTable()
export class OilService implements TableHandler<OilLog, OilLogPayloadDto> {
  readonly table = 'oilLogs';
  readonly entity = OilLog;
  readonly payloadClass = OilLogPayloadDto;

  constructor(
    private readonly anomalies: AnomalyLifecycleService,
    private readonly changeActions: OilChangeActionsService,
  ) {}

  async createEvaluator(
    transaction: WriteTransaction,
    payloads: OilLogPayloadDto[],
  ): Promise<WriteEvaluator<OilLog, OilLogPayloadDto>> {
    const equipmentById = await transaction.findRows(
      Equipment,
      payloads.map(payload => payload.fryerId),
    );
    return write => {
      assertCanEdit(write);
      const { payload, current, user } = write;
      const { fryerId, type, maxC, isOilChanged } =
        current ?? getImmutableFields(payload, equipmentById);
      if (type === 'check' && !payload.visual) {
        throw new ApiError('INVALID_INPUT', 'visual is required when type is check');
      }
      return {
        fields: {
          fryerId,
          type,
          maxC,
          isOilChanged,
          polarPct: payload.polarPct ?? null,
          visual: payload.visual ?? null,
          tempC: payload.tempC ?? null,
          isFiltered: payload.isFiltered ?? false,
          isToppedUp: payload.isToppedUp ?? false,
          volumeLitres: payload.volumeLitres ?? null,
          comment: payload.comment ?? null,
          loggedAt: capInstant(payload.loggedAt, transaction.now),
          userId: current?.userId ?? user.id,
        },
      };
    };
  }

  async applySideEffects(
    transaction: WriteTransaction,
    changes: RowChange<OilLog>[],
  ): Promise<void> {
    await this.openAnomalies(transaction, changes);
    for (const oilChange of listDisplacedOilChanges(changes)) {
      await this.clearOilChangedFlag(transaction, oilChange);
      await this.changeActions.updateActionsAt(transaction, oilChange.loggedAt);
    }
    await this.changeActions.addMissingActions(
      transaction,
      changes.map(change => change.after.fryerId),
    );
  }

  private async openAnomalies(
    transaction: WriteTransaction,
    changes: RowChange<OilLog>[],
  ): Promise<void> {
    const fryersById = await transaction.findRows(
      Equipment,
      changes.map(change => change.after.fryerId),
    );
    await this.anomalies.openForChanges(transaction, changes, log =>
      getOilAnomaly(log, fryersById.get(log.fryerId)?.name),
    );
  }

  /** A check that loses the change saved with it becomes a check with no change, and opens its anomaly. */
  private async clearOilChangedFlag(
    transaction: WriteTransaction,
    { fryerId, loggedAt }: OilLog,
  ): Promise<void> {
    const logs = await transaction
      .createQuery(OilLog)
      .andWhere('row.fryerId = :fryerId AND row.loggedAt = :loggedAt', { fryerId, loggedAt })
      .andWhere('row.deletedAt IS NULL')
      .getMany();
    if (logs.some(log => log.type === 'change')) {
      return;
    }
    const changes = logs
      .filter(check => check.isOilChanged)
      .map(before => ({ before, after: { ...before, isOilChanged: false } }));
    await transaction.saveChanges(this, 'transition', changes);
    await this.openAnomalies(transaction, changes);
  }
}
