import { readFile, rename, writeFile } from "node:fs/promises";
import {
  prepareZXingModule,
  writeBarcode,
  type WriteResult,
  type WriterOptions,
} from "zxing-wasm/writer";

const WIDTH = 640;
const HEIGHT = 480;
const [INK, PAPER, NO_COLOUR] = [24, 228, 128];

export type PrintedCode = WriterOptions & { text: string };

let writerLoaded: Promise<unknown> | undefined;

// Left alone, the writer fetches itself from a CDN.
async function loadWriter(): Promise<unknown> {
  const wasm = await readFile(require.resolve("zxing-wasm/writer/zxing_writer.wasm"));
  return prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(wasm).buffer },
    fireImmediately: true,
  });
}

export async function printCode({ text, ...options }: PrintedCode): Promise<WriteResult> {
  await (writerLoaded ??= loadWriter());
  const printed = await writeBarcode(text, options);
  if (printed.error) throw new Error(printed.error);
  return printed;
}

async function draw(picture: Buffer, code: PrintedCode): Promise<void> {
  const { symbol } = await printCode(code);
  const scale = Math.floor(200 / symbol.width);
  const left = Math.floor((WIDTH - symbol.width * scale) / 2);
  const top = Math.floor((HEIGHT - symbol.height * scale) / 2);
  for (let y = 0; y < symbol.height * scale; y += 1) {
    for (let x = 0; x < symbol.width * scale; x += 1) {
      const isDark =
        symbol.data[Math.floor(y / scale) * symbol.width + Math.floor(x / scale)] === 0;
      if (isDark) picture[(top + y) * WIDTH + left + x] = INK;
    }
  }
}

/** Writes a one-frame Y4M video of the code, or of blank paper. Chromium reads it anew whenever a camera starts. */
export async function writeCameraVideo(path: string, code?: PrintedCode): Promise<void> {
  const picture = Buffer.alloc(WIDTH * HEIGHT, PAPER);
  if (code) await draw(picture, code);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await writeFile(
    `${path}.next`,
    Buffer.concat([header, picture, Buffer.alloc(picture.length / 2, NO_COLOUR)]),
  );
  await rename(`${path}.next`, path);
}
