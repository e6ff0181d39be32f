import { screen } from "@testing-library/react-native";
import { product, UNLISTED } from "../support/catalogue";
import { checkTyped, launch, press, restart, tap, wait } from "./support/app";
import { known, serveReference } from "./support/hosts";
import { phone } from "./support/phone";
import { historyRows, verdict } from "./support/view";

const SHAMPOO = known({ product_name: "Gentle Shampoo", brands: "Acme" });

const block = () => screen.queryByText("Reference info, not verification");

async function checkWithReply(reply, delay) {
  serveReference(reply, delay);
  await launch({ products: [product()] });
  await checkTyped(UNLISTED);
}

test("acceptance check 6: online, an unlisted cosmetic is Not verified, with its reference info", async () => {
  await checkWithReply(SHAMPOO);

  expect(verdict()).toBe("Not verified");
  expect(block()).toBeVisible();
  expect(screen.getByText("Gentle Shampoo")).toBeVisible();
  expect(screen.getByRole("link", { name: /Open Beauty Facts, Open Database/ })).toBeVisible();
});

test("the banner does not wait for the lookup, which joins later and stays with the entry", async () => {
  await checkWithReply(SHAMPOO, 4000);
  expect(verdict()).toBe("Not verified");
  expect(block()).toBeNull();

  await wait(4000);
  expect(block()).toBeVisible();

  phone.isConnected = false;
  await restart();
  await press(historyRows()[0]);
  expect(screen.getByText("Gentle Shampoo")).toBeVisible();
});

test("a product with no name shows its brand alone", async () => {
  await checkWithReply(known({ product_name: "", brands: "Zuri" }));

  expect(block()).toBeVisible();
  expect(screen.getByText("Zuri")).toBeVisible();
});

test.each([
  ["an empty product", known({})],
  ["an unknown one", { status: 404, body: { status: 0 } }],
])("%s shows no block", async (_name, reply) => {
  await checkWithReply(reply);

  expect(phone.requests.at(-1).url).toContain(UNLISTED);
  expect(block()).toBeNull();
});

test.each([
  ["a refusal in HTML", { status: 429, body: "<html>Slow down</html>" }, 0],
  ["a reply after 5 s", SHAMPOO, 6000],
])("%s shows nothing, and the next check tries again", async (_name, reply, delay) => {
  await checkWithReply(reply, delay);
  await wait(7000);
  expect(block()).toBeNull();

  serveReference(SHAMPOO);
  await tap("Back");
  await checkTyped(UNLISTED);
  expect(block()).toBeVisible();
});
