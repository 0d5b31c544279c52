import { randomUUID } from 'node:crypto';
import { DEFAULT_TIME_ZONE } from '@domain/calendar';
import { INVITE_CODE_LENGTH } from '@domain/limits';
import { DEFAULT_ESTABLISHMENT_LIMITS } from '@domain/temperature';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { generateCode } from '../common/random-code';
import { Establishment } from './entities/establishment.entity';

@Injectable()
export class EstablishmentsService {
  constructor(private readonly clock: Clock) {}

  async createEstablishment(
    manager: EntityManager,
    name: string,
    timezone?: string,
  ): Promise<string> {
    const id = randomUUID();
    const revision = this.clock.getTime() * 1000;
    await manager.insert(Establishment, {
      ...DEFAULT_ESTABLISHMENT_LIMITS,
      id,
      name,
      timezone: timezone ?? DEFAULT_TIME_ZONE,
      inviteCode: await this.generateInviteCode(manager),
      createdAt: this.clock.getNow(),
      revision,
      lastRevision: revision,
    });
    return id;
  }

  async getIdByInviteCode(manager: EntityManager, inviteCode: string): Promise<string> {
    const establishment = await manager.findOneBy(Establishment, { inviteCode });
    if (!establishment) {
      throw new ApiError('UNKNOWN_INVITE_CODE', 'inviteCode matches no establishment');
    }
    return establishment.id;
  }

  private async generateInviteCode(manager: EntityManager): Promise<string> {
    const inviteCode = generateCode(INVITE_CODE_LENGTH);
    return (await manager.existsBy(Establishment, { inviteCode }))
      ? this.generateInviteCode(manager)
      : inviteCode;
  }
}
