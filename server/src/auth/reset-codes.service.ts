import { addMinutesToInstant } from '@domain/businessDay';
import { RESET_CODE_LENGTH } from '@domain/credentials';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { MoreThan, Repository, type EntityManager } from 'typeorm';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { generateCode } from '../common/random-code';
import { TransactionsService } from '../sync/transactions.service';
import { User } from '../users/entities/user.entity';
import { auditAccountEvent } from './account-audit';
import type { ResetCodeDto } from './dto/password.dto';
import { ResetCode, type ResetChannel } from './entities/reset-code.entity';
import { SecretHasher } from './secret-hasher';

export const RESET_CODE_LIFETIME_MINUTES = 60;
const MIN_MAIL_INTERVAL_MINUTES = 1;

@Injectable()
export class ResetCodesService {
  constructor(
    private readonly hasher: SecretHasher,
    @InjectRepository(User) private readonly users: Repository<User>,
    @InjectRepository(ResetCode) private readonly resetCodes: Repository<ResetCode>,
    private readonly transactions: TransactionsService,
    private readonly clock: Clock,
  ) {}

  /** A code gives its issuer access to the account, so a manager cannot issue one for a manager. */
  async issueForStaff(issuer: User, userId: string): Promise<ResetCodeDto> {
    const user = await this.users.findOneBy({
      id: userId,
      establishmentId: issuer.establishmentId,
    });
    if (!user?.active || user.role !== 'staff') {
      throw new ApiError(
        'OPERATION_NOT_ALLOWED',
        `userId ${userId} must be an active staff member of this establishment`,
      );
    }
    return this.issueDirectCode(user, issuer.id);
  }

  async issueAsOperator(email: string): Promise<ResetCodeDto> {
    const user = await this.users.findOneBy({ email, active: true });
    if (!user) {
      throw new ApiError('NOT_FOUND', `email ${email} matches no active account`);
    }
    return this.issueDirectCode(user, null);
  }

  /** Returns null when the previous code is less than a minute old, which limits unsolicited mail. */
  async issueForMail(user: User): Promise<ResetCodeDto | null> {
    const recentCodes = await this.listRecentCodes(user, MIN_MAIL_INTERVAL_MINUTES);
    return recentCodes.some(({ channel }) => channel === 'email')
      ? null
      : this.storeNewCode(this.resetCodes.manager, user, 'email');
  }

  async findValidCode(user: User, code: string): Promise<ResetCode | null> {
    for (const resetCode of await this.listRecentCodes(user, RESET_CODE_LIFETIME_MINUTES)) {
      if (await this.hasher.verifySecret(resetCode.codeHash, code)) {
        return resetCode;
      }
    }
    return null;
  }

  private listRecentCodes(user: User, maxAgeMinutes: number): Promise<ResetCode[]> {
    return this.resetCodes.findBy({
      userId: user.id,
      createdAt: MoreThan(addMinutesToInstant(this.clock.getNow(), -maxAgeMinutes)),
    });
  }

  private issueDirectCode(user: User, issuerId: string | null): Promise<ResetCodeDto> {
    return this.transactions.runTransaction(user.establishmentId, transaction => {
      auditAccountEvent(transaction, user, 'Code de réinitialisation créé', issuerId);
      return this.storeNewCode(transaction.manager, user, 'direct');
    });
  }

  private async storeNewCode(
    manager: EntityManager,
    user: User,
    channel: ResetChannel,
  ): Promise<ResetCodeDto> {
    const code = generateCode(RESET_CODE_LENGTH);
    const createdAt = this.clock.getNow();
    const resetCode = {
      userId: user.id,
      channel,
      codeHash: await this.hasher.hashSecret(code),
      createdAt,
    };
    await manager.upsert(ResetCode, resetCode, ['userId', 'channel']);
    return { code, expiresAt: addMinutesToInstant(createdAt, RESET_CODE_LIFETIME_MINUTES) };
  }
}
