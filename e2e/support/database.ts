/** The PostgreSQL database of one test run. The development server creates and migrates it. */
import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';

const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL || 'postgresql:///postgres';

// The workers inherit the name through the environment.
const databaseName =
  (process.env.BROWSER_TEST_DATABASE_NAME ??= `tablemate_browser_${randomBytes(8).toString('hex')}`);

// For a URL without host or user, pg must choose what the server's libpq chooses.
pg.defaults.host = ['/var/run/postgresql', '/tmp'].find(existsSync);
pg.defaults.user = userInfo().username;

export function getDatabaseUrl(): string {
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runQuery(url: string, query: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(query, values)).rows;
  } finally {
    await client.end();
  }
}

export interface EntitlementRow {
  free_seconds_left: number;
  pass_seconds_left: number;
  pass_expires_at: Date | null;
}

/** Resolves with undefined until `installId` has been billed or has bought something. */
export async function readEntitlementRow(
  installId: string,
): Promise<EntitlementRow | undefined> {
  const query = 'SELECT * FROM entitlements WHERE install_id = $1';
  const [row] = await runQuery(getDatabaseUrl(), query, [installId]);
  return row;
}

export async function dropDatabase(): Promise<void> {
  const query = `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`;
  await runQuery(ADMIN_DATABASE_URL, query);
}
