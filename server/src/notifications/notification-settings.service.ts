import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { MailService } from '../mail/mail.service';
import type { User } from '../users/entities/user.entity';
import type {
  NotificationSettingsDto,
  UpdateNotificationSettingsDto,
} from './dto/notification-settings.dto';
import { NotificationSetting } from './entities/notification-setting.entity';

@Injectable()
export class NotificationSettingsService {
  constructor(
    @InjectRepository(NotificationSetting)
    private readonly settings: Repository<NotificationSetting>,
    private readonly mail: MailService,
  ) {}

  async getSettings(user: User): Promise<NotificationSettingsDto> {
    const setting = await this.settings.findOneBy({ userId: user.id });
    return {
      isEmailEnabled: user.role === 'manager' && (setting?.isEmailEnabled ?? true),
      isEmailAvailable: this.mail.isEnabled,
    };
  }

  async updateSettings(
    user: User,
    { isEmailEnabled }: UpdateNotificationSettingsDto,
  ): Promise<NotificationSettingsDto> {
    await this.settings.upsert({ userId: user.id, isEmailEnabled }, ['userId']);
    return this.getSettings(user);
  }
}
