import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateResetCodes1799394002496 implements MigrationInterface {
  name = 'CreateResetCodes1799394002496';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TYPE "public"."reset_codes_channel_enum" AS ENUM('direct', 'email')
        `);
    await queryRunner.query(`
            CREATE TABLE "reset_codes" (
                "userId" text NOT NULL,
                "channel" "public"."reset_codes_channel_enum" NOT NULL,
                "codeHash" text NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_532224b595bfcdb0a59c37d6704" PRIMARY KEY ("userId", "channel")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "reset_codes"
            ADD CONSTRAINT "FK_46ee21d2af258e0b7b46ca605fe" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "reset_codes" DROP CONSTRAINT "FK_46ee21d2af258e0b7b46ca605fe"
        `);
    await queryRunner.query(`
            DROP TABLE "reset_codes"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."reset_codes_channel_enum"
        `);
  }
}
