import { getReadingAnomaly } from '@domain/readingAnomaly';
import { evaluateTemperature, getServiceLimits, getStricterLimits } from '@domain/temperature';
import { Injectable } from '@nestjs/common';
import { AnomalyLifecycleService } from '../anomalies/anomaly-lifecycle.service';
import { ApiError } from '../common/api-error';
import { Equipment } from '../equipment/entities/equipment.entity';
import type { Establishment } from '../establishments/entities/establishment.entity';
import {
  HandlesTable,
  type RowChange,
  type TableHandler,
  type WriteEvaluator,
} from '../sync/table-handler';
import { assertCanEdit, capInstant, getReferencedRow } from '../sync/write-rules';
import type { WriteTransaction } from '../sync/write-transaction';
import {
  tempReadingPayloadSchema,
  type TempReadingPayloadDto,
} from './dto/temp-reading-payload.dto';
import { TempReading } from './entities/temp-reading.entity';

type ImmutableFields = Pick<TempReading, 'kind' | 'equipmentId' | 'serviceType' | 'minC' | 'maxC'>;

/** Returns what a new reading measures, with the stricter of the phone's limits and the current ones. */
function getImmutableFields(
  payload: TempReadingPayloadDto,
  equipmentById: Map<string, Equipment>,
  establishment: Establishment,
): ImmutableFields {
  const { kind, equipmentId, minC = null, maxC = null } = payload;
  if (kind === 'service') {
    const serviceType = payload.serviceType ?? 'hot';
    return {
      kind,
      equipmentId: null,
      serviceType,
      ...getStricterLimits({ minC, maxC }, getServiceLimits(serviceType, establishment)),
    };
  }
  if (!equipmentId) {
    throw new ApiError('INVALID_INPUT', 'equipmentId is required when kind is storage');
  }
  const equipment = getReferencedRow(equipmentById, 'equipmentId', equipmentId);
  if (equipment.kind === 'fryer') {
    throw new ApiError(
      'WRONG_EQUIPMENT_KIND',
      `equipmentId ${equipmentId} is a fryer, whose temperature belongs in oilLogs`,
    );
  }
  return { kind, equipmentId, serviceType: null, ...getStricterLimits({ minC, maxC }, equipment) };
}

@Injectable()
@HandlesTable()
export class TemperaturesService implements TableHandler<TempReading, TempReadingPayloadDto> {
  readonly table = 'tempReadings';
  readonly entity = TempReading;
  readonly payloadSchema = tempReadingPayloadSchema;

  constructor(private readonly anomalies: AnomalyLifecycleService) {}

  async createEvaluator(
    transaction: WriteTransaction,
    payloads: TempReadingPayloadDto[],
  ): Promise<WriteEvaluator<TempReading, TempReadingPayloadDto>> {
    const equipmentById = await transaction.findRows(
      Equipment,
      payloads.map(payload => payload.equipmentId),
    );
    return write => {
      assertCanEdit(write);
      const { payload, current, user } = write;
      const { tempC, product = null, comment = null } = payload;
      const { kind, equipmentId, serviceType, minC, maxC } =
        current ?? getImmutableFields(payload, equipmentById, transaction.establishment);
      if (kind === 'service' && product === null) {
        throw new ApiError('INVALID_INPUT', 'product is required when kind is service');
      }
      const status = evaluateTemperature(tempC, { minC, maxC });
      const takenAt = capInstant(payload.takenAt, transaction.now);
      return {
        fields: {
          kind,
          equipmentId,
          serviceType,
          minC,
          maxC,
          product,
          tempC,
          status,
          takenAt,
          comment,
          userId: current?.userId ?? user.id,
        },
      };
    };
  }

  async applySideEffects(
    transaction: WriteTransaction,
    changes: RowChange<TempReading>[],
    supersededRows: TempReading[],
  ): Promise<void> {
    const readings = [...changes.map(change => change.after), ...supersededRows];
    const equipmentById = await transaction.findRows(
      Equipment,
      readings.filter(reading => reading.status === 'alert').map(alert => alert.equipmentId),
    );
    const getDraft = (reading: TempReading) =>
      getReadingAnomaly(reading, equipmentById.get(reading.equipmentId ?? '')?.name);
    await this.anomalies.openAnomaliesForChanges(transaction, changes, getDraft);
    await this.anomalies.openAnomaliesForRows(transaction, supersededRows, getDraft);
  }
}
