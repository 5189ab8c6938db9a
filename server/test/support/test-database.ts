import { randomBytes } from 'node:crypto';
import { DataSource } from 'typeorm';
import { DatabaseEnvironment, validateEnvironment } from '../../src/config/environment.js';
import { createDataSourceOptions } from '../../src/database/data-source-options.js';

/** Migrates a new schema in the database at DATABASE_URL. Existing tables are never touched. */
export async function createTestDatabase() {
  const schemaName = `test_${randomBytes(8).toString('hex')}`;
  const url = new URL(validateEnvironment(DatabaseEnvironment, process.env).DATABASE_URL);
  url.searchParams.set('options', `--search_path=${schemaName}`);

  const dataSource = await new DataSource(createDataSourceOptions(url.href)).initialize();
  await dataSource.query(`CREATE SCHEMA ${schemaName}`);
  await dataSource.runMigrations();
  return {
    url: url.href,
    async drop() {
      await dataSource.query(`DROP SCHEMA ${schemaName} CASCADE`);
      await dataSource.destroy();
    },
  };
}
