import { Body, Controller, Get, Put, UseGuards } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import { CurrentUser } from '../auth/authenticated-request';
import { ManagerGuard } from '../auth/manager.guard';
import { User } from '../users/entities/user.entity';
import {
  NotificationSettingsDto,
  UpdateNotificationSettingsDto,
} from './dto/notification-settings.dto';
import { NotificationSettingsService } from './notification-settings.service';

@ApiBearerAuth()
@Controller('notification-settings')
export class NotificationSettingsController {
  constructor(private readonly settings: NotificationSettingsService) {}

  @Get()
  getSettings(@CurrentUser() user: User): Promise<NotificationSettingsDto> {
    return this.settings.getSettings(user);
  }

  @Put()
  @UseGuards(ManagerGuard)
  updateSettings(
    @CurrentUser() user: User,
    @Body() body: UpdateNotificationSettingsDto,
  ): Promise<NotificationSettingsDto> {
    return this.settings.updateSettings(user, body);
  }
}
