import { join } from "node:path";

/** The folder stands beside the entry points, in the source and in a built copy alike. */
export const MIGRATIONS_FOLDER: string = join(__dirname, "migrations");

const MAX_PORT = 65_535;

export function databaseUrl(): string {
  const url = process.env.DATABASE_URL?.trim() ?? "";
  if (!/^postgres(ql)?:\/\//.test(url)) {
    throw new Error(
      `DATABASE_URL is ${url ? "not a PostgreSQL address" : "not set"}. Set it to one like postgres://user:password@host:5432/hakika.`,
    );
  }
  return url;
}

export function listenAddress(): { host: string; port: number } {
  const port = process.env.PORT || "3000";
  if (!/^\d+$/.test(port) || Number(port) > MAX_PORT) {
    throw new Error(`PORT must be a number from 0 to ${MAX_PORT}, not "${port}".`);
  }
  return { host: process.env.HOST || "127.0.0.1", port: Number(port) };
}
