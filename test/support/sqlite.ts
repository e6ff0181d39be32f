import Sqlite from "better-sqlite3";
import { asAppDatabase } from "../../scripts/lib/node-sqlite";

/** Real SQLite behind expo-sqlite's methods. `before` sees each statement, and may throw or wait. */
export function openSqlite(path = ":memory:", before = (_source) => undefined) {
  const connection = new Sqlite(path);
  return { connection, ...asAppDatabase(connection, before) };
}
