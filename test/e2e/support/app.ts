import { expect } from "@playwright/test";
import { writeCameraVideo } from "../../../scripts/lib/camera-video";
import { NOW } from "./calendar";

/** Hakika as its user handles it. Screens stay mounted under others, so only what shows counts. */
export class App {
  constructor(page, cameraVideo) {
    this.page = page;
    this.cameraVideo = cameraVideo;
    this.verdict = page.getByTestId("verdict").filter({ visible: true });
    this.historyRows = page.getByRole("button").and(page.getByTestId("history-row"));
    this.productRows = page.getByRole("button").and(page.getByTestId("product-row"));
    this.screen = page.getByRole("main");
    this.sheet = page.getByRole("dialog");
  }

  #named = (role) => (name) => this.page.getByRole(role, { name, exact: true });
  button = this.#named("button");
  field = this.#named("textbox");
  heading = this.#named("heading");
  radio = this.#named("radio");
  tab = this.#named("tab");

  text(words) {
    return this.screen.getByText(words);
  }

  /** The value beside a label, as in "Brand: Lonart". */
  detail(label) {
    return this.screen.getByText(label, { exact: true }).locator("+ *");
  }

  async launch(address = "/") {
    await this.page.goto(address);
    if (address === "/") await expect(this.text(/products · updated/)).toBeVisible();
  }

  async restart() {
    await this.page.goto("about:blank");
    await this.launch();
  }

  tap(name) {
    return this.button(name).click();
  }

  choose(name) {
    return this.radio(name).click();
  }

  async openTab(name) {
    await this.tab(name).click();
    await expect(this.tab(name)).toHaveAttribute("aria-selected", "true");
  }

  async chooseCountry(name) {
    await this.tap(/^Country:/);
    await this.choose(name);
    await expect(this.button(`Country: ${name}`)).toBeVisible();
  }

  /** From Home to Result, by the keyboard. */
  async type(barcode) {
    await this.tap("Type barcode");
    await this.field("Barcode number").fill(barcode);
    await this.#reachNewResult("Check");
  }

  /** Fills the history, oldest first, and ends on Home. */
  async typeEach(...barcodes) {
    for (const barcode of barcodes) {
      await this.type(barcode);
      await this.tap("Back");
    }
  }

  /** Takes effect when the camera next starts. With no label, it sees blank paper. */
  holdUp(label) {
    return writeCameraVideo(this.cameraVideo, label);
  }

  async scan(label, button = "Scan barcode") {
    await this.holdUp(label);
    await this.#reachNewResult(button);
  }

  /** Waits until the decoder has been given so many more of the camera's frames. */
  async watchFrames(count) {
    const framesRead = async () => (await this.hardware()).framesRead;
    const before = await framesRead();
    await expect.poll(framesRead).toBeGreaterThanOrEqual(before + count);
  }

  async checkBatch(batch) {
    await this.field("Batch number").fill(batch);
    await this.#reachNewResult("Check batch");
  }

  async #reachNewResult(button) {
    const [earlierVerdict] = await this.verdict.elementHandles();
    await this.tap(button);
    await earlierVerdict?.waitForElementState("hidden");
    await expect(this.detail("Barcode")).toBeVisible();
  }

  async updateNow(answer = "Catalogue updated") {
    await this.openTab("Settings");
    await this.tap("Update now");
    await expect(this.text(answer)).toBeVisible();
  }

  /** Waits for the check that every online launch makes, so that it cannot race the test. */
  async finishLaunchCheck() {
    await this.openTab("Settings");
    await expect(this.detail("Last checked")).toContainText("Today");
    await this.openTab("Home");
  }

  /** A finger's drag, from the middle of the element. */
  async swipe(element, { left = 0, up = 0 }) {
    const { x, y, width, height } = await element.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    const touch = (type, ...touchPoints) =>
      session.send("Input.dispatchTouchEvent", { type, touchPoints });
    const at = (share) => ({ x: x + width / 2 - left * share, y: y + height / 2 - up * share });

    await touch("touchStart", at(0));
    for (let step = 1; step <= 10; step += 1) await touch("touchMove", at(step / 10));
    await touch("touchEnd");
  }

  /** Holds the date at so many milliseconds into the test. Timers keep running. */
  stopClockAt(elapsed) {
    return this.page.clock.setFixedTime(NOW + elapsed);
  }

  hardware = () => this.page.evaluate(() => window.hardware.read());
  delayCamera = () => this.page.evaluate(() => window.hardware.delayCamera());
  releaseCamera = () => this.page.evaluate(() => window.hardware.releaseCamera());
  sendToBackground = () => this.page.evaluate(() => window.hardware.setVisibility("hidden"));
  bringToFront = () => this.page.evaluate(() => window.hardware.setVisibility("visible"));
}
