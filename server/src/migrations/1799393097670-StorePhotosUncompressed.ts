import { MigrationInterface, QueryRunner } from 'typeorm';

/** JPEG data is already compressed. */
export class StorePhotosUncompressed1799393097670 implements MigrationInterface {
  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE photos ALTER COLUMN content SET STORAGE EXTERNAL');
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE photos ALTER COLUMN content SET STORAGE EXTENDED');
  }
}
