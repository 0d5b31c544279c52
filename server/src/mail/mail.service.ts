import { readFile } from 'node:fs/promises';
import { Injectable } from '@nestjs/common';
import Handlebars from 'handlebars';
import { createTransport, type Transporter } from 'nodemailer';
import type SMTPConnection from 'nodemailer/lib/smtp-connection';
import { Environment } from '../config/environment';

const SMTP_TIMEOUT_MS = 15_000;

export interface TemplatedMessage {
  to: string;
  subject: string;
  /** Absolute path of a Handlebars template that produces the HTML body. */
  templatePath: string;
  context: object;
}

@Injectable()
export class MailService {
  private readonly transporter: Transporter | null;

  constructor({ SMTP_URL, MAIL_FROM }: Environment) {
    this.transporter = SMTP_URL
      ? createTransport(
          {
            url: SMTP_URL,
            connectionTimeout: SMTP_TIMEOUT_MS,
            greetingTimeout: SMTP_TIMEOUT_MS,
            socketTimeout: SMTP_TIMEOUT_MS,
          },
          { from: MAIL_FROM },
        )
      : null;
  }

  /** True when SMTP_URL is set. */
  get isEnabled(): boolean {
    return this.transporter !== null;
  }

  /** Resolves once the mail server has accepted the message, and rejects otherwise. */
  async sendTemplate({ to, subject, templatePath, context }: TemplatedMessage): Promise<void> {
    if (!this.transporter) {
      throw new Error('sendTemplate requires SMTP_URL');
    }
    const renderHtml = Handlebars.compile(await readFile(templatePath, 'utf8'), { strict: true });
    await this.transporter
      .sendMail({ to: { name: '', address: to }, subject, html: renderHtml(context) })
      .catch(({ code, responseCode }: SMTPConnection.SMTPError) => {
        // The original message quotes the recipient's address, and callers log the error.
        throw new Error(`SMTP delivery failed: ${code} ${responseCode ?? 'with no response'}`);
      });
  }
}
