import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { AnomalyEmailsService } from './anomaly-emails.service';
import { NotificationSettingsController } from './notification-settings.controller';
import { NotificationSettingsService } from './notification-settings.service';

@Module({
  imports: [MailModule],
  controllers: [NotificationSettingsController],
  providers: [AnomalyEmailsService, NotificationSettingsService],
  exports: [AnomalyEmailsService],
})
export class NotificationsModule {}
