import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MailModule } from '../mail/mail.module';
import { AnomalyEmailsService } from './anomaly-emails.service';
import { NotificationSetting } from './entities/notification-setting.entity';
import { NotificationSettingsController } from './notification-settings.controller';
import { NotificationSettingsService } from './notification-settings.service';

@Module({
  imports: [TypeOrmModule.forFeature([NotificationSetting]), MailModule],
  controllers: [NotificationSettingsController],
  providers: [AnomalyEmailsService, NotificationSettingsService],
  exports: [AnomalyEmailsService],
})
export class NotificationsModule {}
