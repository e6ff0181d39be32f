import { LONART } from "../support/catalogue";
import { expect, test } from "./support/fixtures";

/** Runs in the page. A picture's tone is that of its median pixel. */
async function toneOf(base64) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const canvas = new OffscreenCanvas(40, 80).getContext("2d");
  canvas.filter = "grayscale(1)";
  canvas.drawImage(await createImageBitmap(new Blob([bytes])), 0, 0, 40, 80);
  const greys = canvas.getImageData(0, 0, 40, 80).data.filter((_, index) => index % 4 === 0);
  const median = greys.sort()[greys.length / 2];
  if (median < 64) return "dark";
  return median > 192 ? "light" : "grey";
}

function expectTone(page, tone) {
  const look = async () => page.evaluate(toneOf, (await page.screenshot()).toString("base64"));
  return expect.poll(look).toBe(tone);
}

test.beforeEach(async ({ app, page }) => {
  await app.launch();
  await expectTone(page, "light");
  await app.openTab("Settings");
  await app.choose("Dark");
  await expectTone(page, "dark");
});

test("acceptance check 10: Dark darkens every tab and Result, and System follows the device", async ({
  app,
  page,
}) => {
  for (const tab of ["Browse", "History", "Home"]) {
    await app.openTab(tab);
    await expectTone(page, "dark");
  }
  await app.type(LONART);
  await expectTone(page, "dark");

  await app.tap("Back");
  await app.openTab("Settings");
  await app.choose("System");
  for (const colorScheme of ["light", "dark", "light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    await expectTone(page, colorScheme);
  }
  await app.choose("Light");
  await expectTone(page, "light");
});

test("a dark launch on a light device paints no light frame", async ({ app, page, context }) => {
  const frames = [];
  const session = await context.newCDPSession(page);
  session.on("Page.screencastFrame", ({ data, sessionId }) => {
    frames.push(data);
    session.send("Page.screencastFrameAck", { sessionId }).catch(() => undefined);
  });
  await session.send("Page.startScreencast", { maxWidth: 80 });
  await app.launch();
  await session.send("Page.stopScreencast");

  const tones = await Promise.all(frames.map((frame) => page.evaluate(toneOf, frame)));
  expect(new Set(tones)).toEqual(new Set(["dark"]));
});
