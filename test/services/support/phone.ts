import { randomUUID } from "node:crypto";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createServices } from "@/services";
import { serveOnLoopback } from "../../../scripts/lib/loopback-server";
import { bundle, catalogueOf, product } from "../../support/catalogue";
import { openSqlite } from "../../support/sqlite";

export const EVERYTHING = { offset: 0, limit: 100_000 };

const cleanUps = [];
afterEach(() => {
  jest.useRealTimers();
  cleanUps.splice(0).forEach((cleanUp) => cleanUp());
});

export async function serve(handler) {
  const server = await serveOnLoopback(handler);
  cleanUps.push(server.close);
  return server.url;
}

/** Takes over the clock and `setTimeout`, and leaves sockets and promises real. */
export const stopClock = (now) =>
  jest.useFakeTimers({ now: new Date(now), doNotFake: ["nextTick", "setImmediate"] });
export const settle = () => new Promise((resolve) => setImmediate(resolve));
export const byBarcode = (products) => [...products].sort((a, b) => a.barcode - b.barcode);

/** The app's services on a SQLite file. `restart` drops the connection, as closing the app does. */
export function installApp(adapters = {}) {
  const folder = mkdtempSync(join(tmpdir(), "hakika-"));
  const stored = new Map();
  let sqlite;

  const checkBy =
    (method) =>
    async (barcode, pack = {}) => {
      const result = await phone.check({ barcode, pack, method, countryAtScan: "NG" });
      await settle();
      return result;
    };

  const phone = {
    file: join(folder, "hakika.db"),
    stored,
    beforeStatement: () => undefined,
    restart(changes = {}) {
      sqlite?.connection.close();
      Object.assign(adapters, changes);
      const services = createServices({
        bundledCatalogue: bundle(catalogueOf([product()])),
        referenceSource: { lookup: async () => undefined },
        storage: {
          getItem: async (key) => stored.get(key) ?? null,
          setItem: async (key, value) => void stored.set(key, value),
        },
        openDatabase: async () =>
          (sqlite = openSqlite(phone.file, (source) => phone.beforeStatement(source))),
        isOnline: async () => true,
        newId: randomUUID,
        ...adapters,
      });
      return Object.assign(phone, services);
    },
    scan: checkBy("camera"),
    type: checkBy("manual"),
    entries: async (filter = {}) =>
      (await phone.history.list({ search: "", ...filter }, EVERYTHING)).items,
    version: () => phone.catalogue.status.get().stored,
    rows: (source) => sqlite.connection.prepare(source).all(),
    products: () =>
      phone.rows("SELECT json FROM products ORDER BY gtin").map(({ json }) => JSON.parse(json)),
    bytesOnDisk: () =>
      readdirSync(folder)
        .map((name) => readFileSync(join(folder, name), "latin1"))
        .join(),
  };
  cleanUps.push(() => {
    sqlite?.connection.close();
    rmSync(folder, { recursive: true });
  });
  return phone.restart();
}

export const failOn = (pattern) => (source) => {
  if (pattern.test(source)) throw new Error("database or disk is full");
};
