import { createScanGate } from "@/services/scan-gate";
import { A, LONART, UNLISTED } from "../support/catalogue";

const read = (barcode, pack = {}) => ({ barcode, pack });
const wait = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);

let accepted;
const openGate = (isListed = async (barcode) => barcode === A) =>
  createScanGate(isListed, (code) => accepted.push(code));

beforeEach(() => {
  jest.useFakeTimers();
  accepted = [];
});

test.each([
  ["a listed read passes once", [read(A), read(A), read(UNLISTED)], read(A)],
  ["a misread gives way to the next read", [read(UNLISTED), read(A), read(A)], read(A)],
  [
    "an unlisted read passes when it is seen again",
    [read(UNLISTED), read(UNLISTED)],
    read(UNLISTED),
  ],
  ["any second read takes the first one's place", [read(UNLISTED), read(LONART)], read(LONART)],
  [
    "a pack's square code wins over its barcode",
    [read(A), read(A, { batch: "1" })],
    read(A, { batch: "1" }),
  ],
])("%s, with no wait", async (_name, reads, expected) => {
  reads.forEach(openGate().offer);
  await wait(0);
  expect(accepted).toEqual([expected]);
  await wait(5000);
  expect(accepted).toHaveLength(1);
});

test("a lone unlisted read stands after 600 ms", async () => {
  openGate().offer(read(UNLISTED));
  await wait(599);
  expect(accepted).toEqual([]);
  await wait(1);
  expect(accepted).toEqual([read(UNLISTED)]);
});

test("a held read is dropped when the scanner closes", async () => {
  const gate = openGate();
  gate.offer(read(UNLISTED));
  gate.close();
  await wait(1000);
  expect(accepted).toEqual([]);
});

test("a read passes when the lookup fails, so that its check can report the failure", async () => {
  openGate(() => Promise.reject(new Error("broken"))).offer(read(A));
  await wait(0);
  expect(accepted).toEqual([read(A)]);
});
