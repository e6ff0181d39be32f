import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const MAX_STATEMENTS = 3000;

const outOfTheBox = () => ({
  appState: "active",
  isConnected: false,
  deviceScheme: "light",
  forcedScheme: "unspecified",
  windowColor: undefined,
  statusBar: undefined,
  isSplashShown: true,

  cameraPermission: "granted",
  answerToPrompt: "granted",
  prompts: 0,
  vibrations: [],
  shared: [],

  folder: mkdtempSync(join(tmpdir(), "hakika-")),
  databases: [],
  /** Sees each SQL statement, and may throw or wait. */
  beforeSql: () => undefined,
  statements: 0,
  filesRead: [],
  keyValues: new Map(),

  /** By origin: takes a URL and gives `{ status, body }`. Any other origin is unreachable. */
  hosts: {},
  requests: [],
});

/** The state of the phone behind the native modules. Tests set it and read it. */
export const phone = {};

export function unpackPhone() {
  Object.assign(phone, outOfTheBox());
}

// A fake clock never interrupts an endless loop of promises, so the database ends it.
export function onSql(statement) {
  phone.statements += 1;
  if (phone.statements < MAX_STATEMENTS) return phone.beforeSql(statement);
  console.error(`The app queries without end: ${statement}`);
  return new Promise(() => undefined);
}

/** Makes the matching statements fail, until the function that it returns is called. */
export function failSql(pattern) {
  phone.beforeSql = (statement) => {
    if (pattern.test(statement)) throw new Error("database or disk is full");
  };
  return () => (phone.beforeSql = () => undefined);
}

export const after = (milliseconds, value) =>
  new Promise((resolve) => setTimeout(resolve, milliseconds, value));

export function closeDatabases() {
  for (const { connection } of phone.databases.splice(0)) connection.close();
}

export function discardPhone() {
  closeDatabases();
  rmSync(phone.folder, { recursive: true });
}
