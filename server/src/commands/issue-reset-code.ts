import { formatResetCode, normalizeEmail } from '@domain/credentials';
import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ResetCode } from '../auth/entities/reset-code.entity';
import { ResetCodesService } from '../auth/reset-codes.service';
import { CommonModule } from '../common/common.module';
import { Environment } from '../config/environment';
import { getDataSourceOptions } from '../database/data-source-options';
import { SyncModule } from '../sync/sync.module';
import { User } from '../users/entities/user.entity';

/** Leaves out the HTTP server and the scheduled jobs of AppModule. */
@Module({
  imports: [
    TypeOrmModule.forFeature([ResetCode, User]),
    CommonModule,
    SyncModule,
    TypeOrmModule.forRootAsync({
      inject: [Environment],
      useFactory: ({ DATABASE_URL }: Environment) => ({
        ...getDataSourceOptions(DATABASE_URL),
        retryAttempts: 0,
      }),
    }),
  ],
  providers: [ResetCodesService],
})
class CommandModule {}

/** Prints a one-time password reset code for the account whose e-mail address is the first argument. */
async function main(): Promise<void> {
  const email = process.argv[2];
  if (!email) {
    throw new Error('Usage: npm run reset-code -- <email>');
  }
  const app = await NestFactory.createApplicationContext(CommandModule, { logger: ['error'] });
  try {
    const { code, expiresAt } = await app
      .get(ResetCodesService)
      .issueAsOperator(normalizeEmail(email));
    console.log(`Reset code ${formatResetCode(code)} is valid until ${expiresAt}`);
  } finally {
    await app.close();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
