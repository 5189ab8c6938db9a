import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://toranj:toranj@localhost:5432/toranj';
const CONNECTION_TIMEOUT_MS = 5_000;
const UNKNOWN_DATABASE_CODE = '3D000';

/**
 * Returns DATABASE_URL or its default, with `nameSuffix` appended to the database name.
 * Creates that database if it is missing.
 */
export async function prepareDatabase(nameSuffix = ''): Promise<string> {
  try {
    const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
    url.pathname += nameSuffix;
    await createMissingDatabase(url);
    return url.href;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const lines = [
      `PostgreSQL is unavailable (${message || code}).`,
      `Start it, and set DATABASE_URL to its address with a role that has CREATEDB. The default is ${DEFAULT_DATABASE_URL}`,
    ];
    throw new Error(lines.join('\n'), { cause: error });
  }
}

async function createMissingDatabase(url: URL): Promise<void> {
  try {
    await runQuery(url, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== UNKNOWN_DATABASE_CODE) throw error;
    const databaseName = decodeURIComponent(url.pathname.slice(1));
    const maintenanceUrl = new URL(url);
    maintenanceUrl.pathname = '/postgres';
    await runQuery(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}

async function runQuery(url: URL, query: string): Promise<void> {
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(query);
  } finally {
    await client.end();
  }
}
