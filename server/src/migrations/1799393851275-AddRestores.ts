import { MigrationInterface, QueryRunner } from 'typeorm';

export class AddRestores1799393851275 implements MigrationInterface {
  name = 'AddRestores1799393851275';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "restores" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "restoredAt" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_1616b6cbb2df0bdeb75607c91f8" PRIMARY KEY ("id")
            )
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP TABLE "restores"
        `);
  }
}
