import type { WritableTable } from '@domain/tables';
import type { ParsedOperation } from './parse-operation';
import type { TableHandler } from './table-handler';

/** Operations on one table, loaded with one query and written with one statement. */
export interface OperationRun {
  handler: TableHandler;
  operations: ParsedOperation[];
}

/** The handler of one of these tables reads nothing that the handler of another one writes. */
const INDEPENDENT_TABLES: WritableTable[] = [
  'receptions',
  'tempReadings',
  'coolingCycles',
  'labelPhotos',
  'oilLogs',
  'cleaningRecords',
];

function canReorder(first: TableHandler, second: TableHandler): boolean {
  return (
    first !== second &&
    INDEPENDENT_TABLES.includes(first.table) &&
    INDEPENDENT_TABLES.includes(second.table)
  );
}

/**
 * An operation joins the last run of its table when the runs after that one are independent of it.
 * The result is that of applying the operations in order, with fewer queries.
 */
export function splitIntoRuns(operations: ParsedOperation[]): OperationRun[] {
  const runs: OperationRun[] = [];
  for (const operation of operations) {
    const precedingRun = runs.findLast(run => !canReorder(run.handler, operation.handler));
    if (precedingRun?.handler === operation.handler) {
      precedingRun.operations.push(operation);
    } else {
      runs.push({ handler: operation.handler, operations: [operation] });
    }
  }
  return runs;
}
