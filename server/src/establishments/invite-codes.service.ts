import { INVITE_CODE_LENGTH } from '@domain/limits';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { ApiError } from '../common/api-error';
import { generateCode } from '../common/random-code';
import { TransactionsService } from '../sync/transactions.service';
import type { WriteTransaction } from '../sync/write-transaction';
import type { User } from '../users/entities/user.entity';
import { Establishment } from './entities/establishment.entity';

@Injectable()
export class InviteCodesService {
  constructor(private readonly transactions: TransactionsService) {}

  async getEstablishmentId(manager: EntityManager, inviteCode: string): Promise<string> {
    const establishment = await manager.findOneBy(Establishment, { inviteCode });
    if (!establishment) {
      throw new ApiError('UNKNOWN_INVITE_CODE', 'inviteCode matches no establishment');
    }
    return establishment.id;
  }

  async generateUnusedCode(manager: EntityManager): Promise<string> {
    const inviteCode = generateCode(INVITE_CODE_LENGTH);
    return (await manager.existsBy(Establishment, { inviteCode }))
      ? this.generateUnusedCode(manager)
      : inviteCode;
  }

  renewCode(user: User): Promise<string> {
    return this.transactions.runTransaction(user.establishmentId, transaction =>
      this.replaceCode(transaction, user.id),
    );
  }

  /** Leaves updatedAt unchanged, so an edit that a manager made offline still applies. */
  async replaceCode(transaction: WriteTransaction, userId: string): Promise<string> {
    const before = transaction.establishment;
    const inviteCode = await this.generateUnusedCode(transaction.manager);
    transaction.establishment = { ...before, inviteCode };
    await transaction.saveChanges(
      { table: 'establishments', entity: Establishment },
      'transition',
      [{ before, after: transaction.establishment }],
      userId,
    );
    return inviteCode;
  }
}
