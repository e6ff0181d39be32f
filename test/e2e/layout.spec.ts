import { LONART, POSTINOR } from "../support/catalogue";
import { expect, test } from "./support/fixtures";
import { findLayoutFaults, scaleText } from "./support/layout";
import { findFaults, TOURS } from "./support/tours";

const inspect = (page) => page.evaluate(findLayoutFaults);

test.describe("at 320 x 568", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const scale of [1, 2]) {
    for (const [name, tour] of Object.entries(TOURS)) {
      test(`with text at ${scale * 100}%, nothing is cut off: ${name}`, async ({
        app,
        network,
        context,
      }) => {
        await scaleText(context, scale);
        expect(await findFaults(tour, { app, network }, inspect)).toEqual([]);
      });
    }
  }

  test("with text at 200%, Verified never shows without its batch alert", async ({
    app,
    context,
  }) => {
    await scaleText(context, 2);
    await app.launch();
    await app.type(POSTINOR);

    await expect(app.text("This barcode is on our list.")).toHaveCSS("font-size", "30px");
    await expect(app.text(/batch alert|alert on/i).first()).toBeInViewport();
  });

  test("the number and Check stay in view above the keyboard", async ({ app, page }) => {
    const NUMBER_PAD = 216;
    await app.launch();
    await app.tap("Type barcode");
    await page.setViewportSize({ width: 320, height: 568 - NUMBER_PAD });
    await page.keyboard.type(LONART);

    await expect(app.field("Barcode number")).toBeInViewport({ ratio: 1 });
    await expect(app.button("Check")).toBeInViewport({ ratio: 0.8 });
  });
});

test("on a wide window the app is a centred column, as wide as a phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.launch();

  expect(await app.screen.boundingBox()).toMatchObject({ x: 400, width: 480 });
});
