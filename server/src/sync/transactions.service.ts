import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock';
import { Establishment } from '../establishments/entities/establishment.entity';
import { createScopedQuery } from './scoped-query';
import { WriteTransaction } from './write-transaction';

type TransactionCallback<Result> = (transaction: WriteTransaction) => Promise<Result>;

@Injectable()
export class TransactionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /**
   * Every write to a synced table goes through here. The establishment's row lock makes revisions
   * commit in order, so a pull never moves its cursor past an uncommitted row.
   */
  runTransaction<Result>(
    establishmentId: string,
    callback: TransactionCallback<Result>,
  ): Promise<Result> {
    return this.dataSource.transaction(manager =>
      this.joinTransaction(manager, establishmentId, callback),
    );
  }

  /** Same as runTransaction, inside the database transaction that manager has open. */
  async joinTransaction<Result>(
    manager: EntityManager,
    establishmentId: string,
    callback: TransactionCallback<Result>,
  ): Promise<Result> {
    const { lastRevision = 0, ...establishment } = await createScopedQuery(
      manager,
      Establishment,
      establishmentId,
    )
      .addSelect('row.lastRevision')
      .setLock('for_no_key_update')
      .getOneOrFail();
    const transaction = new WriteTransaction(
      manager,
      establishment,
      lastRevision,
      this.clock.getNow(),
    );
    const result = await callback(transaction);
    await transaction.flushChanges();
    return result;
  }
}
