import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

/** A manager without a row receives e-mails. */
@Entity('notification_settings')
export class NotificationSetting {
  @PrimaryColumn('text')
  @ForeignKey('User', 'id')
  userId!: string;

  @Column('boolean')
  isEmailEnabled!: boolean;
}
