import { Module } from '@nestjs/common';
import { LabelsModule } from '../labels/labels.module';
import { SyncModule } from '../sync/sync.module';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';

@Module({
  imports: [LabelsModule, SyncModule],
  controllers: [MediaController],
  providers: [MediaService],
})
export class MediaModule {}
