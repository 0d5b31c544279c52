import { EventEmitter } from 'node:events';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { Client } from 'pg';
import { fromEventPattern, Subject, type Observable } from 'rxjs';
import { Environment } from '../config/environment';
import { CONNECTION_OPTIONS } from '../database/data-source-options';
import { CHANGE_CHANNEL, type ChangeNotification } from './change-channel';

const RECONNECT_DELAY_MS = 1000;

/** Holds this instance's LISTEN connection and restores it when it drops. */
@Injectable()
export class ChangeListener implements OnModuleInit, OnModuleDestroy {
  /** Emits once LISTEN is active. Notifications sent before that were not received. */
  readonly connections = new Subject<void>();
  private readonly logger = new Logger(ChangeListener.name);
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private client?: Client;
  private reconnectTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(private readonly environment: Environment) {}

  onModuleInit(): Promise<void> {
    return this.openConnection();
  }

  async onModuleDestroy(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  observeChanges(establishmentId: string): Observable<ChangeNotification> {
    return fromEventPattern(
      handler => this.emitter.on(establishmentId, handler),
      handler => this.emitter.off(establishmentId, handler),
    );
  }

  private async openConnection(): Promise<void> {
    const client = new Client({
      ...CONNECTION_OPTIONS,
      connectionString: this.environment.DATABASE_URL,
    });
    this.client = client;
    client.on('notification', ({ payload = '{}' }) => {
      const notification: ChangeNotification = JSON.parse(payload);
      this.emitter.emit(notification.establishmentId, notification);
    });
    client.on('error', error => this.logger.warn(`LISTEN connection lost: ${error.message}`));
    client.once('end', () => {
      if (!this.isStopped) {
        this.reconnectTimer = setTimeout(() => void this.openConnection(), RECONNECT_DELAY_MS);
      }
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANGE_CHANNEL}`);
      this.connections.next();
    } catch (error) {
      this.logger.warn(`LISTEN ${CHANGE_CHANNEL} failed: ${String(error)}`);
      await client.end();
    }
  }
}
