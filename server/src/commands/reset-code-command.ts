import { normalizeEmail } from '@domain/credentials';
import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { ResetCodeDto } from '../auth/dto/password.dto';
import { ResetCodesModule } from '../auth/reset-codes.module';
import { ResetCodesService } from '../auth/reset-codes.service';
import { CommonModule } from '../common/common.module';
import { Environment } from '../config/environment';
import { getDataSourceOptions } from '../database/data-source-options';

/** Leaves out the HTTP server and the scheduled jobs of AppModule. */
@Module({
  imports: [
    CommonModule,
    ResetCodesModule,
    TypeOrmModule.forRootAsync({
      inject: [Environment],
      useFactory: ({ DATABASE_URL }: Environment) => ({
        ...getDataSourceOptions(DATABASE_URL),
        retryAttempts: 0,
      }),
    }),
  ],
})
class CommandModule {}

export async function runResetCodeCommand(email: string): Promise<ResetCodeDto> {
  const app = await NestFactory.createApplicationContext(CommandModule, {
    logger: false,
    abortOnError: false,
  });
  try {
    return await app.get(ResetCodesService).issueAsOperator(normalizeEmail(email));
  } finally {
    await app.close();
  }
}
