import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateNotificationTables1799393868251 implements MigrationInterface {
  name = 'CreateNotificationTables1799393868251';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "notification_settings" (
                "userId" text NOT NULL,
                "isEmailEnabled" boolean NOT NULL,
                CONSTRAINT "PK_5a8ffc3b89343043c9440d631e2" PRIMARY KEY ("userId")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "pending_emails" (
                "id" BIGSERIAL NOT NULL,
                "establishmentId" uuid NOT NULL,
                "anomalyId" text NOT NULL,
                "userId" text NOT NULL,
                CONSTRAINT "PK_bbbcfc470367bd7366822255e71" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "notification_settings"
            ADD CONSTRAINT "FK_5a8ffc3b89343043c9440d631e2" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "pending_emails"
            ADD CONSTRAINT "FK_eb96ca0892bbdbb4aed19c23b33" FOREIGN KEY ("establishmentId", "userId") REFERENCES "users"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "pending_emails"
            ADD CONSTRAINT "FK_a9c8def029e0b026b45c2392b24" FOREIGN KEY ("establishmentId", "anomalyId") REFERENCES "anomalies"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "pending_emails" DROP CONSTRAINT "FK_a9c8def029e0b026b45c2392b24"
        `);
    await queryRunner.query(`
            ALTER TABLE "pending_emails" DROP CONSTRAINT "FK_eb96ca0892bbdbb4aed19c23b33"
        `);
    await queryRunner.query(`
            ALTER TABLE "notification_settings" DROP CONSTRAINT "FK_5a8ffc3b89343043c9440d631e2"
        `);
    await queryRunner.query(`
            DROP TABLE "pending_emails"
        `);
    await queryRunner.query(`
            DROP TABLE "notification_settings"
        `);
  }
}
