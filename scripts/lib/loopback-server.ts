import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";

export interface LoopbackServer {
  url: string;
  close: () => void;
}

export async function serveOnLoopback(handler: RequestListener, port = 0): Promise<LoopbackServer> {
  const server = createServer(handler).listen(port, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

export function serveWebBuild(folder: string): Promise<LoopbackServer> {
  return serveOnLoopback(sirv(folder, { single: true, maxAge: 3600 }));
}
