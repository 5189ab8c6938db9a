import { DataSource } from 'typeorm';
import { expect, test } from 'vitest';
import { listRows, startServer } from './support/test-server.js';

test('the migrations create the schema that the entities declare', async () => {
  const { app } = await startServer();
  const { upQueries } = await app.get(DataSource).driver.createSchemaBuilder().log();
  expect(upQueries, 'The migrations are stale: run "npm run migration:generate"').toEqual([]);
});

test('the migrations can be reverted and run again', async () => {
  const server = await startServer();
  const dataSource = server.app.get(DataSource);
  for (const _migration of dataSource.migrations) await dataSource.undoLastMigration();
  expect(await dataSource.runMigrations()).toHaveLength(dataSource.migrations.length);
  expect(await listRows(server)).toEqual([]);
});
