import { rename, rm, writeFile } from "node:fs/promises";
import { resolve } from "node:path";

/** `npm run` moves to the package's root, but a path is typed from where the operator stands. */
export function typedPath(path: string): string {
  const typedIn = process.env.npm_lifecycle_event === "catalogue" && process.env.INIT_CWD;
  return resolve(typedIn || ".", path);
}

/** A failed write leaves the old file whole. */
export async function replaceFile(path: string, content: string | Buffer): Promise<void> {
  const draft = `${path}.${process.pid}.tmp`;
  try {
    await writeFile(draft, content);
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}
