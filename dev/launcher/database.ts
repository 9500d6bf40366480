import { spawnSync } from 'node:child_process';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { PrerequisiteError } from './errors';
import { DEV_DIRECTORY, TICKERTILE_PATH } from './paths';

const CONNECTION_TIMEOUT_MS = 5000;

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function createDatabase(databaseUrl: string): Promise<void> {
  await administerDatabase(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
      );
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await administerDatabase(databaseUrl, async (client, name) => {
    await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
  });
}

export function migrateDatabase(databaseUrl: string): void {
  const { status } = spawnSync(TICKERTILE_PATH, ['migrate'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: 'inherit',
  });
  if (status !== 0) {
    throw new PrerequisiteError(
      'The migration failed. Fix the error above, or set DATABASE_URL to a new database.',
    );
  }
}

/** Returns `databaseUrl` in a form that is safe to print. */
export function maskPassword(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.password) url.password = '***';
  if (url.searchParams.has('password')) url.searchParams.set('password', '***');
  return url.toString();
}

/** Runs `operation` on the server's maintenance database, with the name in `databaseUrl`. */
async function administerDatabase(
  databaseUrl: string,
  operation: (client: Client, name: string) => Promise<void>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const name = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  const client = new Client({
    connectionString: url.toString(),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await operation(client, name);
  } catch (error) {
    const address = maskPassword(databaseUrl);
    throw new PrerequisiteError(
      error instanceof DatabaseError
        ? `PostgreSQL refused ${address} (${error.message}). Set DATABASE_URL to a role that can create databases.`
        : `Cannot connect to PostgreSQL at ${address}. Start it, or set DATABASE_URL with its address and password.`,
      { cause: error },
    );
  } finally {
    await client.end();
  }
}
