import { createSecretKey } from 'node:crypto';
import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Environment } from '../config/environment';
import { EstablishmentsModule } from '../establishments/establishments.module';
import { SyncModule } from '../sync/sync.module';
import { AuthController } from './auth.controller';
import { AuthGuard } from './auth.guard';
import { AuthService } from './auth.service';
import { RefreshToken } from './entities/refresh-token.entity';
import { TokensService } from './tokens.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([RefreshToken]),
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
    SyncModule,
  ],
  controllers: [AuthController],
  providers: [AuthService, TokensService, { provide: APP_GUARD, useClass: AuthGuard }],
})
export class AuthModule {}
