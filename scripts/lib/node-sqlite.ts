import type { Database } from "better-sqlite3";
import type { Sql, SqlValue } from "@/types/sql";

// better-sqlite3 takes `?1` by name, where SQLite itself and expo-sqlite take it by position.
function bind(source: string, params: SqlValue[]): unknown[] {
  const numbered = new Set(source.match(/\?\d+/g)).size;
  const named = Object.create(null) as Record<number, SqlValue>;
  params.slice(0, numbered).forEach((value, index) => (named[index + 1] = value));
  return [...params.slice(numbered), named];
}

/** Runs the app's SQL in Node. `before` sees each statement, and may throw or wait. */
export function asAppDatabase(connection: Database, before: (source: string) => unknown): Sql {
  async function perform<Result>(source: string, statement: () => unknown): Promise<Result> {
    await before(source);
    try {
      return statement() as Result;
    } catch (cause) {
      // An addon's errors come from outside Jest's sandbox, where `toThrow` does not know them.
      throw new Error((cause as Error).message, { cause });
    }
  }

  return {
    execAsync: (source) => perform(source, () => void connection.exec(source)),
    runAsync: (source, params) =>
      perform(source, () => connection.prepare(source).run(...bind(source, params))),
    getAllAsync: (source, params) =>
      perform(source, () => connection.prepare(source).all(...bind(source, params))),
    getFirstAsync: (source, params) =>
      perform(source, () => connection.prepare(source).get(...bind(source, params)) ?? null),
  };
}
