import { MigrationInterface, QueryRunner } from 'typeorm';

export class AddCleaningSchedules1799393920617 implements MigrationInterface {
  name = 'AddCleaningSchedules1799393920617';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "cleaning_checkpoints" (
                "establishmentId" uuid NOT NULL,
                "nextCheckAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "scheduleRevision" bigint NOT NULL,
                CONSTRAINT "PK_d017cc2b2139112c4e4267758e2" PRIMARY KEY ("establishmentId")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "cleaning_tasks"
            ADD "scheduleVersions" jsonb NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_54ba5709dfd7b2787c6052ac47" ON "cleaning_records" ("establishmentId", "dueDate")
            WHERE status = 'missed'
        `);
    await queryRunner.query(`
            ALTER TABLE "cleaning_checkpoints"
            ADD CONSTRAINT "FK_d017cc2b2139112c4e4267758e2" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "cleaning_checkpoints" DROP CONSTRAINT "FK_d017cc2b2139112c4e4267758e2"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_54ba5709dfd7b2787c6052ac47"
        `);
    await queryRunner.query(`
            ALTER TABLE "cleaning_tasks" DROP COLUMN "scheduleVersions"
        `);
    await queryRunner.query(`
            DROP TABLE "cleaning_checkpoints"
        `);
  }
}
