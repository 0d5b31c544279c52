import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { ThrottlerModule } from '@nestjs/throttler';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LoggerModule } from 'nestjs-pino';
import { CommonModule } from './common/common.module';
import { getThrottlerOptions, RequestRateGuard } from './common/request-rate.guard';
import { Environment } from './config/environment';
import { getLoggerOptions } from './config/logger-options';
import { getDataSourceOptions } from './database/data-source-options';
import { openDatabase } from './database/open-database';
import { AnomaliesModule } from './anomalies/anomalies.module';
import { AuthModule } from './auth/auth.module';
import { CalendarsModule } from './calendars/calendars.module';
import { CleaningModule } from './cleaning/cleaning.module';
import { CoolingModule } from './cooling/cooling.module';
import { EquipmentModule } from './equipment/equipment.module';
import { EstablishmentsModule } from './establishments/establishments.module';
import { EventsModule } from './events/events.module';
import { HealthModule } from './health/health.module';
import { LabelsModule } from './labels/labels.module';
import { MediaModule } from './media/media.module';
import { NotificationsModule } from './notifications/notifications.module';
import { OilModule } from './oil/oil.module';
import { ReceptionsModule } from './receptions/receptions.module';
import { SuppliersModule } from './suppliers/suppliers.module';
import { SyncModule } from './sync/sync.module';
import { TemperaturesModule } from './temperatures/temperatures.module';
import { UsersModule } from './users/users.module';

@Module({
  imports: [
    CommonModule,
    LoggerModule.forRootAsync({
      inject: [Environment],
      useFactory: (environment: Environment) => ({
        pinoHttp: getLoggerOptions(environment.LOG_LEVEL),
      }),
    }),
    TypeOrmModule.forRootAsync({
      inject: [Environment],
      useFactory: (environment: Environment) => getDataSourceOptions(environment.DATABASE_URL),
      dataSourceFactory: openDatabase,
    }),
    ThrottlerModule.forRootAsync({
      inject: [Environment],
      useFactory: (environment: Environment) =>
        getThrottlerOptions('default', environment.AUTH_REQUESTS_PER_MINUTE),
    }),
    ScheduleModule.forRoot(),
    AnomaliesModule,
    AuthModule,
    CalendarsModule,
    CleaningModule,
    CoolingModule,
    EquipmentModule,
    EstablishmentsModule,
    EventsModule,
    HealthModule,
    LabelsModule,
    MediaModule,
    NotificationsModule,
    OilModule,
    ReceptionsModule,
    SuppliersModule,
    SyncModule,
    TemperaturesModule,
    UsersModule,
  ],
  providers: [{ provide: APP_GUARD, useClass: RequestRateGuard }],
})
export class AppModule {}
