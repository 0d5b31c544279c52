import { getAnomalyId } from '@domain/anomaly';
import { OPEN_ANOMALY_STATE } from '@domain/anomalyState';
import { ANOMALY_SOURCE_LABELS } from '@domain/frenchLabels';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Equipment } from '../equipment/entities/equipment.entity';
import { AnomalyEmailsService } from '../notifications/anomaly-emails.service';
import {
  HandlesTable,
  type RowChange,
  type RowFields,
  type RowWrite,
  type TableHandler,
  type WriteDecision,
  type WriteEvaluator,
} from '../sync/table-handler';
import { assertCanEdit, assertManager, capInstant, getReferencedRow } from '../sync/write-rules';
import type { WriteTransaction } from '../sync/write-transaction';
import { AnomalyLifecycleService } from './anomaly-lifecycle.service';
import { anomalyPayloadSchema, type AnomalyPayloadDto } from './dto/anomaly-payload.dto';
import { Anomaly } from './entities/anomaly.entity';

type AnomalyWrite = RowWrite<Anomaly, AnomalyPayloadDto>;

/** Returns the fields of a new report, or of an anomaly that only the phone has derived so far. */
function getInitialFields(
  { payload, user, writtenAt }: AnomalyWrite,
  equipmentById: Map<string, Equipment>,
): RowFields<Anomaly> {
  const { id, sourceType, sourceId, equipmentId, description } = payload;
  const expectedId = getAnomalyId(sourceType, sourceId);
  if (id !== expectedId) {
    throw new ApiError('INVALID_INPUT', `id must be ${expectedId}, received ${id}`);
  }
  return {
    ...OPEN_ANOMALY_STATE,
    sourceType,
    sourceId,
    equipmentId: equipmentId
      ? getReferencedRow(equipmentById, 'equipmentId', equipmentId).id
      : null,
    title: payload.title ?? ANOMALY_SOURCE_LABELS[sourceType],
    description,
    openedAt: capInstant(payload.openedAt, writtenAt),
    userId: sourceType === 'manual' ? user.id : null,
  };
}

/** Closes an open or withdrawn anomaly. When it is closed already, the first closing is kept. */
function evaluateClosing(
  { payload, user, writtenAt }: AnomalyWrite,
  anomaly: RowFields<Anomaly>,
  hasAction: boolean,
): WriteDecision<Anomaly> {
  assertManager(user);
  if (!hasAction) {
    throw new ApiError(
      'CORRECTIVE_ACTION_REQUIRED',
      `anomaly ${payload.id} has no corrective action`,
    );
  }
  return {
    fields: { ...anomaly, status: 'closed', closedAt: writtenAt, closedBy: user.id },
    isTransition: true,
    preservesUpdatedAt: true,
    isSuperseded: anomaly.status === 'closed',
  };
}

/** Creates, edits or deletes a manual report. None of these changes its status. */
function evaluateReport(write: AnomalyWrite, anomaly: RowFields<Anomaly>): WriteDecision<Anomaly> {
  const { title, description, status } = write.payload;
  if (status === 'withdrawn') {
    throw new ApiError('OPERATION_NOT_ALLOWED', 'only the server sets status to withdrawn');
  }
  if (anomaly.sourceType !== 'manual') {
    throw new ApiError(
      'OPERATION_NOT_ALLOWED',
      `an anomaly with sourceType ${anomaly.sourceType} is generated and can only be closed`,
    );
  }
  assertCanEdit(write);
  return { fields: { ...anomaly, title: title ?? anomaly.title, description } };
}

@Injectable()
@HandlesTable()
export class AnomaliesService implements TableHandler<Anomaly, AnomalyPayloadDto> {
  readonly table = 'anomalies';
  readonly entity = Anomaly;
  readonly payloadSchema = anomalyPayloadSchema;

  constructor(
    private readonly lifecycle: AnomalyLifecycleService,
    private readonly emails: AnomalyEmailsService,
  ) {}

  async createEvaluator(
    transaction: WriteTransaction,
    payloads: AnomalyPayloadDto[],
  ): Promise<WriteEvaluator<Anomaly, AnomalyPayloadDto>> {
    const equipmentById = await transaction.findRows(
      Equipment,
      payloads.map(payload => payload.equipmentId),
    );
    const idsWithAction = await this.lifecycle.findIdsWithAction(
      transaction,
      payloads.map(payload => payload.id),
    );
    return write => {
      const { id, status, editReason, deletedAt } = write.payload;
      const anomaly = write.current ?? getInitialFields(write, equipmentById);
      const isClosing = status === 'closed' && !editReason && !deletedAt;
      return isClosing
        ? evaluateClosing(write, anomaly, idsWithAction.has(id))
        : evaluateReport(write, anomaly);
    };
  }

  applySideEffects(transaction: WriteTransaction, changes: RowChange<Anomaly>[]): Promise<void> {
    const creations = changes.filter(({ before, after }) => !before && after.status === 'open');
    return this.emails.enqueueEmails(
      transaction,
      creations.map(creation => creation.after.id),
    );
  }
}
