import { LONART } from "../support/catalogue";
import { expect, test } from "./support/fixtures";
import { ean13 } from "./support/labels";

test.describe("with the camera denied", () => {
  test.use({ permissions: [] });

  test("acceptance check 2: the reason is given, and typing is offered", async ({ app }) => {
    await app.launch();
    await app.tap("Scan barcode");

    await expect(app.text("Hakika uses the camera only to read barcodes.")).toBeVisible();
    await expect(app.button("Open settings")).toBeVisible();
    await app.tap("Type barcode instead");
    await expect(app.field("Barcode number")).toBeVisible();
  });

  test("allowing it in the settings starts the preview without a restart", async ({
    app,
    context,
  }) => {
    await app.holdUp(ean13(LONART));
    await app.launch();
    await app.tap("Scan barcode");
    await app.tap("Open settings");
    await expect(app.text("Allow the camera in this device's or browser's settings")).toBeVisible();

    await app.sendToBackground();
    await context.grantPermissions(["camera"]);
    await app.bringToFront();
    await expect(app.verdict).toHaveText(/^Verified/);
  });
});

test.describe("with no camera at all", () => {
  test.extend({ hasCamera: [false, { scope: "worker" }] })(
    "the Scanner says so, and typing is offered",
    async ({ app }) => {
      await app.launch();
      await app.tap("Scan barcode");

      await expect(app.heading("The camera did not start")).toBeVisible();
      await app.tap("Type barcode instead");
      await expect(app.field("Barcode number")).toBeVisible();
    },
  );
});

test("the camera is not asked for until the Scanner opens", async ({ app, context }) => {
  await context.clearPermissions();
  await app.launch();
  await app.typeEach(LONART);
  expect(await app.hardware()).toMatchObject({ cameraRequests: 0 });

  await app.tap("Scan barcode");
  await expect.poll(app.hardware).toMatchObject({ cameraRequests: 1 });
});

test("closing the Scanner while the camera is still starting leaves no camera on", async ({
  app,
}) => {
  await app.launch();
  await app.delayCamera();
  await app.tap("Scan barcode");
  await expect.poll(app.hardware).toMatchObject({ cameraRequests: 1 });
  await app.tap("Close");
  await expect(app.heading("Recent checks")).toBeVisible();

  await app.releaseCamera();
  await expect.poll(app.hardware).toMatchObject({ camerasStarted: 1, liveCameras: 0 });
});

test.describe("the torch", () => {
  async function expectTorch(app, isTorchLit) {
    await expect(app.button("Torch")).toHaveAttribute("aria-pressed", String(isTorchLit));
    await expect.poll(app.hardware).toMatchObject({ liveCameras: 1, isTorchLit });
  }

  test.beforeEach(({ app }) => app.launch());

  test("tapped before the camera is ready, lights once it is", async ({ app }) => {
    await app.delayCamera();
    await app.tap("Scan barcode");
    await app.tap("Torch");
    await app.releaseCamera();
    await expectTorch(app, true);

    await app.tap("Torch");
    await expectTorch(app, false);
  });

  test("is off after a read", async ({ app }) => {
    await app.holdUp(ean13(LONART));
    await app.delayCamera();
    await app.tap("Scan barcode");
    await app.tap("Torch");
    await app.releaseCamera();
    await expect(app.verdict).toBeVisible();
    await expect.poll(app.hardware).toMatchObject({ isTorchLit: false });

    await app.holdUp(undefined);
    await app.tap("Scan another");
    await expectTorch(app, false);
  });

  test("is off after the background, and after Type instead", async ({ app }) => {
    await app.tap("Scan barcode");
    await app.tap("Torch");
    await expectTorch(app, true);
    await app.sendToBackground();
    await expect.poll(app.hardware).toMatchObject({ isTorchLit: false });
    await app.bringToFront();
    await expectTorch(app, false);

    await app.tap("Torch");
    await expectTorch(app, true);
    await app.tap("Type instead");
    await expect.poll(app.hardware).toMatchObject({ liveCameras: 0 });
    await app.tap("Close");
    await app.tap("Scan barcode");
    await expectTorch(app, false);
  });
});
