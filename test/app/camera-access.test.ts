import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { A, product } from "../support/catalogue";
import { checkEach, fill, launch, leaveApp, restart, returnToApp, tap } from "./support/app";
import { bars, cameraEvent, cameras, deliver } from "./support/camera";
import { phone } from "./support/phone";
import { verdict } from "./support/view";

async function install(answerToPrompt) {
  Object.assign(phone, { cameraPermission: "undetermined", answerToPrompt });
  await launch({ products: [product()] });
}

test("acceptance check 2: denying the camera explains why it is needed, and typing still works", async () => {
  await install("denied");
  await tap("Scan barcode");

  expect(screen.getByText(/uses the camera only to read barcodes/)).toBeVisible();
  expect(cameras()).toHaveLength(0);

  await tap("Type barcode instead");
  await fill("Barcode number", A);
  await tap("Check");
  expect(verdict()).toBe("Verified");
});

test.each(["granted", "denied"])(
  "the permission is asked for when the Scanner first opens, and once %s not again",
  async (answer) => {
    await install(answer);
    await checkEach(A);
    expect(phone.prompts).toBe(0);

    await tap("Scan barcode");
    expect(phone.prompts).toBe(1);

    await leaveApp();
    await returnToApp();
    await tap("Close");
    await tap("Scan barcode");
    await restart();
    await tap("Scan barcode");
    expect(phone.prompts).toBe(1);
  },
);

test("the preview starts after the prompt, which itself takes the app out of the foreground", async () => {
  let answer;
  await install(new Promise((resolve) => (answer = resolve)));
  await tap("Scan barcode");
  await leaveApp();
  answer("granted");
  await returnToApp();

  expect(cameras()).toHaveLength(1);
});

test("allowing the camera in the phone's settings starts the preview without a restart", async () => {
  await install("denied");
  await tap("Scan barcode");
  await tap("Open settings");
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await leaveApp();
  phone.cameraPermission = "granted";
  await returnToApp();
  await deliver(bars(A));

  expect(verdict()).toBe("Verified");
});

test("a second prompt is offered only while the system would still show one", async () => {
  await install("denied");
  await tap("Scan barcode");
  if (Platform.OS === "android") await tap("Allow camera");

  expect(phone.prompts).toBe(Platform.select({ ios: 1, android: 2 }));
  expect(screen.queryByRole("button", { name: "Allow camera" })).toBeNull();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeVisible();
});

test("a camera that fails to start says so, offers typing, and is tried again next time", async () => {
  await install("granted");
  await tap("Scan barcode");
  await cameraEvent("onMountError", { message: "Camera could not be started" });

  expect(screen.getByText("The camera did not start")).toBeVisible();
  expect(cameras()).toHaveLength(0);

  await tap("Type barcode instead");
  await tap("Close");
  await tap("Scan barcode");
  expect(cameras()).toHaveLength(1);
});
