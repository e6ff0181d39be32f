import { serveOnLoopback, serveWebBuild } from "../../../scripts/lib/loopback-server";
import { STARTER } from "../../support/catalogue";
import { OPEN_TO_ALL, serving, unreachable } from "./api-replies";
import { API_URL, BUILD } from "./build";

export const REFERENCE_URL = "https://world.openbeautyfacts.org";

export const SHAMPOO = {
  json: { status: 1, product: { product_name: "Gentle Shampoo", brands: "Acme" } },
};

/** The only two servers that a browser started with `browserArgs` can reach. */
export async function startHosts() {
  const hosts = { answerApi: unreachable };
  const site = await serveWebBuild(BUILD);
  const api = await serveOnLoopback((request, response) => hosts.answerApi(request, response));
  const map = (from, to) => `MAP ${new URL(from).host} ${new URL(to).host}`;

  return Object.assign(hosts, {
    siteUrl: site.url,
    browserArgs: [
      "--no-proxy-server",
      `--host-resolver-rules=${map(API_URL, api.url)}, ${map(site.url, site.url)}, MAP * ~NOTFOUND`,
    ],
    close: () => [site, api].forEach((server) => server.close()),
  });
}

/** Runs in the page, and sets what netinfo reads. */
function reportConnection(value) {
  Object.defineProperty(navigator, "onLine", { value, configurable: true });
  navigator.connection.dispatchEvent(new Event("change"));
}

/** One phone's connection. It starts online, with an API that holds the bundled catalogue. */
export class Network {
  /** Every request for anything but the app's own files. */
  requests = [];
  unexpected = [];
  #context;
  #hosts;
  #offlineScript;
  #referenceReply;

  constructor(context, hosts) {
    this.#context = context;
    this.#hosts = hosts;
  }

  async connect() {
    this.answerApi(serving(STARTER));
    this.#context.on("request", (request) => this.#record(request));
    await this.#context.route(`${REFERENCE_URL}/**`, async (route) => {
      const reply = await this.#referenceReply;
      await (reply ? route.fulfill({ headers: OPEN_TO_ALL, ...reply }) : route.abort());
    });
  }

  #record(request) {
    const { origin, protocol } = new URL(request.url());
    if (origin === this.#hosts.siteUrl || protocol === "data:") return;
    this.requests.push(request);
    const isExpected = origin === API_URL || (origin === REFERENCE_URL && this.#referenceReply);
    if (this.#offlineScript || !isExpected) this.unexpected.push(request.url());
  }

  answerApi(handler) {
    this.#hosts.answerApi = handler;
  }

  /** Takes a reply or a promise of one. Until this is called, a lookup fails the test. */
  answerReference(reply) {
    this.#referenceReply = reply;
  }

  pathsAskedOf(origin) {
    const urls = this.requests.map((request) => request.url());
    return urls.filter((url) => url.startsWith(origin)).map((url) => url.slice(origin.length));
  }

  /**
   * For use before a launch. The app's own files still load, as they do from a phone's storage,
   * and any other request fails the test. Chromium's offline mode would not outlast a restart.
   */
  async goOffline() {
    this.#offlineScript = await this.#context.addInitScript(reportConnection, false);
  }

  async goOnline() {
    await this.#offlineScript.dispose();
    this.#offlineScript = undefined;
    for (const page of this.#context.pages()) await page.evaluate(reportConnection, true);
  }
}
