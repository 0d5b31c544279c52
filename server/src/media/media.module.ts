import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LabelsModule } from '../labels/labels.module';
import { SyncModule } from '../sync/sync.module';
import { Photo } from './entities/photo.entity';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';

@Module({
  imports: [TypeOrmModule.forFeature([Photo]), LabelsModule, SyncModule],
  controllers: [MediaController],
  providers: [MediaService],
})
export class MediaModule {}
