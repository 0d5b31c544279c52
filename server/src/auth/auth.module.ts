import { createSecretKey } from 'node:crypto';
import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Environment } from '../config/environment';
import { EstablishmentsModule } from '../establishments/establishments.module';
import { MailModule } from '../mail/mail.module';
import { SyncModule } from '../sync/sync.module';
import { User } from '../users/entities/user.entity';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';
import { AuthController } from './auth.controller';
import { AuthGuard } from './auth.guard';
import { AuthService } from './auth.service';
import { Credential } from './entities/credential.entity';
import { PasswordResetController } from './password-reset.controller';
import { PasswordResetService } from './password-reset.service';
import { ResetCodesModule } from './reset-codes.module';
import { TokensService } from './tokens.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([Credential, User]),
    JwtModule.registerAsync({
      inject: [Environment],
      useFactory: (environment: Environment) => ({
        // jsonwebtoken parses a string secret on every call, which is 30 times slower than a KeyObject.
        secret: createSecretKey(Buffer.from(environment.JWT_SECRET)),
        signOptions: { expiresIn: '15m' },
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
    EstablishmentsModule,
    MailModule,
    ResetCodesModule,
    SyncModule,
  ],
  controllers: [AccountController, AuthController, PasswordResetController],
  providers: [
    AccountService,
    AuthService,
    PasswordResetService,
    TokensService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
})
export class AuthModule {}
