import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DiscoveryService } from '@nestjs/core';
import { ApiError } from '../common/api-error';
import { HandlesTable, type TableHandler } from './table-handler';

@Injectable()
export class TableRegistry implements OnModuleInit {
  handlers: TableHandler[] = [];

  constructor(private readonly discovery: DiscoveryService) {}

  onModuleInit(): void {
    this.handlers = this.discovery
      .getProviders({ metadataKey: HandlesTable.KEY })
      .map(provider => provider.instance);
  }

  getHandler(table: string): TableHandler {
    const handler = this.handlers.find(candidate => candidate.table === table);
    if (!handler) {
      throw new ApiError(
        'INVALID_INPUT',
        `table must be one of ${this.handlers.map(candidate => candidate.table).join(', ')}`,
      );
    }
    return handler;
  }
}
