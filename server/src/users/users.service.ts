import { isActiveManager } from '@domain/team';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { ApiError } from '../common/api-error';
import { Establishment } from '../establishments/entities/establishment.entity';
import {
  HandlesTable,
  type RowChange,
  type RowWrite,
  type TableHandler,
  type WriteDecision,
  type WriteEvaluator,
} from '../sync/table-handler';
import { precedesLastWrite } from '../sync/write-rules';
import type { WriteTransaction } from '../sync/write-transaction';
import type { SyncTimeDto } from './dto/sync-time.dto';
import { userPayloadSchema, type UserPayloadDto } from './dto/user-payload.dto';
import { User } from './entities/user.entity';

/** A rename made offline applies even when a manager has changed the member's access since. */
function evaluateRename(
  { payload, writtenAt }: RowWrite<User, UserPayloadDto>,
  current: User,
): WriteDecision<User> {
  return {
    fields: { ...current, displayName: payload.displayName },
    isTransition: precedesLastWrite(writtenAt, current),
  };
}

/** Evaluates a change of role or active, and keeps managerIds current for the rest of the run. */
function evaluateAccessChange(
  { payload, user, writtenAt }: RowWrite<User, UserPayloadDto>,
  current: User,
  managerIds: Set<string>,
): WriteDecision<User> {
  if (!managerIds.has(user.id)) {
    throw new ApiError('MANAGER_REQUIRED', `user ${user.id} must be a manager to change access`);
  }
  // A role change made on a stale row must not undo a deactivation.
  const active = payload.active && (current.active || payload.role === current.role);
  const fields = { ...current, role: payload.role, active };
  if (current.id === user.id && !isActiveManager(fields) && managerIds.size === 1) {
    throw new ApiError('LAST_MANAGER', `user ${user.id} is the last active manager`);
  }
  if (current.id === user.id && !active) {
    throw new ApiError(
      'OPERATION_NOT_ALLOWED',
      `user ${user.id} cannot deactivate their own account`,
    );
  }
  if (current.email === null) {
    throw new ApiError('OPERATION_NOT_ALLOWED', `the account of user ${current.id} is deleted`);
  }

  // A deactivation or a demotion made offline applies even when the row has been edited since.
  const isOlder = precedesLastWrite(writtenAt, current);
  const isDemotion = current.role === 'manager' && payload.role === 'staff';
  if (isOlder && active && !isDemotion) {
    return { fields, isSuperseded: true };
  }
  if (isActiveManager(fields)) {
    managerIds.add(current.id);
  } else {
    managerIds.delete(current.id);
  }
  return { fields, isTransition: isOlder };
}

@Injectable()
@HandlesTable()
export class UsersService implements TableHandler<User, UserPayloadDto> {
  readonly table = 'users';
  readonly entity = User;
  readonly payloadSchema = userPayloadSchema;

  constructor(@InjectRepository(User) private readonly users: Repository<User>) {}

  /**
   * An operation either renames its sender or changes a member's access, so the stale fields of a
   * whole-row payload undo neither.
   */
  async createEvaluator(
    transaction: WriteTransaction,
  ): Promise<WriteEvaluator<User, UserPayloadDto>> {
    const users = await transaction.createQuery(User).getMany();
    const managerIds = new Set(users.filter(isActiveManager).map(user => user.id));
    return write => {
      const { payload, current, user } = write;
      if (!current || payload.deletedAt) {
        throw new ApiError(
          'OPERATION_NOT_ALLOWED',
          `user ${payload.id} cannot be created or deleted by an operation`,
        );
      }
      const hasSameAccess = payload.role === current.role && payload.active === current.active;
      const isRename = hasSameAccess || payload.displayName !== current.displayName;
      return current.id === user.id && isRename
        ? evaluateRename(write, current)
        : evaluateAccessChange(write, current, managerIds);
    };
  }

  async applySideEffects(transaction: WriteTransaction, changes: RowChange<User>[]): Promise<void> {
    const deactivations = changes.filter(({ before, after }) => before?.active && !after.active);
    transaction.revokedUserIds.push(...new Set(deactivations.map(({ after }) => after.id)));
    // A pull includes inviteCode and e-mail addresses according to the role, so phones must pull them again.
    if (changes.some(({ before, after }) => before?.role !== after.role)) {
      await transaction.saveRows(Establishment, [transaction.establishment]);
      await transaction.saveRows(
        User,
        await transaction.createQuery(User).orderBy('row.revision').getMany(),
      );
    }
  }

  async listSyncTimes(establishmentId: string): Promise<SyncTimeDto[]> {
    const users = await this.users.find({
      select: { id: true, lastSyncAt: true },
      where: { establishmentId },
    });
    return users.map(({ id, lastSyncAt = null }) => ({ userId: id, lastSyncAt }));
  }
}
