import type { Instant } from '@domain/businessDay';
import type { WritableTable } from '@domain/tables';
import type { Type } from '@nestjs/common';
import { DiscoveryService } from '@nestjs/core';
import type { ZodType } from 'zod';
import type { User } from '../users/entities/user.entity';
import type { RowPayloadDto } from './dto/row-payload.dto';
import type { SyncedRow } from './entities/synced-row.entity';
import type { WriteTransaction } from './write-transaction';

/** The columns that a feature owns. The sync module sets the others. */
export type RowFields<Row> = Omit<Row, keyof SyncedRow | 'establishmentId'>;

export interface RowWrite<Row, Payload> {
  payload: Payload;
  /** The stored row, including the earlier operations of the batch. */
  current: Row | undefined;
  user: User;
  /** The operation's createdAt, capped at the server's clock. */
  writtenAt: Instant;
}

export interface RowChange<Row> {
  before: Row | undefined;
  after: Row;
}

export interface WriteDecision<Row> {
  fields: RowFields<Row>;
  /**
   * Marks a state change that is not an edit, such as closing an anomaly. The handler has merged it
   * into the current row, so it applies whatever the order of the writes.
   */
  isTransition?: boolean;
  /** For a transition that shares no field with an edit: an older edit that arrives later still applies. */
  preservesUpdatedAt?: boolean;
  /** Lets a transition clear deletedAt. */
  restoresRow?: boolean;
  /** Keeps the current row whatever the order of the writes. */
  isSuperseded?: boolean;
}

/** Checks permissions and rules. Throws an ApiError to reject the operation. */
export type WriteEvaluator<Row, Payload> = (write: RowWrite<Row, Payload>) => WriteDecision<Row>;

/** What a feature's service implements to receive the operations of one table. */
export interface TableHandler<
  Row extends SyncedRow = SyncedRow,
  Payload extends RowPayloadDto = RowPayloadDto,
> {
  readonly table: WritableTable;
  readonly entity: Type<Row>;
  readonly payloadSchema: ZodType<Payload>;

  /** Called once per run of operations, so referenced rows load in one query. */
  createEvaluator(
    transaction: WriteTransaction,
    payloads: Payload[],
  ): WriteEvaluator<Row, Payload> | Promise<WriteEvaluator<Row, Payload>>;

  /** Called once the run is stored, in the same transaction. supersededRows are the versions that were only audited. */
  applySideEffects?(
    transaction: WriteTransaction,
    changes: RowChange<Row>[],
    supersededRows: Row[],
  ): Promise<void>;
}

/** Registers a provider that implements TableHandler with the sync module. */
export const HandlesTable = DiscoveryService.createDecorator<void>();
