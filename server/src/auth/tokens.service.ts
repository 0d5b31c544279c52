import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThan, Repository } from 'typeorm';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { getActiveUser } from '../users/active-user';
import type { User } from '../users/entities/user.entity';
import type { SessionDto } from './dto/session.dto';
import { RefreshToken } from './entities/refresh-token.entity';

interface AccessTokenClaims {
  sub: string;
  sid: string;
  exp: number;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

@Injectable()
export class TokensService {
  constructor(
    @InjectRepository(RefreshToken) private readonly refreshTokens: Repository<RefreshToken>,
    private readonly jwt: JwtService,
    private readonly clock: Clock,
  ) {}

  startSession(user: User): Promise<SessionDto> {
    return this.issueTokens(user, randomUUID(), 0);
  }

  /** refreshToken stays valid until a successor is used, so a lost response can be retried. */
  async renewSession(refreshToken: string): Promise<SessionDto> {
    const stored = await this.refreshTokens.findOneBy({ tokenHash: hashToken(refreshToken) });
    if (!stored) {
      throw new ApiError('UNAUTHORIZED', 'refreshToken is unknown or revoked');
    }
    const user = await getActiveUser(this.refreshTokens.manager, stored.userId);
    await this.refreshTokens.delete({
      sessionId: stored.sessionId,
      generation: LessThan(stored.generation),
    });
    return this.issueTokens(user, stored.sessionId, stored.generation + 1);
  }

  async endSession(refreshToken: string): Promise<void> {
    const stored = await this.refreshTokens.findOneBy({ tokenHash: hashToken(refreshToken) });
    if (stored) {
      await this.refreshTokens.delete({ sessionId: stored.sessionId });
    }
  }

  verifyAccessToken(accessToken: string): AccessTokenClaims {
    try {
      return this.jwt.verify<AccessTokenClaims>(accessToken, {
        clockTimestamp: this.getEpochSeconds(),
      });
    } catch {
      throw new ApiError('UNAUTHORIZED', 'The bearer token is missing, invalid or expired');
    }
  }

  private async issueTokens(
    user: User,
    sessionId: string,
    generation: number,
  ): Promise<SessionDto> {
    const refreshToken = randomBytes(32).toString('base64url');
    await this.refreshTokens.insert({
      tokenHash: hashToken(refreshToken),
      sessionId,
      generation,
      userId: user.id,
      createdAt: this.clock.getNow(),
    });
    const accessToken = this.jwt.sign({
      sub: user.id,
      sid: sessionId,
      iat: this.getEpochSeconds(),
    });
    return { accessToken, refreshToken, user };
  }

  private getEpochSeconds(): number {
    return Math.floor(this.clock.getTime() / 1000);
  }
}
