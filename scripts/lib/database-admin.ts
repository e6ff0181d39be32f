import { escapeIdentifier } from "pg";
import { createPool } from "../../server/db/pool";

export function replaceDatabaseName(url: string, name: string): string {
  const parsedUrl = new URL(url);
  parsedUrl.pathname = `/${name}`;
  return parsedUrl.href;
}

function getQuotedDatabaseName(url: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

// Connects to the "postgres" database, since the one in `url` may not exist.
async function runAdminStatement(url: string, statement: string): Promise<void> {
  const pool = createPool(replaceDatabaseName(url, "postgres"));
  await pool.query(statement).finally(() => pool.end());
}

export function createDatabase(url: string): Promise<void> {
  const name = getQuotedDatabaseName(url);
  return runAdminStatement(url, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
}

export function dropDatabase(url: string): Promise<void> {
  return runAdminStatement(url, `DROP DATABASE ${getQuotedDatabaseName(url)} WITH (FORCE)`);
}

/** Names only the host of `url`, never its password. */
export function describeServerError(url: string, { message, code }: NodeJS.ErrnoException): string {
  return `PostgreSQL at ${new URL(url).host} cannot be used (${message || code})`;
}
