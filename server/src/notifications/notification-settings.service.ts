import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { MailService } from '../mail/mail.service';
import { assertManager } from '../sync/write-rules';
import type { User } from '../users/entities/user.entity';
import type {
  NotificationSettingsDto,
  UpdateNotificationSettingsDto,
} from './dto/notification-settings.dto';
import { NotificationSetting } from './entities/notification-setting.entity';

@Injectable()
export class NotificationSettingsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly mail: MailService,
  ) {}

  async getSettings(user: User): Promise<NotificationSettingsDto> {
    const setting = await this.manager.findOneBy(NotificationSetting, { userId: user.id });
    return {
      isEmailEnabled: user.role === 'manager' && (setting?.isEmailEnabled ?? true),
      isEmailAvailable: this.mail.isEnabled,
    };
  }

  async updateSettings(
    user: User,
    { isEmailEnabled }: UpdateNotificationSettingsDto,
  ): Promise<NotificationSettingsDto> {
    assertManager(user);
    await this.manager.upsert(NotificationSetting, { userId: user.id, isEmailEnabled }, ['userId']);
    return this.getSettings(user);
  }
}
