import { screen } from "@testing-library/react-native";
import { A, notice, product, STARTER, withdrawn } from "../support/catalogue";
import {
  checkEach,
  checkTyped,
  fill,
  launch,
  leaveApp,
  openTab,
  press,
  restart,
  returnToApp,
  setConnected,
  tap,
  updateTo,
  wait,
} from "./support/app";
import { bars, deliver, scan } from "./support/camera";
import { API, requestsTo, serveCatalogue } from "./support/hosts";
import { phone } from "./support/phone";
import { dayOf, detail, historyRows, page, verdict } from "./support/view";

const WITHDRAWN_SINCE = "Withdrawn since you checked";
const OUT_OF_DATE = "This list may be out of date";
const NO_CONNECTION = `No connection; using catalogue from ${dayOf(STARTER.updatedAt)}`;

async function comeBackAfter(hours) {
  await leaveApp();
  jest.setSystemTime(Date.now() + hours * 3_600_000);
  await returnToApp();
}

test("acceptance check 9: after a withdrawal the old entry stays Verified, and a new scan warns", async () => {
  await launch({ products: [product()] });
  await scan(bars(A));
  await tap("Back");
  await updateTo([withdrawn()]);

  await press(historyRows()[0]);
  expect(verdict()).toBe("Verified");

  await tap("Scan another");
  await deliver(bars(A));
  expect(verdict()).toBe("Warning");
});

test.each([
  ["offline", false],
  ["with the server unreachable", true],
])("acceptance check 11: %s, Update now names the catalogue's date", async (_name, isConnected) => {
  phone.isConnected = isConnected;
  await launch({ url: "/settings" });
  expect(screen.queryByText(NO_CONNECTION)).toBeNull();

  await tap("Update now");
  expect(screen.getByText(NO_CONNECTION)).toBeVisible();
  expect(detail("Products")).toBe("604");
});

test("Update now shows that it is working, gives up after 10 s, and always answers", async () => {
  await launch({ products: [product()], url: "/settings" });
  phone.isConnected = true;
  phone.hosts[API] = () => new Promise(() => undefined);
  await tap("Update now");
  expect(screen.getByRole("button", { name: "Update now" })).toBeBusy();

  await wait(10_000);
  expect(screen.getByText(NO_CONNECTION)).toBeVisible();

  serveCatalogue([product(), product({ barcode: "9520000000011" })]);
  await tap("Update now");
  expect(screen.getByText("Catalogue updated")).toBeVisible();
  expect([detail("Version"), detail("Products")]).toEqual(["2", "2"]);

  await tap("Update now");
  expect(screen.getByText("Already up to date")).toBeVisible();
});

test("the result of Update now is hidden when the app returns a day later", async () => {
  await launch({ products: [product()], url: "/settings" });
  serveCatalogue([product()], 1);
  await tap("Update now");
  expect(screen.getByText("Already up to date")).toBeVisible();

  await setConnected(false);
  await comeBackAfter(24);
  expect(screen.queryByText("Already up to date")).toBeNull();
});

test("the app checks by itself when a connection comes, and then on return once a day", async () => {
  await launch({ products: [product()] });
  serveCatalogue([product()], 1);
  await setConnected(true);
  expect(requestsTo(API)).toHaveLength(1);

  await comeBackAfter(23);
  await restart();
  expect(requestsTo(API)).toHaveLength(1);

  await comeBackAfter(2);
  expect(requestsTo(API)).toHaveLength(2);
});

test("after 30 days with no check, Home and Result say that the list may be out of date", async () => {
  await launch({ products: [product()] });
  await comeBackAfter(29 * 24);
  expect(screen.queryByText(OUT_OF_DATE)).toBeNull();

  await comeBackAfter(24);
  expect(screen.getByText(OUT_OF_DATE)).toBeVisible();
  await checkTyped(A);
  expect(screen.getByText(OUT_OF_DATE)).toBeVisible();

  serveCatalogue([withdrawn()]);
  await tap("Update now");
  expect(screen.queryByText(OUT_OF_DATE)).toBeNull();
  expect(screen.getByText(WITHDRAWN_SINCE)).toBeVisible();
});

describe(WITHDRAWN_SINCE, () => {
  const card = () => screen.queryByText(/^Sample Cough Syrup, checked/);

  beforeEach(async () => {
    await launch({ products: [product()] });
    await checkEach(A);
  });

  test("stands above the old banner, in the shared text and on the History row", async () => {
    await updateTo([withdrawn()]);
    await tap("See details");
    expect(page()).toHaveTextContent(/Withdrawn since you checkedFailed a quality test.*Verified/);

    await tap("Share result");
    expect(phone.shared[0]).toMatch(/^Withdrawn since you checked: Failed a quality test/);

    await tap("Back");
    await openTab("History");
    expect(historyRows()[0]).toHaveTextContent(WITHDRAWN_SINCE, { exact: false });
  });

  test("stays on Home over restarts until it is dismissed, and the row keeps its mark", async () => {
    await updateTo([withdrawn()]);
    await restart();
    expect(card()).toBeVisible();

    await tap("Dismiss");
    expect(card()).toBeNull();

    await restart();
    expect(card()).toBeNull();
    expect(historyRows()[0]).toHaveTextContent(WITHDRAWN_SINCE, { exact: false });
  });

  test("also comes with a new batch notice, and asks for the pack's batch", async () => {
    await updateTo([product({ batchNotices: [notice()] })]);
    await tap("See details");
    await fill("Batch number", "ab21");
    await tap("Check batch");

    expect(verdict()).toBe("Warning");
  });
});
