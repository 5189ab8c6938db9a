import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAudioObject1799481393905 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "audio_object" (
        "objectKey" text PRIMARY KEY,
        "sha256" character(64) NOT NULL,
        "bytes" integer NOT NULL,
        "contentType" text NOT NULL
      )
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE "audio_object"');
  }
}
