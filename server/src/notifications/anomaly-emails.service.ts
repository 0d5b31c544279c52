import { join } from 'node:path';
import { formatCount, formatDateTime } from '@domain/frenchFormat';
import { ANOMALY_SOURCE_LABELS } from '@domain/frenchLabels';
import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { Any, DataSource, IsNull, type EntityManager } from 'typeorm';
import { Anomaly } from '../anomalies/entities/anomaly.entity';
import { Establishment } from '../establishments/entities/establishment.entity';
import { MailService } from '../mail/mail.service';
import { createScopedQuery } from '../sync/scoped-query';
import type { WriteTransaction } from '../sync/write-transaction';
import { User } from '../users/entities/user.entity';
import { PendingEmail } from './entities/pending-email.entity';
import { NotificationSettingsService } from './notification-settings.service';

function buildMessage(establishment: Establishment, anomalies: Anomaly[]) {
  const heading = formatCount(anomalies.length, 'nouvelle anomalie', 'nouvelles anomalies');
  const summary = anomalies.length === 1 ? anomalies[0]?.title : heading;
  return {
    subject: `${summary} · ${establishment.name}`,
    templatePath: join(__dirname, 'templates/new-anomalies.hbs'),
    context: {
      heading,
      establishmentName: establishment.name,
      anomalies: anomalies.map(({ sourceType, title, description, openedAt }) => ({
        title,
        description: description === title ? '' : description,
        source: ANOMALY_SOURCE_LABELS[sourceType],
        time: formatDateTime(openedAt, establishment.timezone),
      })),
    },
  };
}

/**
 * Deletes user's outbox rows and returns their anomalies that are still open. The row locks make
 * another instance wait, and a rollback restores the rows.
 */
async function dequeueAnomalies(manager: EntityManager, user: User): Promise<Anomaly[]> {
  const { raw: rows }: { raw: Pick<PendingEmail, 'anomalyId'>[] } = await manager
    .createQueryBuilder()
    .delete()
    .from(PendingEmail)
    .where({ userId: user.id })
    .returning(['anomalyId'])
    .execute();
  return createScopedQuery(manager, Anomaly, user.establishmentId)
    .andWhere({ id: Any(rows.map(row => row.anomalyId)), status: 'open', deletedAt: IsNull() })
    .orderBy('row.openedAt')
    .getMany();
}

/** E-mails managers through an outbox, so no write waits for the mail server. */
@Injectable()
export class AnomalyEmailsService {
  private readonly logger = new Logger(AnomalyEmailsService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly mail: MailService,
    private readonly settings: NotificationSettingsService,
  ) {}

  /** Adds one outbox row per anomaly and manager, in the transaction that opens the anomalies. */
  async enqueueEmails(transaction: WriteTransaction, anomalyIds: string[]): Promise<void> {
    if (this.mail.isEnabled && anomalyIds.length > 0) {
      await transaction.manager.query(
        `INSERT INTO pending_emails ("establishmentId", "userId", "anomalyId")
         SELECT "establishmentId", id, unnest($2::text[]) FROM users
         WHERE "establishmentId" = $1 AND role = 'manager' AND active`,
        [transaction.establishment.id, anomalyIds],
      );
    }
  }

  @Cron(CronExpression.EVERY_30_SECONDS, { name: 'anomaly-emails', waitForCompletion: true })
  async sendPendingEmails(): Promise<void> {
    if (!this.mail.isEnabled) {
      return;
    }
    const recipients = await this.dataSource
      .createQueryBuilder(User, 'recipient')
      .where('recipient.id IN (SELECT "userId" FROM pending_emails)')
      .getMany();
    for (const recipient of recipients) {
      try {
        await this.sendEmail(recipient);
      } catch (error) {
        this.logger.warn(`E-mail to user ${recipient.id} will be retried: ${String(error)}`);
      }
    }
  }

  private async sendEmail(user: User): Promise<void> {
    const { isEmailEnabled } = await this.settings.getSettings(user);
    await this.dataSource.transaction(async manager => {
      const anomalies = await dequeueAnomalies(manager, user);
      if (isEmailEnabled && user.active && user.email !== null && anomalies.length > 0) {
        const establishment = await manager.findOneByOrFail(Establishment, {
          id: user.establishmentId,
        });
        await this.mail.sendTemplate({ to: user.email, ...buildMessage(establishment, anomalies) });
      }
    });
  }
}
