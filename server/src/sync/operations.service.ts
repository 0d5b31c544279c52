import { Injectable, Logger } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { isDataError } from '../database/database-errors';
import { getActiveUser } from '../users/active-user';
import type { User } from '../users/entities/user.entity';
import type { OperationDto, OperationResultDto } from './dto/push.dto';
import { AuditEntry } from './entities/audit-entry.entity';
import { splitIntoRuns, type OperationRun } from './operation-runs';
import { parseOperation, type ParsedOperation } from './parse-operation';
import { resolveWrite } from './resolve-write';
import { TableRegistry } from './table-registry';
import { TransactionsService } from './transactions.service';
import { capInstant } from './write-rules';
import type { WriteTransaction } from './write-transaction';

type ResultsById = Map<string, OperationResultDto>;

function toRejection(id: string, error: unknown): OperationResultDto {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  return { id, status: 'rejected', errorCode: error.errorCode, message: error.message };
}

function toAcknowledgement(id: string, isSuperseded: boolean): OperationResultDto {
  return { id, status: isSuperseded ? 'superseded' : 'applied' };
}

@Injectable()
export class OperationsService {
  private readonly logger = new Logger(OperationsService.name);

  constructor(
    private readonly transactions: TransactionsService,
    private readonly registry: TableRegistry,
  ) {}

  /** When the database refuses a value that validation accepted, only that operation is rejected. */
  async applyOperations(sender: User, inputs: OperationDto[]): Promise<OperationResultDto[]> {
    try {
      return await this.applyBatch(sender, inputs);
    } catch (error) {
      if (!isDataError(error)) {
        throw error;
      }
      if (inputs.length > 1) {
        return this.applySeparately(sender, inputs);
      }
      this.logger.error(error);
      const refusal = new ApiError(
        'INVALID_INPUT',
        'payload holds a value that the database refuses',
      );
      return inputs.map(input => toRejection(input.id, refusal));
    }
  }

  private async applySeparately(
    sender: User,
    inputs: OperationDto[],
  ): Promise<OperationResultDto[]> {
    const results: OperationResultDto[] = [];
    for (const input of inputs) {
      results.push(...(await this.applyOperations(sender, [input])));
    }
    return results;
  }

  private async applyBatch(sender: User, inputs: OperationDto[]): Promise<OperationResultDto[]> {
    const results: ResultsById = new Map();
    const operations = this.parseOperations(inputs, results);

    await this.transactions.runTransaction(sender.establishmentId, async transaction => {
      await this.addReplayResults(transaction, operations, results);
      // The role is read under the lock, and again after each run that can change it.
      let user = await getActiveUser(transaction.manager, sender.id);
      for (const run of splitIntoRuns(operations.filter(operation => !results.has(operation.id)))) {
        await this.applyRun(transaction, user, run, results);
        if (run.handler.table === 'users') {
          user = await getActiveUser(transaction.manager, sender.id);
        }
      }
    });

    return inputs.flatMap(input => results.get(input.id) ?? []);
  }

  /** Returns the well-formed operations, keeping the first of those that share an id. */
  private parseOperations(inputs: OperationDto[], results: ResultsById): ParsedOperation[] {
    const operationsById = new Map<string, ParsedOperation>();
    for (const input of inputs) {
      try {
        operationsById.set(
          input.id,
          operationsById.get(input.id) ?? parseOperation(input, this.registry),
        );
      } catch (error) {
        results.set(input.id, toRejection(input.id, error));
      }
    }
    return [...operationsById.values()];
  }

  private async addReplayResults(
    transaction: WriteTransaction,
    operations: ParsedOperation[],
    results: ResultsById,
  ): Promise<void> {
    const entries = await transaction.findRows(
      AuditEntry,
      operations.map(operation => operation.id),
    );
    for (const { id, isSuperseded } of entries.values()) {
      results.set(id, toAcknowledgement(id, isSuperseded));
    }
  }

  private async applyRun(
    transaction: WriteTransaction,
    user: User,
    { handler, operations }: OperationRun,
    results: ResultsById,
  ): Promise<void> {
    const payloads = operations.map(operation => operation.payload);
    const rowsById = await transaction.findRows(
      handler.entity,
      payloads.map(payload => payload.id),
    );
    const evaluateWrite = await handler.createEvaluator(transaction, payloads);

    const writes = operations.flatMap(({ id, payload, createdAt }) => {
      const write = {
        payload,
        user,
        current: rowsById.get(payload.id),
        writtenAt: capInstant(createdAt, transaction.now),
      };
      try {
        const { action, after, isSuperseded } = resolveWrite(
          transaction,
          write,
          evaluateWrite(write),
        );
        if (!isSuperseded) {
          rowsById.set(payload.id, after);
        }
        results.set(id, toAcknowledgement(id, isSuperseded));
        return {
          id,
          recordType: handler.table,
          recordId: after.id,
          action,
          isSuperseded,
          userId: user.id,
          before: write.current,
          after,
          at: write.writtenAt,
          reason: payload.editReason ?? null,
        };
      } catch (error) {
        results.set(id, toRejection(id, error));
        return [];
      }
    });

    // Entries take their revisions first: phones discard a moved row's copy that is older than the entry.
    for (const write of writes) {
      transaction.addAuditEntry({ ...write, before: write.before ?? null });
    }
    const changes = writes.filter(write => !write.isSuperseded);
    await transaction.saveRows(
      handler.entity,
      changes.map(change => change.after),
    );
    const supersededRows = writes.filter(write => write.isSuperseded).map(write => write.after);
    await handler.applySideEffects?.(transaction, changes, supersededRows);
  }
}
