import { randomUUID } from 'node:crypto';
import { DEFAULT_TIME_ZONE } from '@domain/calendar';
import { DEFAULT_ESTABLISHMENT_LIMITS } from '@domain/temperature';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import {
  HandlesTable,
  type RowChange,
  type TableHandler,
  type WriteEvaluator,
} from '../sync/table-handler';
import { assertManager } from '../sync/write-rules';
import type { WriteTransaction } from '../sync/write-transaction';
import {
  establishmentPayloadSchema,
  type EstablishmentPayloadDto,
} from './dto/establishment-payload.dto';
import { Establishment } from './entities/establishment.entity';
import { InviteCodesService } from './invite-codes.service';

@Injectable()
@HandlesTable()
export class EstablishmentsService implements TableHandler<Establishment, EstablishmentPayloadDto> {
  readonly table = 'establishments';
  readonly entity = Establishment;
  readonly payloadSchema = establishmentPayloadSchema;

  constructor(
    private readonly clock: Clock,
    private readonly inviteCodes: InviteCodesService,
  ) {}

  async createEstablishment(
    manager: EntityManager,
    name: string,
    timezone?: string,
  ): Promise<string> {
    const id = randomUUID();
    const revision = this.clock.getTime() * 1000;
    await manager.insert(Establishment, {
      ...DEFAULT_ESTABLISHMENT_LIMITS,
      id,
      name,
      timezone: timezone ?? DEFAULT_TIME_ZONE,
      inviteCode: await this.inviteCodes.generateUnusedCode(manager),
      createdAt: this.clock.getNow(),
      revision,
      lastRevision: revision,
    });
    return id;
  }

  createEvaluator(): WriteEvaluator<Establishment, EstablishmentPayloadDto> {
    return ({ payload, current, user }) => {
      assertManager(user);
      if (!current || payload.deletedAt) {
        throw new ApiError(
          'OPERATION_NOT_ALLOWED',
          `establishment ${payload.id} cannot be created or deleted by an operation`,
        );
      }
      const { name, timezone, address = current.address, siret = current.siret } = payload;
      return {
        fields: {
          name,
          timezone,
          address,
          siret,
          inviteCode: current.inviteCode,
          hotServiceMinC: payload.hotServiceMinC ?? current.hotServiceMinC,
          coldServiceMaxC: payload.coldServiceMaxC ?? current.coldServiceMaxC,
          chilledMaxC: payload.chilledMaxC ?? current.chilledMaxC,
          frozenMaxC: payload.frozenMaxC ?? current.frozenMaxC,
          highlyPerishableMaxC: payload.highlyPerishableMaxC ?? current.highlyPerishableMaxC,
          produceMaxC: payload.produceMaxC ?? current.produceMaxC,
        },
      };
    };
  }

  /** The later operations of the batch are judged against the new limits and time zone. */
  applySideEffects(
    transaction: WriteTransaction,
    changes: RowChange<Establishment>[],
  ): Promise<void> {
    transaction.establishment = changes.at(-1)?.after ?? transaction.establishment;
    return Promise.resolve();
  }
}
