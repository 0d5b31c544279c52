import { canDeleteAccount, isLastManager } from '@domain/team';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { InviteCodesService } from '../establishments/invite-codes.service';
import { TransactionsService } from '../sync/transactions.service';
import type { WriteTransaction } from '../sync/write-transaction';
import { getActiveUser } from '../users/active-user';
import { User } from '../users/entities/user.entity';
import { auditAccountEvent } from './account-audit';
import type { PasswordChangeDto } from './dto/password.dto';
import { Credential } from './entities/credential.entity';
import { revokeAccess } from './revoke-access';
import { SecretHasher } from './secret-hasher';

/** Runs under the establishment's lock, so a concurrent reset cannot be overwritten. */
@Injectable()
export class AccountService {
  constructor(
    private readonly hasher: SecretHasher,
    private readonly transactions: TransactionsService,
    private readonly inviteCodes: InviteCodesService,
  ) {}

  /** Ends every session of user except sessionId. */
  async changePassword(user: User, sessionId: string, dto: PasswordChangeDto): Promise<void> {
    const passwordHash = await this.hasher.hashSecret(dto.newPassword);
    await this.transactions.runTransaction(user.establishmentId, async transaction => {
      await this.assertPassword(transaction, user.id, dto.currentPassword);
      await transaction.manager.save(Credential, { userId: user.id, passwordHash });
      await revokeAccess(transaction, user.id, sessionId);
      auditAccountEvent(transaction, user, 'Mot de passe modifié', user.id);
    });
  }

  /** Removes the e-mail address and the credentials. The row stays, so records keep their author's name. */
  deleteAccount({ id: userId, establishmentId }: User, currentPassword: string): Promise<void> {
    return this.transactions.runTransaction(establishmentId, async transaction => {
      await this.assertPassword(transaction, userId, currentPassword);
      const user = await getActiveUser(transaction.manager, userId);
      const members = await transaction.createQuery(User).getMany();
      if (!canDeleteAccount(user, members)) {
        throw new ApiError('LAST_MANAGER', `user ${userId} is the last manager of an active team`);
      }
      await transaction.manager.delete(Credential, { userId });
      await revokeAccess(transaction, userId);
      await transaction.saveRows(User, [{ ...user, email: null, active: false }]);
      auditAccountEvent(transaction, user, 'Compte supprimé', userId);
      // Nobody may join an establishment that has no manager left.
      if (isLastManager(user, members)) {
        await this.inviteCodes.replaceCode(transaction, userId);
      }
    });
  }

  private async assertPassword(
    { manager }: WriteTransaction,
    userId: string,
    currentPassword: string,
  ): Promise<void> {
    const credential = await manager.findOneBy(Credential, { userId });
    if (
      !credential ||
      !(await this.hasher.verifySecret(credential.passwordHash, currentPassword))
    ) {
      throw new ApiError('WRONG_PASSWORD', 'currentPassword is incorrect');
    }
  }
}
