import { Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { ChangesService } from './changes.service';
import { OperationsService } from './operations.service';
import { SyncController } from './sync.controller';
import { TableRegistry } from './table-registry';
import { TransactionsService } from './transactions.service';

@Module({
  imports: [DiscoveryModule],
  controllers: [SyncController],
  providers: [ChangesService, OperationsService, TableRegistry, TransactionsService],
  exports: [TransactionsService],
})
export class SyncModule {}
