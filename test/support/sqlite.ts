import Sqlite from "better-sqlite3";

/** Real SQLite behind expo-sqlite's methods. `before` sees each statement, and may throw or wait. */
export function openSqlite(path = ":memory:", before = (_source) => undefined) {
  const connection = new Sqlite(path);

  const call =
    (perform) =>
    async (source, params = []) => {
      await before(source);
      try {
        return perform(source, bind(source, params));
      } catch (error) {
        // An addon's errors come from outside Jest's sandbox, where `toThrow` does not know them.
        throw new Error(error.message);
      }
    };

  return {
    connection,
    execAsync: call((source) => void connection.exec(source)),
    runAsync: call((source, params) => connection.prepare(source).run(...params)),
    getAllAsync: call((source, params) => connection.prepare(source).all(...params)),
    getFirstAsync: call((source, params) => connection.prepare(source).get(...params) ?? null),
  };
}

// better-sqlite3 takes `?1` by name, where SQLite itself and expo-sqlite take it by position.
function bind(source, params) {
  const numbered = new Set(source.match(/\?\d+/g)).size;
  const named = Object.create(null);
  params.slice(0, numbered).forEach((value, index) => (named[index + 1] = value));
  return [...params.slice(numbered), named];
}
