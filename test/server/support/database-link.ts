import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { Client } from "pg";
import { afterThisTest } from "./fixtures";

/** A relay to the test's own database that can be cut, so that PostgreSQL itself stays up. */
export async function givenDatabaseLink(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];
  let state = "up";

  const relay = createServer((socket) => {
    sockets.push(socket.on("error", () => {}));
    if (state === "up") pipeline(socket, connect(target), socket, () => {});
    if (state === "cut") socket.destroy();
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");

  const set = (next) => {
    state = next;
    if (state === "cut") sockets.forEach((socket) => socket.destroy());
    if (state === "silent") sockets.forEach((socket) => socket.unpipe());
  };
  afterThisTest(() => {
    set("cut");
    relay.close();
  });

  const url = new URL(databaseUrl);
  url.searchParams.set("host", "127.0.0.1");
  url.searchParams.set("port", relay.address().port);
  return { url: url.href, set };
}
