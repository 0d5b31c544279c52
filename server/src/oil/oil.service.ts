import { getOilAnomaly } from '@domain/oilAnomaly';
import { getStricterLimits } from '@domain/temperature';
import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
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
import { oilLogPayloadSchema, type OilLogPayloadDto } from './dto/oil-log-payload.dto';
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

/** Returns the oil changes that were created or given another time. */
function listNewlyDatedOilChanges(changes: RowChange<OilLog>[]): OilLog[] {
  return changes.flatMap(({ before, after }) =>
    after.type === 'change' && after.loggedAt !== before?.loggedAt ? after : [],
  );
}

@Injectable()
@HandlesTable()
export class OilService implements TableHandler<OilLog, OilLogPayloadDto> {
  readonly table = 'oilLogs';
  readonly entity = OilLog;
  readonly payloadSchema = oilLogPayloadSchema;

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
    supersededRows: OilLog[],
  ): Promise<void> {
    const fryersById = await transaction.findRows(
      Equipment,
      [...changes.map(change => change.after), ...supersededRows].map(log => log.fryerId),
    );
    const getDraft = (log: OilLog) => getOilAnomaly(log, fryersById.get(log.fryerId)?.name);
    await this.anomalies.openAnomaliesForChanges(transaction, changes, getDraft);
    await this.anomalies.openAnomaliesForRows(transaction, supersededRows, getDraft);
    for (const oilChange of listDisplacedOilChanges(changes)) {
      const checkChanges = await this.clearOilChangedFlag(transaction, oilChange);
      await this.anomalies.openAnomaliesForChanges(transaction, checkChanges, getDraft);
      await this.changeActions.updateActionsAt(transaction, oilChange.loggedAt);
    }
    await this.changeActions.updateActionsAfter(transaction, listNewlyDatedOilChanges(changes));
    await this.changeActions.addMissingActions(transaction, [...fryersById.keys()]);
  }

  /** A check that loses the change saved with it becomes a check with no change. */
  private async clearOilChangedFlag(
    transaction: WriteTransaction,
    { fryerId, loggedAt }: OilLog,
  ): Promise<RowChange<OilLog>[]> {
    const logs = await transaction
      .createQuery(OilLog)
      .andWhere({ fryerId, loggedAt, deletedAt: IsNull() })
      .getMany();
    if (logs.some(log => log.type === 'change')) {
      return [];
    }
    const changes = logs
      .filter(check => check.isOilChanged)
      .map(before => ({ before, after: { ...before, isOilChanged: false } }));
    await transaction.saveChanges(this, 'transition', changes);
    return changes;
  }
}
