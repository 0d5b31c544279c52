import { IsBoolean } from 'class-validator';

export class UpdateNotificationSettingsDto {
  /** Whether the manager receives an e-mail for each group of new anomalies. */
  @IsBoolean()
  isEmailEnabled!: boolean;
}

export class NotificationSettingsDto extends UpdateNotificationSettingsDto {
  /** False when the server has no SMTP_URL, in which case it sends no e-mail. */
  isEmailAvailable!: boolean;
}
