import { join } from 'node:path';
import { formatResetCode } from '@domain/credentials';
import { Injectable, Logger } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { ApiError } from '../common/api-error';
import { MailService, type TemplatedMessage } from '../mail/mail.service';
import { TransactionsService } from '../sync/transactions.service';
import { User } from '../users/entities/user.entity';
import { auditAccountEvent } from './account-audit';
import type { PasswordResetDto, ResetMailDto } from './dto/password.dto';
import type { SessionDto } from './dto/session.dto';
import { Credential } from './entities/credential.entity';
import { ResetCode } from './entities/reset-code.entity';
import { RESET_CODE_LIFETIME_MINUTES, ResetCodesService } from './reset-codes.service';
import { revokeAccess } from './revoke-access';
import { TokensService } from './tokens.service';
import { SecretHasher } from './secret-hasher';

function buildResetMessage(email: string, code: string): TemplatedMessage {
  return {
    to: email,
    subject: 'Votre code Impec',
    templatePath: join(__dirname, 'templates/reset-code.hbs'),
    context: { code: formatResetCode(code), lifetimeMinutes: RESET_CODE_LIFETIME_MINUTES },
  };
}

@Injectable()
export class PasswordResetService {
  private readonly logger = new Logger(PasswordResetService.name);

  constructor(
    private readonly hasher: SecretHasher,
    @InjectRepository(User) private readonly users: Repository<User>,
    private readonly transactions: TransactionsService,
    private readonly resetCodes: ResetCodesService,
    private readonly tokens: TokensService,
    private readonly mail: MailService,
  ) {}

  async sendResetMail(email: string): Promise<ResetMailDto> {
    if (!this.mail.isEnabled) {
      return { isMailEnabled: false };
    }
    const user = await this.users.findOneBy({ email, active: true });
    const resetCode = user && (await this.resetCodes.issueForMail(user));
    if (resetCode) {
      // An error response would reveal that the account exists.
      await this.mail.sendTemplate(buildResetMessage(email, resetCode.code)).catch(error => {
        this.logger.warn(`Reset code of user ${user.id} was not sent: ${String(error)}`);
      });
    }
    return { isMailEnabled: true };
  }

  async resetPassword({ email, code, newPassword }: PasswordResetDto): Promise<SessionDto> {
    const user = await this.users.findOneBy({ email, active: true });
    const resetCode = user && (await this.resetCodes.findValidCode(user, code));
    if (!user || !resetCode) {
      throw new ApiError('INVALID_RESET_CODE', 'email and code match no unexpired reset code');
    }
    const credential = { userId: user.id, passwordHash: await this.hasher.hashSecret(newPassword) };
    await this.transactions.runTransaction(user.establishmentId, async transaction => {
      const { manager } = transaction;
      if (!(await manager.existsBy(ResetCode, { userId: user.id, codeHash: resetCode.codeHash }))) {
        throw new ApiError('INVALID_RESET_CODE', 'code was used by a concurrent request');
      }
      await manager.save(Credential, credential);
      await revokeAccess(transaction, user.id);
      auditAccountEvent(transaction, user, 'Mot de passe réinitialisé', user.id);
    });
    return this.tokens.startSession(credential);
  }
}
