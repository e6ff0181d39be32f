/* eslint no-empty-pattern: ["error", { allowObjectPatternsAsParameters: true }] -- Playwright reads the pattern. */
import { test as base, expect } from "@playwright/test";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startApi } from "../../../scripts/lib/api-process";
import { chromiumOptions } from "../../../scripts/lib/chromium";
import { createScratchDatabase } from "../../../scripts/lib/scratch-database";
import { STARTER } from "../../support/catalogue";
import { relayingTo } from "./api-replies";
import { App } from "./app";
import { NOW } from "./calendar";
import { installHardware } from "./hardware";
import { Network, startHosts } from "./network";

export { expect };

const perWorker = (fixture) => [fixture, { scope: "worker" }];

export const test = base.extend({
  hasCamera: [true, { scope: "worker", option: true }],

  cameraVideo: perWorker(async ({}, provide) => {
    const folder = await mkdtemp(join(tmpdir(), "hakika-camera-"));
    await provide(join(folder, "camera.y4m"));
    await rm(folder, { recursive: true });
  }),

  hosts: perWorker(async ({}, provide) => {
    const hosts = await startHosts();
    await provide(hosts);
    hosts.close();
  }),

  launchOptions: perWorker(async ({ hasCamera, cameraVideo, hosts }, provide) => {
    const options = chromiumOptions(hasCamera ? cameraVideo : undefined);
    await provide({ ...options, args: [...options.args, ...hosts.browserArgs] });
  }),

  baseURL: ({ hosts }, provide) => provide(hosts.siteUrl),

  network: async ({ context, hosts }, provide) => {
    const network = new Network(context, hosts);
    await network.connect();
    await provide(network);
    await context.unrouteAll({ behavior: "ignoreErrors" });
    expect(network.unexpected, "requests that should not have been made").toEqual([]);
  },

  /** A fresh install that has not been launched yet. */
  app: async ({ context, page, cameraVideo, network: _watched }, provide) => {
    const errors = [];
    context.on("weberror", (failure) => errors.push(failure.error()));
    // Playwright's clock catches what a timer throws, and only logs it.
    context.on("console", (message) => {
      if (message.type() === "error" && !message.text().startsWith("Failed to load resource"))
        errors.push(message.text());
    });
    await context.clock.install({ time: NOW });
    await context.addInitScript(installHardware);
    const app = new App(page, cameraVideo);
    await app.holdUp(undefined);
    await provide(app);
    expect(errors, "errors in the page").toEqual([]);
  },

  /** Puts the real server, on a PostgreSQL database of its own, behind the API's address. */
  server: async ({ network }, provide) => {
    const database = await createScratchDatabase(STARTER);
    try {
      const api = await startApi(database.url);
      network.answerApi(relayingTo(api.url));
      await provide({ sql: (text, values) => database.pool.query(text, values), stop: api.stop });
      await api.stop();
    } finally {
      await database.drop();
    }
  },
});
