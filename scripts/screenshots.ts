// `npm run screenshots`: walks the real web build, and lays its main screens out in docs/screenshots.
import { chromium, type Browser, type Locator, type Page } from "@playwright/test";
import { resolve } from "node:path";
import bundled from "@/assets/catalogue/version.json";
import { printCode } from "./lib/camera-video";
import { chromiumOptions } from "./lib/chromium";
import { exportApp } from "./lib/expo-export";
import { serveWebBuild } from "./lib/loopback-server";
import { runScript } from "./lib/run-script";

const BUILD = "dist/screenshots";
const API_URL = "http://127.0.0.1:4952";
const CAMERA_PICTURE = resolve(BUILD, "camera.mjpeg");
const PHONE = { width: 390, height: 844 };
const [COLUMNS, GAP] = [5, 24];
const GROUNDS = { light: "#D5DBEA", dark: "#323C61" } as const;
const MINUTE_MS = 60_000;

const LONART = "8906009233482";
const SHEESHA = "3254896565854";
const NIVEA = "42299882";
const VOLTIC = "6034000048032";
const HYPO = "6156000039626";
const UNLISTED = "3600523417193";

/** Draws the end of a carton on a counter, mirrored, as browsers mirror a camera that faces nowhere. */
async function drawCameraPicture(browser: Browser): Promise<void> {
  const { svg } = await printCode({ format: "EAN13", text: LONART, addHRT: true });
  const page = await browser.newPage({ viewport: PHONE, deviceScaleFactor: 2 });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; overflow: hidden; scale: -1 1; background: #9a7350">
      <div style="position: absolute; inset: 132px -30px 250px 16px; padding-right: 46px; rotate: -3deg;
          border-radius: 6px; background: #e9e6dd; box-shadow: 0 14px #b5b1a5, -8px 30px #0003;
          font: 15px/1.5 sans-serif; color: #333; text-align: center; overflow: hidden">
        <div style="margin-right: -46px; padding: 18px 46px 18px 0; background: #1c7c8c; color: white">
          <b style="font-size: 40px">Lonart</b><br />24 tablets
        </div>
        <img width="226" style="margin: 74px 0 66px; mix-blend-mode: multiply"
          src="data:image/svg+xml,${encodeURIComponent(svg)}" />
        <div><b>Bliss GVS Pharma</b><br />Made in India</div>
      </div>
    </body>`);
  await page.screenshot({ path: CAMERA_PICTURE, type: "jpeg", quality: 100 });
  await page.close();
}

async function photographScreens(page: Page): Promise<Buffer[]> {
  const tap = (name: string, role: "button" | "radio" | "tab" = "button"): Promise<void> =>
    page.getByRole(role, { name, exact: true }).click();
  const text = (words: string): Locator => page.getByRole("main").getByText(words).first();
  const photograph = async (landmark: Locator): Promise<Buffer> => {
    await landmark.waitFor();
    return page.screenshot({ animations: "disabled" });
  };
  const leaveResult = async (): Promise<Buffer> => {
    const result = await photograph(text("Scan another"));
    await tap("Back");
    await page.clock.fastForward(7 * MINUTE_MS);
    return result;
  };
  const enter = async (barcode: string): Promise<void> => {
    await tap("Type barcode");
    await page.getByLabel("Barcode number").fill(barcode);
  };
  const check = async (barcode: string): Promise<Buffer> => {
    await enter(barcode);
    await tap("Check");
    return leaveResult();
  };

  await check(VOLTIC);
  await check(HYPO);
  await page.clock.fastForward(21 * 60 * MINUTE_MS);
  const batchAlert = await check(NIVEA);
  const notVerified = await check(UNLISTED);
  const warning = await check(SHEESHA);
  await enter("8906009233483");
  const mistyped = await photograph(text("looks mistyped"));
  await tap("Close");

  // With its timers stopped, the scanner shows the pack and does not read it yet.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE_MS);
  await tap("Scan barcode");
  await page
    .locator("video")
    .evaluate(
      (video: HTMLVideoElement) => new Promise((shown) => video.requestVideoFrameCallback(shown)),
    );
  const scanner = await photograph(text("Point at the barcode"));
  await page.clock.resume();
  const verified = await leaveResult();

  const home = await photograph(text("Lonart"));
  await tap("History", "tab");
  const history = await photograph(text("Voltic"));
  await tap("Settings", "tab");
  const settings = await photograph(text("Last checked"));
  await tap("Browse", "tab");
  await tap("Country: Nigeria");
  await tap("Ghana", "radio");
  const browse = await photograph(text("Alomo"));

  return [
    ...[home, scanner, verified, warning, notVerified],
    ...[batchAlert, mistyped, history, browse, settings],
  ];
}

async function layOut(
  browser: Browser,
  screens: Buffer[],
  theme: keyof typeof GROUNDS,
): Promise<void> {
  const page = await browser.newPage({
    viewport: { ...PHONE, width: COLUMNS * (PHONE.width + GAP) + GAP },
  });
  const pictures = screens.map(
    (screen) => `<img width="${PHONE.width}" style="border-radius: 28px"
      src="data:image/png;base64,${screen.toString("base64")}" />`,
  );
  await page.setContent(`
    <body style="margin: ${GAP}px; display: flex; flex-wrap: wrap; gap: ${GAP}px;
      background: ${GROUNDS[theme]}">${pictures.join("")}</body>`);
  await page.screenshot({ path: `docs/screenshots/${theme}.png`, fullPage: true });
}

runScript(async () => {
  const options = chromiumOptions(CAMERA_PICTURE);
  exportApp({ platform: "web", outDir: BUILD, apiUrl: API_URL });
  const site = await serveWebBuild(BUILD);
  const browser = await chromium.launch(options);
  await drawCameraPicture(browser);

  for (const theme of ["light", "dark"] as const) {
    const page = await browser.newPage({
      viewport: PHONE,
      deviceScaleFactor: 2,
      colorScheme: theme,
      reducedMotion: "reduce",
      timezoneId: "Africa/Lagos",
      permissions: ["camera"],
    });
    await page.clock.install({ time: Date.parse(bundled.updatedAt) + 245 * MINUTE_MS });
    // Nothing leaves the machine, and the API is taken to hold the bundled catalogue.
    await page.route(
      ({ origin }) => origin !== site.url,
      (route) => route.abort(),
    );
    await page.route(`${API_URL}/catalogue/version`, (route) => route.fulfill({ json: bundled }));
    await page.goto(site.url);
    await layOut(browser, await photographScreens(page), theme);
  }
  await browser.close();
  site.close();
});
