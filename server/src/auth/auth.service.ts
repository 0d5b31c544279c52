import { createHmac, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { DataSource, QueryFailedError, Repository, type EntityManager } from 'typeorm';
import { ApiError } from '../common/api-error';
import { Environment } from '../config/environment';
import { EstablishmentsService } from '../establishments/establishments.service';
import { InviteCodesService } from '../establishments/invite-codes.service';
import { TransactionsService } from '../sync/transactions.service';
import { User, USER_EMAIL_CONSTRAINT } from '../users/entities/user.entity';
import type { SignInDto, SignUpDto } from './dto/credentials.dto';
import type { SessionDto } from './dto/session.dto';
import { Credential } from './entities/credential.entity';
import { TokensService } from './tokens.service';
import { SecretHasher } from './secret-hasher';

@Injectable()
export class AuthService {
  constructor(
    private readonly hasher: SecretHasher,
    @InjectRepository(User) private readonly users: Repository<User>,
    @InjectRepository(Credential) private readonly credentials: Repository<Credential>,
    private readonly dataSource: DataSource,
    private readonly transactions: TransactionsService,
    private readonly establishments: EstablishmentsService,
    private readonly inviteCodes: InviteCodesService,
    private readonly tokens: TokensService,
    private readonly environment: Environment,
  ) {}

  async signUp(dto: SignUpDto): Promise<SessionDto> {
    const passwordHash = await this.hasher.hashSecret(dto.password);
    try {
      const user = await this.dataSource.transaction(manager =>
        this.createAccount(manager, dto, passwordHash),
      );
      return await this.tokens.startSession({ userId: user.id, passwordHash });
    } catch (error) {
      if (
        error instanceof QueryFailedError &&
        error.driverError.constraint === USER_EMAIL_CONSTRAINT
      ) {
        throw new ApiError('EMAIL_ALREADY_USED', 'email already belongs to an account');
      }
      throw error;
    }
  }

  async signIn({ email, password }: SignInDto): Promise<SessionDto> {
    const user = await this.users.findOneBy({ email });
    const credential = user && (await this.credentials.findOneBy({ userId: user.id }));
    if (!credential || !(await this.hasher.verifySecret(credential.passwordHash, password))) {
      throw new ApiError('INVALID_CREDENTIALS', 'email and password match no account');
    }
    return this.tokens.startSession(credential);
  }

  private async createAccount(
    manager: EntityManager,
    dto: SignUpDto,
    passwordHash: string,
  ): Promise<User> {
    const establishmentId = await this.resolveEstablishmentId(manager, dto);
    return this.transactions.joinTransaction(manager, establishmentId, async transaction => {
      const userId = await this.generateUserId(manager, establishmentId, dto.email);
      const user: User = {
        ...transaction.createRowMetadata(userId),
        email: dto.email,
        displayName: dto.displayName,
        role: dto.inviteCode ? 'staff' : 'manager',
        active: true,
      };
      await transaction.saveChanges(
        { table: 'users', entity: User },
        'create',
        [{ before: undefined, after: user }],
        user.id,
      );
      await manager.insert(Credential, { userId: user.id, passwordHash });
      return user;
    });
  }

  /** A member who joins again after a restore gets the same id, so their phone resends their records. */
  private async generateUserId(
    manager: EntityManager,
    establishmentId: string,
    email: string,
  ): Promise<string> {
    const id = createHmac('sha256', this.environment.JWT_SECRET)
      .update(`${establishmentId}:${email}`)
      .digest('hex')
      .slice(0, 32);
    // A deleted account keeps its row.
    return (await manager.existsBy(User, { id })) ? randomUUID() : id;
  }

  private resolveEstablishmentId(
    manager: EntityManager,
    { establishmentName, timezone, inviteCode }: SignUpDto,
  ): Promise<string> {
    if (inviteCode && !establishmentName) {
      return this.inviteCodes.getEstablishmentId(manager, inviteCode);
    }
    if (establishmentName && !inviteCode) {
      return this.establishments.createEstablishment(manager, establishmentName, timezone);
    }
    throw new ApiError(
      'INVALID_INPUT',
      'Exactly one of establishmentName and inviteCode is required',
    );
  }
}
