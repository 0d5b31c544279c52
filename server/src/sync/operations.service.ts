import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { getActiveUser } from '../users/active-user';
import type { User } from '../users/entities/user.entity';
import type { OperationDto, OperationResultDto } from './dto/push.dto';
import { AuditEntry } from './entities/audit-entry.entity';
import { parseOperation, type ParsedOperation } from './parse-operation';
import { resolveWrite } from './resolve-write';
import type { TableHandler } from './table-handler';
import { TableRegistry } from './table-registry';
import { TransactionsService } from './transactions.service';
import { capInstant } from './write-rules';
import type { WriteTransaction } from './write-transaction';

type ResultsById = Map<string, OperationResultDto>;

/** Consecutive operations on one table, loaded with one query and written with one statement. */
interface OperationRun {
  handler: TableHandler;
  operations: ParsedOperation[];
}

function splitIntoRuns(operations: ParsedOperation[]): OperationRun[] {
  const runs: OperationRun[] = [];
  for (const operation of operations) {
    const lastRun = runs.at(-1);
    if (lastRun?.handler === operation.handler) {
      lastRun.operations.push(operation);
    } else {
      runs.push({ handler: operation.handler, operations: [operation] });
    }
  }
  return runs;
}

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
  constructor(
    private readonly transactions: TransactionsService,
    private readonly registry: TableRegistry,
  ) {}

  async applyOperations(sender: User, inputs: OperationDto[]): Promise<OperationResultDto[]> {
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
        const resolved = resolveWrite(transaction, write, evaluateWrite(write));
        if (!resolved.isSuperseded) {
          rowsById.set(payload.id, resolved.after);
        }
        results.set(id, toAcknowledgement(id, resolved.isSuperseded));
        return {
          ...resolved,
          id,
          before: write.current,
          at: write.writtenAt,
          reason: payload.editReason ?? null,
        };
      } catch (error) {
        results.set(id, toRejection(id, error));
        return [];
      }
    });

    const changes = writes.filter(write => !write.isSuperseded);
    await transaction.saveRows(
      handler.entity,
      changes.map(change => change.after),
    );
    for (const write of writes) {
      transaction.addAuditEntry({
        ...write,
        before: write.before ?? null,
        recordType: handler.table,
        recordId: write.after.id,
        userId: user.id,
      });
    }
    await handler.applySideEffects?.(transaction, changes);
  }
}
