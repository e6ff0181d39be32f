import cors from "@fastify/cors";
import { fastify, LogController, type FastifyInstance } from "fastify";
import { sendBody, sendVersion } from "./body";
import type { CatalogueSource } from "./catalogue-source";
import { readPageRequest } from "./page-request";
import { Refusal } from "./refusal";

export function createApp(catalogue: CatalogueSource): FastifyInstance {
  const app = fastify({
    // Fastify's own description of a request names the caller's address.
    logger: { serializers: { req: ({ method, url }) => ({ method, url }) } },
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: 30_000,
  });
  app.register(cors, { methods: ["GET", "HEAD"], maxAge: 86_400 });
  // No route takes a body, so none is ever read.
  app.removeAllContentTypeParsers();

  app.get("/catalogue/version", async (_request, reply) =>
    sendVersion(reply, await catalogue.version()),
  );

  app.get("/catalogue", async (request, reply) => {
    const pageRequest = readPageRequest(request.query);
    return sendBody(reply, await (pageRequest ? catalogue.page(pageRequest) : catalogue.whole()));
  });

  app.get("/health", async (_request, reply) => {
    await catalogue.version();
    return reply.header("cache-control", "no-store").send({ status: "ok" });
  });

  app.setNotFoundHandler(() => {
    throw new Refusal(404, "The routes are GET /catalogue, /catalogue/version and /health.");
  });

  app.setErrorHandler((error: NodeJS.ErrnoException, _request, reply) => {
    reply.header("cache-control", "no-store");
    if (error instanceof Refusal) return reply.code(error.status).send({ message: error.message });
    app.log.error({ code: error.code }, `Could not read the catalogue: ${error.message}`);
    return reply.code(503).send({ message: "The catalogue cannot be read just now." });
  });

  return app;
}
