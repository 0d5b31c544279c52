import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePhotos1799393835125 implements MigrationInterface {
  name = 'CreatePhotos1799393835125';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "photos" (
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "content" bytea NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_cb3bce9b973a8f35bfdfc2ce61e" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    // JPEG data is already compressed.
    await queryRunner.query(`ALTER TABLE "photos" ALTER COLUMN "content" SET STORAGE EXTERNAL`);
    await queryRunner.query(`
            ALTER TABLE "photos"
            ADD CONSTRAINT "FK_e6d13635ac4bd6be2111c08cc9c" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "photos" DROP CONSTRAINT "FK_e6d13635ac4bd6be2111c08cc9c"
        `);
    await queryRunner.query(`
            DROP TABLE "photos"
        `);
  }
}
