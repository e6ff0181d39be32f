import { request as httpRequest } from "node:http";
import { catalogueOf, STARTER, versionOf } from "../../support/catalogue";

export const OPEN_TO_ALL = { "access-control-allow-origin": "*" };

/** A server that knows only the two plain replies. */
export const serving = (catalogue) => (request, response) => {
  const body = request.url === "/catalogue/version" ? versionOf(catalogue) : catalogue;
  response.writeHead(200, OPEN_TO_ALL).end(JSON.stringify(body));
};

export const starterPlus = (...products) =>
  catalogueOf([...STARTER.products, ...products], STARTER.version + 1);

export const unreachable = (request) => request.socket.destroy();

export const relayingTo = (origin) => (request, response) => {
  const { url, method, headers } = request;
  const onward = httpRequest(origin + url, { method, headers }, (reply) =>
    reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
  );
  request.pipe(onward.on("error", () => response.destroy()));
};
