import { LONART, NIVEA, POSTINOR, UNLISTED } from "../support/catalogue";
import { inDays, longDate, NOW, packDate } from "./support/calendar";
import { expect, test } from "./support/fixtures";
import { dataMatrix, ean13, qrCode } from "./support/labels";

const GOOD_PACK = { expiry: inDays(400), batch: "AB21", serial: "S9" };
const EXPIRED_PACK = { ...GOOD_PACK, expiry: inDays(-1) };

test.beforeEach(async ({ app, network }) => {
  await network.goOffline();
  await app.launch();
});

test.describe("a square code", () => {
  test("in date is Verified, with its batch, expiry and serial", async ({ app }) => {
    await app.scan(dataMatrix(LONART, GOOD_PACK));

    await expect(app.verdict).toHaveText(/^Verified/);
    await expect(app.detail("Batch")).toHaveText("AB21");
    await expect(app.detail("Expiry")).toHaveText(longDate(GOOD_PACK.expiry));
    await expect(app.detail("Serial")).toHaveText("S9");
    await expect(app.text(/expiry was not checked|expires soon/)).toBeHidden();
  });

  test("on its expiry day is still Verified, with a note", async ({ app }) => {
    await app.scan(dataMatrix(LONART, { expiry: inDays(0) }));

    await expect(app.verdict).toHaveText(/^Verified/);
    await expect(app.text(`This pack expires soon: ${longDate(NOW)}`)).toBeInViewport();
  });

  test("past its expiry is Warning, whether the product is listed or not", async ({ app }) => {
    for (const barcode of [LONART, UNLISTED]) {
      await app.scan(dataMatrix(barcode, EXPIRED_PACK));

      await expect(app.verdict).toHaveText(/^Warning.*pharmacist or doctor for a replacement/);
      await expect(app.verdict).toContainText(
        `This pack expired on ${longDate(EXPIRED_PACK.expiry)}. Today is taken as ${longDate(NOW)}.`,
      );
      await app.tap("Back");
    }
  });

  test("of the falsified Postinor 2 batch is Warning, with every cause", async ({ app }) => {
    await app.scan(dataMatrix(POSTINOR, { ...GOOD_PACK, batch: "T36184B" }));
    await expect(app.verdict).toHaveText(/^WarningFalsified batch T36184B.*Public Alert 027\/2025/);
    await expect(app.verdict).not.toContainText("expired");

    await app.scan(dataMatrix(POSTINOR, { ...EXPIRED_PACK, batch: "T36184B" }), "Scan another");
    await expect(app.verdict).toHaveText(/^WarningFalsified batch T36184B.*This pack expired/);
  });

  test("of a good pack, then of an expired one within 10 s, makes two entries", async ({ app }) => {
    await app.stopClockAt(0);
    await app.scan(dataMatrix(LONART, GOOD_PACK));
    await app.stopClockAt(2000);
    await app.scan(dataMatrix(LONART, EXPIRED_PACK), "Scan another");

    await expect(app.verdict).toHaveText(/^Warning/);
    await app.tap("Back");
    await expect(app.historyRows).toHaveText([/Lonart.*Warning/, /Lonart.*Verified/]);
  });

  test("that is a Digital Link is read, and never opened", async ({ app, context }) => {
    const expiry = packDate(GOOD_PACK.expiry);
    await app.scan(qrCode(`https://example.com/01/0${LONART}/10/AB21?17=${expiry}`));

    await expect(app.verdict).toHaveText(/^Verified/);
    await expect(app.detail("Batch")).toHaveText("AB21");
    await expect(app.detail("Expiry")).toHaveText(longDate(GOOD_PACK.expiry));
    expect(context.pages()).toHaveLength(1);
  });

  test("that is no product code gives a hint, and scanning goes on", async ({ app }) => {
    await app.holdUp(qrCode("https://example.com/win-a-prize"));
    await app.tap("Scan barcode");

    await expect(app.text("That is not a product code.")).toBeVisible();
    expect(await app.hardware()).toMatchObject({ liveCameras: 1, vibrations: [] });
    await app.watchFrames(2);
    await app.tap("Close");
    await expect(app.text("Your last three checks will show here.")).toBeVisible();
  });
});

test("a medicine's plain barcode offers a scanner that reads only square codes", async ({
  app,
}) => {
  await app.scan(ean13(LONART));
  await expect(app.text("The expiry was not checked.")).toBeVisible();

  await app.tap("Scan square code");
  await app.watchFrames(5);
  await expect(app.text("Point at the square code")).toBeVisible();
  await app.tap("Close");
  await expect(app.verdict).toHaveText(/^Verified/);

  await app.scan(dataMatrix(LONART, EXPIRED_PACK), "Scan square code");
  await expect(app.verdict).toHaveText(/^Warning/);
  await app.tap("Back");
  await expect(app.historyRows).toHaveText([/Warning/, /Verified/]);
});

test.describe("a product with batch notices", () => {
  test("shows them under the banner, in view without scrolling", async ({ app, page }) => {
    await app.type(NIVEA);

    await expect(app.verdict).toHaveText(/^Verified/);
    const notice = page.getByRole("alert").filter({ hasText: "Alert on batch 93529610" });
    await expect(notice).toContainText(/BMHCA.*NAFDAC, Public Alert 041\/2024, 31 October 2024/);
    await expect(notice).toBeInViewport({ ratio: 1 });

    await page.setViewportSize({ width: 320, height: 568 });
    await expect(app.text("Alert on batch 93529610")).toBeInViewport({ ratio: 1 });
  });

  test("checks a typed batch as a new check, however it is spelt", async ({ app }) => {
    await app.type(POSTINOR);
    await app.tap("Check batch");
    await expect(app.text("Type the batch number printed on the pack")).toBeVisible();

    await app.checkBatch("T99");
    await expect(app.verdict).toHaveText(/^Verified/);
    await expect(app.text("Batch T99 is not among those listed.")).toBeInViewport();

    await app.checkBatch("t36-I84 b");
    await expect(app.verdict).toHaveText(/^WarningFalsified batch T36184B/);
    await expect(app.verdict).toBeInViewport({ ratio: 1 });

    await app.tap("Back");
    await expect(app.historyRows).toHaveText([/Warning/, /Verified/, /Verified/]);
  });

  test("never clears a scanned batch that may have lost its separator", async ({ app }) => {
    await app.scan(dataMatrix(POSTINOR, { batch: "T36184B21S9" }));

    await expect(app.text("Compare the batch number")).toBeInViewport();
    await expect(app.text("not among those listed")).toBeHidden();
    await expect(app.field("Batch number")).toBeVisible();
  });
});
