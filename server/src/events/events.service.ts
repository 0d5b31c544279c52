import { Injectable, type MessageEvent, type OnModuleDestroy } from '@nestjs/common';
import {
  endWith,
  filter,
  map,
  merge,
  ReplaySubject,
  takeUntil,
  timer,
  type Observable,
} from 'rxjs';
import { Clock } from '../common/clock';
import type { User } from '../users/entities/user.entity';
import { ChangeListener } from './change-listener';

const HEARTBEAT_INTERVAL_MS = 25_000;

@Injectable()
export class EventsService implements OnModuleDestroy {
  private readonly shutdown = new ReplaySubject<void>();

  constructor(
    private readonly listener: ChangeListener,
    private readonly clock: Clock,
  ) {}

  onModuleDestroy(): void {
    this.shutdown.next();
  }

  /**
   * The stream ends when the token expires, the user is revoked or the instance stops. It also ends
   * when LISTEN is restored, because a change or a revocation may have been missed.
   */
  streamEvents(user: User, tokenExpiresAtMs: number): Observable<MessageEvent> {
    const changes = this.listener.observeChanges(user.establishmentId);
    const revocations = changes.pipe(filter(change => change.revokedUserIds.includes(user.id)));
    const expiry = timer(tokenExpiresAtMs - this.clock.getTime());
    return merge(
      changes.pipe(map(() => ({ type: 'changed', data: {} }))),
      timer(0, HEARTBEAT_INTERVAL_MS).pipe(map(() => ({ type: 'heartbeat', data: {} }))),
    ).pipe(
      takeUntil(merge(revocations, expiry, this.shutdown, this.listener.connections)),
      endWith({ type: 'close', data: {} }),
    );
  }
}
