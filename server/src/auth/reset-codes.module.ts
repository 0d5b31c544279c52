import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { SyncModule } from '../sync/sync.module';
import { User } from '../users/entities/user.entity';
import { ResetCode } from './entities/reset-code.entity';
import { ResetCodesService } from './reset-codes.service';
import { SecretHasher } from './secret-hasher';

/** The part of AuthModule that the reset-code command also needs. */
@Module({
  imports: [TypeOrmModule.forFeature([ResetCode, User]), SyncModule],
  providers: [ResetCodesService, SecretHasher],
  exports: [ResetCodesService, SecretHasher],
})
export class ResetCodesModule {}
