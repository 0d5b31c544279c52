import { Module } from '@nestjs/common';
import { SyncModule } from '../sync/sync.module';
import { EstablishmentsController } from './establishments.controller';
import { EstablishmentsService } from './establishments.service';
import { InviteCodesService } from './invite-codes.service';

@Module({
  imports: [SyncModule],
  controllers: [EstablishmentsController],
  providers: [EstablishmentsService, InviteCodesService],
  exports: [EstablishmentsService, InviteCodesService],
})
export class EstablishmentsModule {}
